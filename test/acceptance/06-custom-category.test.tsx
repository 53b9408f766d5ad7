import { fireEvent, screen } from '@testing-library/react-native';

import { SWATCHES } from '../../src/design-system';
import { fillField, pressControl, readStoredCategories } from '../editorActions';
import { renderApp } from '../renderApp';
import { getTab } from '../screenActions';

const PURPLE = SWATCHES.find(({ name }) => name === 'purple').hex;

async function createSeeds() {
  const app = await renderApp({ url: '/settings' });
  await pressControl('Manage categories');
  await pressControl('New category');
  await fillField('Name', 'Seeds');
  await pressControl('Pink', 'radio');
  await pressControl('Purple', 'radio');
  await pressControl('Daily', 'radio');
  await fillField('Target', '1');
  await pressControl('Save');
  return app;
}

it('shows a new category on Today in its color', async () => {
  await createSeeds();

  await pressControl('Back');
  await fireEvent.press(getTab('Today'));

  const row = screen.getByRole('button', { name: 'Seeds, 0 of 1' });
  expect(row.queryAll((element) => element.props.stroke === PURPLE)).not.toHaveLength(0);
});

it('rejects a second category named "seeds"', async () => {
  const { storage } = await createSeeds();

  await pressControl('New category');
  await fillField('Name', 'seeds');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a category called “Seeds”.');
  expect(readStoredCategories(storage).filter(({ builtIn }) => !builtIn)).toHaveLength(1);
});
