import type { BuiltInCategoryId, Language } from '../domain/types';
import guideRecords from './data/serving-guide.json';

export interface CategoryGuide {
  handMeasure: string;
  serving: string;
  /** At most 30 characters; displayed after "1 serving = ". */
  defaultPortion: string;
  /** How often guidelines suggest the category, with the issuing bodies. */
  frequency: string;
}

export function getCategoryGuide(categoryId: BuiltInCategoryId, language: Language): CategoryGuide {
  return guideRecords[categoryId][language];
}
