import { screen } from '@testing-library/react-native';

import { getTipText, tips } from '../../src/content/tips';
import { changeAppState, renderApp } from '../renderApp';
import { getButton, getTab, longPressAddButton } from '../screenActions';

function getShownTipIndex() {
  return tips.findIndex((tip) => screen.queryByText(getTipText(tip.textKey, 'en')));
}

it('shows the next tip after a switch to Week and back', async () => {
  const { user } = await renderApp();
  expect(getShownTipIndex()).toBe(0);

  await user.press(getTab('Week'));
  await user.press(getTab('Today'));

  expect(getShownTipIndex()).toBe(1);
});

it('shows the next tip after a relaunch', async () => {
  const { relaunchApp } = await renderApp();

  await relaunchApp();

  expect(getShownTipIndex()).toBe(1);
});

it('shows the next tip on return from the background', async () => {
  await renderApp();

  await changeAppState('background', 'active');

  expect(getShownTipIndex()).toBe(1);
});

it('keeps the tip after an interruption that is not the background', async () => {
  await renderApp();

  await changeAppState('inactive', 'active');

  expect(getShownTipIndex()).toBe(0);
});

it('keeps the tip when a sheet closes', async () => {
  const { user } = await renderApp();
  await longPressAddButton();

  await user.press(getButton('Close'));

  expect(getShownTipIndex()).toBe(0);
});

it('keeps the tip after a resume on a pushed page', async () => {
  const { user } = await renderApp();
  await user.press(getButton('Vegetables, 0 of 3'));
  await changeAppState('background', 'active');

  await user.press(getButton('Back'));

  expect(getShownTipIndex()).toBe(0);
});

it('wraps from the last tip to the first', async () => {
  await renderApp({ settings: { lastTipIndex: tips.length - 1 } });

  expect(getShownTipIndex()).toBe(0);
});
