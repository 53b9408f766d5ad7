import { createCustomFood } from '../../test/fakes/records';
import { validateFoodName } from './foodValidation';

const existingFood = createCustomFood({ name: 'Calçot' });
const validateName = (name) => validateFoodName(name, [existingFood], (food) => [food.name]);

it('rejects a name of only whitespace', () => {
  expect(validateName('  ')).toEqual({ type: 'empty' });
});

it('accepts a name of 40 code points', () => {
  expect(validateName('🥦'.repeat(40))).toBeNull();
});

it('rejects a name of 41 code points', () => {
  expect(validateName('a'.repeat(41))).toEqual({ type: 'tooLong' });
});

it('returns the existing food for a duplicate name', () => {
  expect(validateName(' CALCOT ')).toEqual({ type: 'duplicate', existingFood });
});
