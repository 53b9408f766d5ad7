import type { BuiltInCategoryId, Language } from '../domain/types';
import ideaRecords from './data/variety-ideas.json';

export interface GuideItem {
  id: string;
  categoryId: BuiltInCategoryId;
  textKey: string;
}

export interface VarietyIdeaText {
  title: string;
  body: string;
}

export const varietyIdeas: readonly GuideItem[] = ideaRecords.map(({ id, categoryId }) => ({
  id,
  categoryId: categoryId as BuiltInCategoryId,
  textKey: id,
}));

export function getVarietyIdeaText(textKey: string, language: Language): VarietyIdeaText {
  const record = ideaRecords.find(({ id }) => id === textKey);
  if (!record) {
    throw new RangeError(`textKey ${textKey} does not identify a variety idea`);
  }
  return record[language];
}
