import { screen } from '@testing-library/react-native';

import { fillField, pressControl, pressTwice } from '../../../test/editorActions';
import { createCustomFood, createEntry } from '../../../test/fakes/records';
import { readStoredData, readStoredEntries } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getMonthKey, STORAGE_KEYS } from '../../storage/keys';

const calcot = createCustomFood({ name: 'Calçot' });
const oldEntry = createEntry({ foodId: calcot.id, date: '2024-01-10' });

const readStoredFoods = (storage) => readStoredData(storage, STORAGE_KEYS.userFoods);

async function openCalcotEditor(options) {
  const app = await renderApp({ url: '/foods', customFoods: [calcot], ...options });
  await pressControl('Calçot');
  return app;
}

describe('list', () => {
  it('filters by category', async () => {
    await renderApp({ url: '/foods' });

    await pressControl('Fruits', 'radio');

    expect(screen.getByRole('button', { name: 'Apple' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Almonds' })).toBeNull();
  });

  it('finds a food by its unaccented Spanish name', async () => {
    await renderApp({ url: '/foods' });

    await fillField('Search foods', 'PINA');

    expect(screen.getByRole('button', { name: 'Pineapple' })).toBeOnTheScreen();
  });

  it('offers the matches that the filter excludes', async () => {
    await renderApp({ url: '/foods' });
    await pressControl('Dairy', 'radio');
    await fillField('Search foods', 'broccoli');

    await pressControl('Show all foods');

    expect(screen.getByRole('button', { name: 'Broccoli' })).toBeOnTheScreen();
  });

  it('adds an unmatched query to the filtered category', async () => {
    const { storage } = await renderApp({ url: '/foods' });
    await pressControl('Fruits', 'radio');
    await fillField('Search foods', 'Xoconostle & 50%');

    await pressControl('Add this food');
    await pressControl('Save');

    expect(readStoredFoods(storage).customFoods).toMatchObject([
      { name: 'Xoconostle & 50%', categoryId: 'fruits' },
    ]);
  });

  it('restores a hidden food', async () => {
    const { storage } = await renderApp({
      url: '/foods',
      builtInOverrides: { broccoli: { archived: true } },
    });
    await pressControl('Hidden', 'radio');

    await pressControl('Show Broccoli');

    expect(readStoredFoods(storage).builtInOverrides.broccoli.archived).toBe(false);
  });
});

describe('new food', () => {
  it('asks for a category when the linked one is unknown', async () => {
    await renderApp({ url: '/foods/new?categoryId=unknown&name=Natto' });

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Choose a category.');
  });

  it('uses the first of two name params', async () => {
    await renderApp({ url: '/foods/new?name=Natto&name=Miso' });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Natto');
  });

  it('keeps a linked name over the limit and reports it', async () => {
    await renderApp({ url: `/foods/new?name=${'a'.repeat(41)}` });

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41));
    expect(screen.getByRole('alert')).toHaveTextContent('Use 40 characters or fewer.');
  });

  it('rejects the Spanish name of a built-in of the same category', async () => {
    const { storage } = await renderApp({ url: '/foods/new?categoryId=vegetables&name=BROCOLI' });

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('“Broccoli” is already in this category.');
    expect(readStoredFoods(storage).customFoods).toEqual([]);
  });

  it('restores an archived duplicate instead of creating a food', async () => {
    const { storage } = await renderApp({
      url: '/foods/new?categoryId=vegetables&name=calcot',
      customFoods: [{ ...calcot, archived: true }],
    });

    await pressControl('Restore Calçot');

    expect(readStoredFoods(storage).customFoods).toEqual([calcot]);
  });

  it('creates one food on a double tap', async () => {
    const { storage } = await renderApp({ url: '/foods/new?categoryId=legumes&name=Natto' });

    await pressTwice('Save');

    expect(readStoredFoods(storage).customFoods).toHaveLength(1);
  });
});

describe('built-in food', () => {
  it('keeps following the language when only the note changes', async () => {
    const { relaunchApp } = await renderApp({ url: '/foods/broccoli' });
    await fillField('Serving note (optional)', '5 florets');
    await pressControl('Save');

    await relaunchApp({ url: '/foods/broccoli', locale: 'es-ES' });

    expect(screen.getByLabelText('Nombre')).toHaveDisplayValue('Brócoli');
    expect(screen.getByLabelText('Nota de ración (opcional)')).toHaveDisplayValue('5 florets');
  });

  it('can be renamed', async () => {
    const { storage } = await renderApp({ url: '/foods/broccoli' });

    await fillField('Name', ' Little  trees');
    await pressControl('Save');

    expect(readStoredFoods(storage).builtInOverrides.broccoli).toMatchObject({
      nameKey: null,
      name: 'Little trees',
    });
  });

  it('can be reset', async () => {
    const broccoli = { nameKey: null, name: 'Little trees', categoryId: 'fruits', servingNote: '3' };
    const { storage } = await renderApp({ url: '/foods/broccoli', builtInOverrides: { broccoli } });

    await pressControl('Reset to original');
    await pressControl('Save');

    expect(readStoredFoods(storage).builtInOverrides.broccoli).toEqual({
      nameKey: 'broccoli',
      name: '',
      categoryId: 'vegetables',
      servingNote: null,
    });
  });

  it('can be hidden but not deleted', async () => {
    const { storage } = await renderApp({ url: '/foods/broccoli' });
    expect(screen.queryByRole('button', { name: 'Delete food' })).toBeNull();

    await pressControl('Hide food');

    expect(readStoredFoods(storage).builtInOverrides).toEqual({ broccoli: { archived: true } });
  });

  it('cannot move beside a food that has its Spanish name', async () => {
    await renderApp({
      url: '/foods/broccoli',
      customFoods: [createCustomFood({ name: 'Brocoli', categoryId: 'fruits' })],
    });

    await pressControl('Fruits', 'radio');

    expect(screen.getByRole('alert')).toHaveTextContent('“Brocoli” is already in this category.');
  });
});

describe('custom food', () => {
  it('moves without moving its entries', async () => {
    const entries = [createEntry({ foodId: calcot.id })];
    const { storage } = await openCalcotEditor({ entries });

    await pressControl('Legumes', 'radio');
    await pressControl('Save');

    expect(readStoredFoods(storage).customFoods[0].categoryId).toBe('legumes');
    expect(readStoredEntries(storage)).toEqual(entries);
  });

  it('is deleted when no entry names it', async () => {
    const { storage, getPathname } = await openCalcotEditor();

    await pressTwice('Delete food');

    expect(readStoredFoods(storage).customFoods).toEqual([]);
    expect(getPathname()).toBe('/foods');
  });

  it('is archived when an old entry names it', async () => {
    const { storage } = await openCalcotEditor({ entries: [oldEntry] });

    await pressControl('Delete food');

    expect(readStoredFoods(storage).customFoods).toEqual([{ ...calcot, archived: true }]);
  });

  it('is kept when a month cannot be read', async () => {
    const { storage } = await openCalcotEditor({ entries: [oldEntry] });
    storage.failCalls({ method: 'getItem', key: getMonthKey('2024-01') });

    await pressControl('Delete food');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was deleted/);
    expect(readStoredFoods(storage).customFoods).toEqual([calcot]);
  });
});

it('shows the not-found page for an unknown id', async () => {
  await renderApp({ url: '/foods/unknown' });

  expect(screen.getByText('This food is not here')).toBeOnTheScreen();
});
