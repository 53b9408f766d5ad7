/** Trims `text`, collapses its inner whitespace and normalizes it to NFC. */
export function normalizeName(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ');
}

/** Returns the length of the normalized `text` in code points. */
export function getNameLength(text: string): number {
  return [...normalizeName(text)].length;
}

/** Returns a key that is equal for names that differ only in case, accents or whitespace; ñ is not n. */
export function getNameComparisonKey(text: string): string {
  return normalizeName(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/n\u0303/g, 'ñ')
    .replace(/[\u0300-\u036f]/g, '');
}
