import { screen } from '@testing-library/react-native';

import { appendCustomCategory, createBuiltInCategories } from '../fakes/records';
import { renderApp } from '../renderApp';
import { getTab } from '../screenActions';

const categories = appendCustomCategory(createBuiltInCategories());

it.each(['es-ES', 'es-MX'])('shows the interface in Spanish on an %s device', async (locale) => {
  await renderApp({ locale });

  expect(getTab('Ajustes')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Día anterior' })).toBeOnTheScreen();
});

it('shows built-in names in Spanish', async () => {
  await renderApp({ locale: 'es-ES' });

  expect(screen.getByRole('button', { name: 'Verduras, 0 de 3' })).toBeOnTheScreen();
});

it('keeps a custom name as typed', async () => {
  await renderApp({ locale: 'es-ES', categories });

  expect(screen.getByRole('button', { name: 'Seeds, 0 de 1' })).toBeOnTheScreen();
});
