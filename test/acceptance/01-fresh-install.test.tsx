import { screen } from '@testing-library/react-native';

import { getTipText, tips } from '../../src/content/tips';
import { createFakeStorage } from '../fakes/fakeStorage';
import { renderApp } from '../renderApp';
import { getAddButton, getButton } from '../screenActions';

function launchFreshInstall(url = '/') {
  return renderApp({ url, services: { storage: createFakeStorage() } });
}

async function openNoticeSlide() {
  const app = await launchFreshInstall();
  await app.user.press(getButton('Next'));
  await app.user.press(getButton('Next'));
  return app;
}

async function completeOnboarding() {
  const app = await openNoticeSlide();
  await app.user.press(screen.getByRole('checkbox', { name: 'I understand' }));
  await app.user.press(getButton('Continue'));
  return app;
}

it('keeps Continue disabled until the notice is ticked', async () => {
  const { user } = await openNoticeSlide();
  expect(getButton('Continue')).toBeDisabled();

  await user.press(screen.getByRole('checkbox', { name: 'I understand' }));

  expect(getButton('Continue')).toBeEnabled();
});

it('shows the built-in categories at 0 after onboarding', async () => {
  await completeOnboarding();

  expect(
    screen.getAllByRole('button', { name: /, 0 of / }).map((row) => row.props.accessibilityLabel),
  ).toEqual([
    'Vegetables, 0 of 3',
    'Fruits, 0 of 2',
    'Proteins, 0 of 10 this week',
    'Carbohydrates, 0 of 3',
    'Legumes, 0 of 4 this week',
    'Healthy fats, 0 of 2',
    'Nuts & seeds, 0 of 3 this week',
    'Dairy, 0 of 2',
  ]);
});

it('shows a tip after onboarding', async () => {
  await completeOnboarding();

  expect(screen.getByText(getTipText(tips[0].textKey, 'en'))).toBeOnTheScreen();
});

it('skips onboarding at the next launch', async () => {
  const { relaunchApp } = await completeOnboarding();

  const { getPathname } = await relaunchApp();

  expect(getPathname()).toBe('/');
});

it('counts a tap on the first slide without storing it', async () => {
  const { user, storage } = await launchFreshInstall();

  await user.press(getAddButton());

  expect(screen.getByLabelText('Vegetables, 2 of 3')).toBeOnTheScreen();
  expect(storage.items.size).toBe(0);
});

it('opens the privacy page before the notice is accepted', async () => {
  const { user, getPathname } = await openNoticeSlide();

  await user.press(screen.getByRole('link', { name: 'Privacy' }));

  expect(getPathname()).toBe('/legal/privacy');
});

it.each(['/week', '/log?categoryId=vegetables'])('redirects %s to onboarding', async (url) => {
  const { getPathname } = await launchFreshInstall(url);

  expect(getPathname()).toBe('/onboarding');
});

it('returns to onboarding from a deep link to a legal page', async () => {
  const { user, getPathname } = await launchFreshInstall('/legal/terms');

  await user.press(getButton('Back'));

  expect(getPathname()).toBe('/onboarding');
});
