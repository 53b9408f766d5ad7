import { BUILT_IN_CATEGORY_IDS, type BuiltInCategoryId, type Language } from '../domain/types';
import { cautionsById, foodRecordsByCategory, guidelinesById } from './foods';
import commonFoods from './foods/common-foods.json';
import type { ServingGuideline, ServingLineRecord, ServingUnit } from './foods/types';

export interface CatalogFood {
  id: string;
  categoryId: BuiltInCategoryId;
}

export interface ServingLine {
  /** Localized household measure, with the raw or cooked state where it affects `amount`. */
  measure: string;
  amount: number;
  unit: ServingUnit;
}

export interface FoodDetails {
  name: string;
  aliases: readonly string[];
  idea: string;
  caution: string | null;
  /** Each line is one serving; the first is the default. */
  servingLines: [ServingLine, ...ServingLine[]];
  /** FoodData Central id of the first serving line. */
  usdaId: number | null;
  /** Localized names of the issuing bodies behind the serving sizes. */
  sourceNames: readonly string[];
}

export const catalogFoods: readonly CatalogFood[] = BUILT_IN_CATEGORY_IDS.flatMap((categoryId) =>
  foodRecordsByCategory[categoryId].map(({ id }) => ({ id, categoryId })),
);

/** Most common first. */
export const commonFoodIds: Record<BuiltInCategoryId, readonly string[]> = commonFoods;

const foodRecordsById = new Map(
  Object.values(foodRecordsByCategory)
    .flat()
    .map((record) => [record.id, record]),
);

function getGuideline({ guidelineId }: ServingLineRecord): ServingGuideline {
  const guideline = guidelinesById[guidelineId];
  if (!guideline) {
    throw new Error(`guidelineId ${guidelineId} is not a key of guidelines.json`);
  }
  return guideline;
}

export function getCatalogFoodName(foodId: string, language: Language): string | undefined {
  return foodRecordsById.get(foodId)?.[language].name;
}

export function getFoodDetails(foodId: string, language: Language): FoodDetails | undefined {
  const record = foodRecordsById.get(foodId);
  if (!record) {
    return undefined;
  }
  const [defaultLine, ...otherLines] = record.servingLines.map((line) => ({
    measure: line.measure[language],
    amount: line.amount,
    unit: getGuideline(line).unit,
  }));
  if (!defaultLine) {
    throw new Error(`servingLines of foodId ${foodId} is empty`);
  }
  const sourceNames = record.servingLines.flatMap((line) => getGuideline(line).sourceNames[language]);
  return {
    ...record[language],
    caution: record.cautionId ? (cautionsById[record.cautionId]?.[language] ?? null) : null,
    servingLines: [defaultLine, ...otherLines],
    usdaId: record.servingLines[0]?.usdaId ?? null,
    sourceNames: [...new Set(sourceNames)],
  };
}
