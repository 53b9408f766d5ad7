import { screen, within } from '@testing-library/react-native';

import { createDailyEntries } from '../fakes/exampleWeek';
import { createBuiltInCategories } from '../fakes/records';
import { renderApp } from '../renderApp';
import { getTab } from '../screenActions';

it('shows 6 / 14 on Week for 2 Fruits on each of Monday to Wednesday', async () => {
  const { user } = await renderApp({
    categories: createBuiltInCategories({ fruits: { period: 'weekly', target: 14 } }),
    entries: createDailyEntries('fruits', [2, 2, 2]),
  });

  await user.press(getTab('Week'));

  expect(within(screen.getByLabelText(/^Fruits, 6 of 14\./)).getByText('6 / 14')).toBeOnTheScreen();
});
