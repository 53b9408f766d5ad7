import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getQuestions } from '../../../content/questions';
import { ListGroup, ScrollScreen } from '../../../design-system';
import { useLocale } from '../../../providers/LocaleProvider';
import { BackHeader } from '../../common/BackHeader';
import { ReferenceLinks } from '../ReferenceLinks';
import { QuestionRow } from '../rows/QuestionRow';

/** The question that the `questionId` parameter names comes first, with its answer shown. */
export function QuestionsScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { questionId } = useLocalSearchParams<{ questionId?: string }>();
  const questions = getQuestions(language);
  const linkedQuestion = questions.find(({ id }) => id === questionId);

  return (
    <ScrollScreen header={<BackHeader title={t('guide.links.questions')} />}>
      {linkedQuestion && (
        <ListGroup>
          <QuestionRow key={linkedQuestion.id} question={linkedQuestion} isExpandedByDefault />
        </ListGroup>
      )}
      <ListGroup>
        {questions
          .filter((question) => question !== linkedQuestion)
          .map((question) => (
            <QuestionRow key={question.id} question={question} isExpandedByDefault={false} />
          ))}
      </ListGroup>
      <ReferenceLinks currentPage="questions" />
    </ScrollScreen>
  );
}
