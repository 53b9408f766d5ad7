import { getNameLength, normalizeName } from './names';

/** The limit of a category's default portion and of a food's serving note. */
export const MAX_PORTION_LENGTH = 60;

export function isPortionTooLong(text: string): boolean {
  return getNameLength(text) > MAX_PORTION_LENGTH;
}

/** Returns the text to store, or null when `text` is blank or equals `builtInText`, which follows the language. */
export function getCustomText(text: string, builtInText?: string): string | null {
  const normalizedText = normalizeName(text);
  return normalizedText === '' || normalizedText === normalizeName(builtInText ?? '') ? null : normalizedText;
}
