import type { Language } from '../../domain/types';

/** Defers `createValue` until a language is first requested, then returns the same value for it. */
export function memoizeByLanguage<Value>(
  createValue: (language: Language) => Value,
): (language: Language) => Value {
  const cache: Partial<Record<Language, Value>> = {};
  return (language) => (cache[language] ??= createValue(language));
}
