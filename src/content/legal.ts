import type { Language } from '../domain/types';
import legalRecords from './data/legal.json';

export const LEGAL_DOCUMENT_IDS = ['terms', 'privacy', 'medical-notice'] as const;
export type LegalDocumentId = (typeof LEGAL_DOCUMENT_IDS)[number];

export interface LegalDocument {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
}

export function getLegalDocument(id: LegalDocumentId, language: Language): LegalDocument {
  return legalRecords[id][language];
}
