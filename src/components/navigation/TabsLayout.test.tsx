import { screen } from '@testing-library/react-native';

import { countHiddenTabRenders } from '../../../test/countHiddenTabRenders';
import { createExampleWeekEntries } from '../../../test/fakes/exampleWeek';
import { renderApp } from '../../../test/renderApp';
import { getAddButton, getTab } from '../../../test/screenActions';

it('renders no hidden tab on a tap', async () => {
  const { visitRenderCount, tapRenderCount } = await countHiddenTabRenders({
    entries: createExampleWeekEntries(),
  });

  expect(visitRenderCount).toBeGreaterThan(0);
  expect(tapRenderCount).toBe(0);
});

it('shows a change that was made while a tab was hidden', async () => {
  const { user } = await renderApp({ url: '/charts' });
  await user.press(getTab('Today'));
  await user.press(getAddButton());

  await user.press(getTab('Charts'));

  expect(screen.queryByText('Log a few portions to see charts.')).toBeNull();
});
