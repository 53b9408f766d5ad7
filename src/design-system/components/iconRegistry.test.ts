import { resolveIconName } from './iconRegistry';

it('resolves a registered name to itself', () => {
  expect(resolveIconName('broccoli')).toBe('broccoli');
});

it.each(['unknown', 'constructor', ''])('resolves the unregistered name "%s" to the generic icon', (name) => {
  expect(resolveIconName(name)).toBe('utensils');
});
