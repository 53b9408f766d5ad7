import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { setDeviceLocale } from '../../../test/deviceLocale';
import {
  fillField,
  pressControl,
  pressTwice,
  readStoredCategories,
  readStoredCategory,
} from '../../../test/editorActions';
import { appendCustomCategory, createBuiltInCategories, createEntry } from '../../../test/fakes/records';
import { advanceTime, renderApp } from '../../../test/renderApp';
import { CATEGORY_ICON_NAMES } from '../../design-system';

const CATEGORIES_WITH_SEEDS = appendCustomCategory(createBuiltInCategories());

/** Opens the editor from Manage categories, by the button named `buttonName`. */
async function openEditor(buttonName, options) {
  const app = await renderApp({ url: '/categories', ...options });
  await pressControl(buttonName);
  return app;
}

describe('name', () => {
  it.each([
    [' SEEDS ', 'Seeds'],
    ['Frutas', 'Fruits'],
  ])('rejects "%s" and names the existing %s', async (name, existingName) => {
    const { getPathname } = await renderApp({ url: '/categories/new', categories: CATEGORIES_WITH_SEEDS });

    await fillField('Name', name);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(
      `You already have a category called “${existingName}”.`,
    );
    expect(getPathname()).toBe('/categories/new');
  });

  it('reports an empty name only after Save', async () => {
    await renderApp({ url: '/categories/new' });
    expect(screen.queryByRole('alert')).toBeNull();

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a name.');
  });

  it('keeps a name over the limit and reports it', async () => {
    const { user } = await renderApp({ url: '/categories/new' });

    await user.paste(screen.getByLabelText('Name'), 'a'.repeat(31));

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(31));
    expect(screen.getByRole('alert')).toHaveTextContent('Use 30 characters or fewer.');
  });

  it('shows a hidden duplicate instead of creating a category', async () => {
    const { storage } = await openEditor('New category');

    await fillField('Name', 'agua');
    await pressControl('Show Water');

    expect(readStoredCategory(storage, 'water').active).toBe(true);
    expect(readStoredCategories(storage)).toHaveLength(9);
  });

  it('keeps the edits of an existing category when a duplicate is restored', async () => {
    await renderApp({ url: '/categories/dairy' });

    await fillField('Name', 'Water');
    await pressControl('Show Water');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Water');
  });

  it('keeps a recolored built-in following the language', async () => {
    await openEditor('Vegetables');
    await pressControl('Pink', 'radio');
    await pressControl('Save');

    await act(() => setDeviceLocale('es-ES'));
    await pressControl('Verduras');

    expect(screen.getByRole('radio', { name: 'Rosa' })).toBeChecked();
    expect(screen.getByLabelText('Una ración es')).toHaveDisplayValue('½ taza cocida, unos 80 g');
  });
});

describe('target', () => {
  it('keeps 2.5 when it is shown as 2,5 and saved untouched', async () => {
    const categories = createBuiltInCategories({ fruits: { target: 2.5 } });
    const { storage } = await renderApp({ url: '/categories/fruits', locale: 'es-ES', categories });
    expect(screen.getByLabelText('Objetivo')).toHaveDisplayValue('2,5');

    await pressControl('Rosa', 'radio');
    await pressControl('Guardar');

    expect(readStoredCategory(storage, 'fruits')).toMatchObject({ target: 2.5, color: '#C64A87' });
  });

  it('accepts a decimal comma on an English device', async () => {
    const { storage } = await renderApp({ url: '/categories/fruits' });

    await fillField('Target', '1,5');
    await pressControl('Save');

    expect(readStoredCategory(storage, 'fruits').target).toBe(1.5);
  });

  it.each([
    ['51', 'Choose a target from 0 to 50.'],
    ['2.3', 'Use whole or half servings, such as 2 or 2.5.'],
    ['', 'Enter a number, such as 2 or 2.5.'],
  ])('rejects "%s"', async (text, expectedMessage) => {
    const { storage } = await renderApp({ url: '/categories/fruits' });

    await fillField('Target', text);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(readStoredCategory(storage, 'fruits').target).toBe(2);
  });

  it('shows the weekly equivalent of a stepped target', async () => {
    await renderApp({ url: '/categories/fruits' });

    await pressControl('Increase target');

    expect(screen.getByText('That makes 17.5 a week')).toBeOnTheScreen();
  });

  it('previews the progress under the typed target', async () => {
    await renderApp({ url: '/categories/vegetables', entries: [createEntry({ servings: 2 })] });

    await fillField('Target', '5');

    expect(screen.getByLabelText('Preview: Vegetables, 2 of 5')).toBeOnTheScreen();
  });

  it.each([
    ['fruits', /^Applies from today\./],
    ['legumes', /^Applies from Monday, January 11\./],
  ])('says from when a new target of %s applies', async (categoryId, expectedText) => {
    await renderApp({ url: `/categories/${categoryId}` });

    await pressControl('Increase target');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  it('saves and goes back once on a double tap', async () => {
    const { storage, getPathname } = await openEditor('New category');
    await fillField('Name', 'Tea');

    await pressTwice('Save');

    expect(readStoredCategories(storage)).toHaveLength(10);
    expect(getPathname()).toBe('/categories');
  });

  it('does not ask when nothing changed', async () => {
    const { services, getPathname } = await openEditor('Fruits');

    await pressControl('Back');

    expect(services.confirmations).toEqual([]);
    expect(getPathname()).toBe('/categories');
  });

  it('keeps the draft when discarding is declined', async () => {
    const { services } = await openEditor('Fruits');
    services.confirmationResult = false;
    await fillField('Name', 'Fresh fruit');

    await pressControl('Back');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Fresh fruit');
  });

  it('asks once and goes back one page when Back is tapped twice', async () => {
    const { services, getPathname } = await openEditor('Fruits');
    await fillField('Name', 'Fresh fruit');

    await pressTwice('Back');

    expect(services.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
    expect(getPathname()).toBe('/categories');
  });

  it('asks before a dismissal that does not come from the header', async () => {
    const { services } = await openEditor('Fruits');
    await fillField('Name', 'Fresh fruit');

    await act(() => router.dismissAll());
    await advanceTime();

    expect(services.confirmations).toHaveLength(1);
  });
});

it('resets a built-in and leaves it visible', async () => {
  const categories = createBuiltInCategories({
    water: { customName: 'Drinks', target: 9, icon: 'coffee', active: true },
  });
  const { storage } = await renderApp({ url: '/categories/water', categories });

  await pressControl('Reset to original');
  await pressControl('Save');

  expect(readStoredCategory(storage, 'water')).toMatchObject({
    customName: null,
    target: 6,
    icon: 'glass-water',
    active: true,
  });
});

it('names every icon', async () => {
  await renderApp({ url: '/categories/new' });

  await pressControl('More icons');

  expect(screen.getAllByRole('radio').length).toBeGreaterThan(CATEGORY_ICON_NAMES.length);
  expect(screen.queryAllByRole('radio', { name: /^[a-z]/ })).toEqual([]);
});

it('shows the not-found page for an unknown id', async () => {
  await renderApp({ url: '/categories/unknown' });

  expect(screen.getByText('This category is not here')).toBeOnTheScreen();
});
