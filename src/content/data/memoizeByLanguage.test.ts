import { memoizeByLanguage } from './memoizeByLanguage';

describe('memoizeByLanguage', () => {
  it('creates no value before the first request', () => {
    const createValue = jest.fn();

    memoizeByLanguage(createValue);

    expect(createValue).not.toHaveBeenCalled();
  });

  it('returns the same object for the same language', () => {
    const getValue = memoizeByLanguage((language) => [language]);

    expect(getValue('en')).toBe(getValue('en'));
  });

  it('keeps a separate value for each language', () => {
    const getValue = memoizeByLanguage((language) => [language]);

    expect([getValue('en'), getValue('es')]).toEqual([['en'], ['es']]);
  });
});
