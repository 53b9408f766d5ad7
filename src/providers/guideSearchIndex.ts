import { getDishes } from '../content/dishes';
import { getQuestions } from '../content/questions';
import { getVarietyIdeaText, varietyIdeas } from '../content/varietyIdeas';
import type { SearchDocument, SearchIndex } from '../domain/search';
import type { Category, FoodsById, Language } from '../domain/types';
import { listCategoryNames } from '../locales/displayNames';
import { listFoodDocuments } from './foodSearchIndex';
import { getRecordId, type GuideRecord } from './guideRecords';
import type { Locale } from './LocaleProvider';
import { createSearchIndexCache } from './searchIndexCache';

const getCachedIndex = createSearchIndexCache();

function prefixIds(type: GuideRecord['type'], documents: readonly SearchDocument[]): SearchDocument[] {
  return documents.map(({ id, name, aliases }) => ({ id: getRecordId(type, id), name, aliases }));
}

function listQuestionDocuments(language: Language): SearchDocument[] {
  return getQuestions(language).map(({ id, question, keywords }) => ({
    id,
    name: question,
    aliases: keywords,
  }));
}

function listIdeaDocuments(language: Language): SearchDocument[] {
  return varietyIdeas.map(({ id, textKey }) => {
    const { title, body } = getVarietyIdeaText(textKey, language);
    return { id, name: title, aliases: [body] };
  });
}

/**
 * Returns the index of every `GuideRecord` id. All types share it, so that they are ranked together
 * and a typo match on a food cannot precede an exact match on a dish or a question.
 */
export function getGuideSearchIndex(
  categories: readonly Category[],
  foodsById: FoodsById,
  { language, getFoodName, getCategoryName }: Pick<Locale, 'language' | 'getFoodName' | 'getCategoryName'>,
): SearchIndex {
  const categoryDocuments = categories.map((category) => ({
    id: category.id,
    name: getCategoryName(category),
    aliases: listCategoryNames(category),
  }));

  // The key holds only the names, so a changed target or color keeps the index.
  return getCachedIndex(foodsById, JSON.stringify([language, categoryDocuments]), () => [
    ...prefixIds('food', listFoodDocuments(foodsById, getFoodName)),
    ...prefixIds('dish', getDishes(language)),
    ...prefixIds('question', listQuestionDocuments(language)),
    ...prefixIds('category', categoryDocuments),
    ...prefixIds('idea', listIdeaDocuments(language)),
  ]);
}
