import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getLegalDocument } from '../../content/legal';
import { ListGroup, ListRow } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { LEGAL_DOCUMENT_ICONS } from '../legal/legalDocumentIcons';
import { openQuestions, openSources } from './guideNavigation';

/** Links to the reference pages other than `currentPage`, and to the medical notice. */
export function ReferenceLinks({ currentPage }: { currentPage?: 'questions' | 'sources' }) {
  const { t } = useTranslation();
  const { language } = useLocale();

  return (
    <ListGroup title={t('guide.links.title')}>
      <ListRow
        icon="utensils"
        title={t('guide.links.dishes')}
        subtitle={t('guide.links.dishesHint')}
        onPress={() => router.navigate('/reference/dishes')}
      />
      {currentPage !== 'questions' && (
        <ListRow
          icon="circle-question-mark"
          title={t('guide.links.questions')}
          subtitle={t('guide.links.questionsHint')}
          onPress={openQuestions}
        />
      )}
      {currentPage !== 'sources' && (
        <ListRow
          icon="book-open"
          title={t('guide.links.sources')}
          subtitle={t('guide.links.sourcesHint')}
          onPress={openSources}
        />
      )}
      <ListRow
        icon={LEGAL_DOCUMENT_ICONS['medical-notice']}
        title={getLegalDocument('medical-notice', language).title}
        onPress={() => router.navigate('/legal/medical-notice')}
      />
    </ListGroup>
  );
}
