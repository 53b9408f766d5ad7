import { createI18n, getLanguage, translationsByLanguage } from './i18n';

function flattenTexts(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(language) {
  const texts = flattenTexts(translationsByLanguage[language]);
  return Object.fromEntries(texts.map(([key, text]) => [key, (text.match(/{{.*?}}/g) ?? []).sort()]));
}

it('has the same keys and placeholders in both languages', () => {
  expect(getPlaceholdersByKey('es')).toEqual(getPlaceholdersByKey('en'));
});

it('has no empty text', () => {
  expect(flattenTexts(translationsByLanguage).filter(([, text]) => text.trim() === '')).toEqual([]);
});

it.each([
  ['es', 'es'],
  ['en', 'en'],
  ['fr', 'en'],
  [null, 'en'],
])('maps device language %s to %s', (languageCode, expectedLanguage) => {
  expect(getLanguage(languageCode)).toBe(expectedLanguage);
});

it.each(['Nuts & <b>seeds</b>', '$t(common.save)', '{{name}}', '$& $1'])(
  'interpolates %s literally',
  (name) => {
    expect(createI18n('en').t('common.undo.entryDeleted', { name })).toBe(`Removed ${name}`);
  },
);

it('does not expand a placeholder that a value contains', () => {
  const text = createI18n('en').t('common.progress.countOfTarget', {
    servings: '{{target}}',
    target: 3,
  });

  expect(text).toBe('{{target}} of 3');
});
