import { appendCustomCategory, createBuiltInCategories } from '../../test/fakes/records';
import { listCategoryNames } from '../locales/displayNames';
import { toCategoryFields, validateCategoryDraft } from './categoryValidation';

const DRAFT = {
  name: 'Tea',
  targetText: '1',
  portion: '',
  color: '#8A52C2',
  icon: 'coffee',
  period: 'daily',
  active: true,
};
const FRUITS_TEXTS = { name: 'Fruits', names: ['Fruits', 'Frutas'], portion: '1 medium piece' };

function validateDraft(changes, otherCategories = createBuiltInCategories(), builtInTexts) {
  return validateCategoryDraft(
    { ...DRAFT, ...changes },
    { otherCategories, listNames: listCategoryNames, builtInTexts },
  );
}

describe('validateCategoryDraft', () => {
  it('rejects a name of only whitespace', () => {
    expect(validateDraft({ name: ' \t' }).name).toEqual({ type: 'empty' });
  });

  it('accepts a name of 30 code points', () => {
    expect(validateDraft({ name: '🥦'.repeat(30) }).name).toBeNull();
  });

  it('rejects a name of 31 code points', () => {
    expect(validateDraft({ name: 'a'.repeat(31) }).name).toEqual({ type: 'tooLong' });
  });

  it('ignores case, accents and spacing in a duplicate', () => {
    expect(validateDraft({ name: ' LACTEOS ' }).name.existingCategory.id).toBe('dairy');
  });

  it('distinguishes ñ from n', () => {
    const categories = appendCustomCategory([], { customName: 'Piñas' });

    expect(validateDraft({ name: 'Pinas' }, categories).name).toBeNull();
  });

  it('accepts the original name of a renamed built-in', () => {
    const categories = createBuiltInCategories({ fruits: { customName: 'Fresh fruit' } });

    expect(validateDraft({ name: 'Frutas' }, categories).name).toBeNull();
  });

  it('rejects a return to a built-in name whose translation is in use', () => {
    const categories = appendCustomCategory([], { customName: 'Frutas' });

    expect(validateDraft({ name: 'Fruits' }, categories, FRUITS_TEXTS).name.existingCategory.id).toBe(
      'seeds',
    );
  });

  it('rejects a portion of 61 code points', () => {
    expect(validateDraft({ portion: 'a'.repeat(61) }).portion).toBe('tooLong');
  });
});

describe('toCategoryFields', () => {
  it('normalizes whitespace and keeps the case', () => {
    expect(toCategoryFields({ ...DRAFT, name: ' green   TEA ' }, {}).customName).toBe('green TEA');
  });

  it('stores null for unchanged built-in texts', () => {
    const draft = { ...DRAFT, name: 'Fruits ', portion: '1 medium piece' };

    expect(toCategoryFields(draft, { builtInTexts: FRUITS_TEXTS })).toMatchObject({
      customName: null,
      defaultPortion: null,
    });
  });

  it('stores a built-in name whose case was changed', () => {
    expect(toCategoryFields({ ...DRAFT, name: 'FRUITS' }, { builtInTexts: FRUITS_TEXTS }).customName).toBe(
      'FRUITS',
    );
  });
});
