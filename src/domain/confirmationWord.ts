function getComparisonKey(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Ignores case and all whitespace. */
export function matchesConfirmationWord(typedText: string, word: string): boolean {
  return getComparisonKey(typedText) === getComparisonKey(word);
}
