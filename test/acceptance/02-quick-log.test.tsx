import { screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { ProgressBar } from '../../src/design-system/components/ProgressBar';
import { createEntry, createUniformCategories } from '../fakes/records';
import { renderApp } from '../renderApp';
import { getAddButton, getButton } from '../screenActions';

jest.mock('../../src/design-system/components/ProgressBar', () => ({
  ProgressBar: jest.fn(jest.requireActual('../../src/design-system/components/ProgressBar').ProgressBar),
}));

const VEGETABLES_COLOR = '#468C40';

async function tapAddTwice() {
  const { user } = await renderApp();
  jest.clearAllMocks();
  await user.press(getAddButton());
  await user.press(getAddButton());
}

it('shows 2 / 3 after two taps', async () => {
  await tapAddTwice();

  expect(within(getButton('Vegetables, 2 of 3')).getByText('2')).toBeOnTheScreen();
  expect(screen.getByText('Vegetables 2 / 3')).toBeOnTheScreen();
});

it('fills the bar to about 67% after two taps', async () => {
  await tapAddTwice();

  expect(ProgressBar.mock.lastCall[0]).toMatchObject({
    color: VEGETABLES_COLOR,
    progress: expect.closeTo(0.67),
  });
});

it('re-renders no other row on a tap', async () => {
  await tapAddTwice();

  expect(ProgressBar.mock.calls.map(([props]) => props.color)).toEqual([VEGETABLES_COLOR, VEGETABLES_COLOR]);
});

it('gives one haptic per tap', async () => {
  await tapAddTwice();

  expect(impactAsync).toHaveBeenCalledTimes(2);
});

it('draws no bar for a target of 0', async () => {
  jest.clearAllMocks();

  await renderApp({
    categories: createUniformCategories({ target: 0 }),
    entries: [createEntry({ servings: 2 })],
  });

  expect(getButton('Vegetables, 2')).toBeOnTheScreen();
  expect(ProgressBar).not.toHaveBeenCalled();
});
