import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { getTab } from '../screenActions';

it('shows the empty-state message on Charts when no entries exist', async () => {
  const { user } = await renderApp();

  await user.press(getTab('Charts'));

  expect(screen.getByText('Log a few portions to see charts.')).toBeOnTheScreen();
});
