import { memoizeByLanguage } from './data/memoizeByLanguage';
import questionRecords from './data/questions.json';

export interface Question {
  id: string;
  question: string;
  answer: string;
  /** Search terms of both languages. */
  keywords: readonly string[];
}

export const getQuestions = memoizeByLanguage((language): readonly Question[] =>
  questionRecords.map((record) => ({
    id: record.id,
    question: record[language].question,
    answer: record[language].answer,
    keywords: [...record.en.keywords, ...record.es.keywords],
  })),
);
