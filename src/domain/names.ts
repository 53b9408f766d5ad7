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

export type NameLengthError = { type: 'empty' } | { type: 'tooLong' };

export function validateNameLength(name: string, maxLength: number): NameLengthError | null {
  const nameLength = getNameLength(name);
  if (nameLength === 0) {
    return { type: 'empty' };
  }
  return nameLength > maxLength ? { type: 'tooLong' } : null;
}

/** Returns the first of `items` that has a name equal to one of `names`, by comparison key. */
export function findItemByName<Item>(
  names: readonly string[],
  items: readonly Item[],
  listNames: (item: Item) => readonly string[],
): Item | undefined {
  const comparisonKeys = names.map(getNameComparisonKey);
  return items.find((item) =>
    listNames(item).some((name) => comparisonKeys.includes(getNameComparisonKey(name))),
  );
}
