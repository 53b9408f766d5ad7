import type { LegalDocumentId } from '../../content/legal';
import type { IconName } from '../../design-system';

export const LEGAL_DOCUMENT_ICONS: Record<LegalDocumentId, IconName> = {
  'medical-notice': 'heart-pulse',
  privacy: 'shield-check',
  terms: 'file-text',
};
