import type { BuiltInCategoryId, Language } from '../domain/types';
import tipRecords from './data/tips.json';

export interface Tip {
  id: string;
  textKey: string;
  categoryId: BuiltInCategoryId | null;
}

/** In rotation order. */
export const tips: readonly Tip[] = tipRecords.map(({ id, categoryId }) => ({
  id,
  textKey: id,
  categoryId: categoryId as BuiltInCategoryId | null,
}));

export function getTipText(textKey: string, language: Language): string {
  const record = tipRecords.find(({ id }) => id === textKey);
  if (!record) {
    throw new RangeError(`textKey ${textKey} does not identify a tip`);
  }
  return record[language];
}
