import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '../../../test/fakes/fakeReminderScheduler';
import { createReminder } from '../../../test/fakes/reminderRecords';
import { advanceTime, renderApp } from '../../../test/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));

describe('Settings', () => {
  it.each([
    ['Manage categories', '/categories'],
    ['Manage foods', '/foods'],
    ['Reminders', '/reminders'],
    ['Medical notice', '/legal/medical-notice'],
    ['Privacy', '/legal/privacy'],
    ['Terms of use', '/legal/terms'],
    ['Sources', '/reference/sources'],
    ['Erase all data', '/erase'],
  ])('opens %s at %s', async (name, expectedPathname) => {
    const { user, getPathname } = await renderApp({ url: '/settings' });

    await user.press(screen.getByRole('button', { name }));

    expect(getPathname()).toBe(expectedPathname);
    expect(screen.queryByText('This page is not here')).toBeNull();
  });

  it.each([
    ['granted', '2 on'],
    ['denied', 'Not allowed'],
  ])('summarizes the reminders while the permission is %s', async (permissionStatus, expectedText) => {
    const reminders = [createReminder(), createReminder(), createReminder({ enabled: false })];
    const reminderScheduler = createFakeReminderScheduler({ permissionStatus });
    await renderApp({ url: '/settings', reminders, services: { reminderScheduler } });

    expect(screen.getByRole('button', { name: 'Reminders' })).toHaveAccessibilityValue({
      text: expectedText,
    });
  });

  it('keeps the chosen theme after a relaunch', async () => {
    const { user, relaunchApp } = await renderApp({ url: '/settings' });

    await user.press(screen.getByRole('radio', { name: 'Dark' }));
    await relaunchApp({ url: '/settings' });

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('shows the language of the phone', async () => {
    await renderApp({ url: '/settings', locale: 'es-MX' });

    expect(screen.getByText('Español')).toBeOnTheScreen();
  });

  it('shows the version of the app config', async () => {
    await renderApp({ url: '/settings' });

    expect(screen.getByText('Gajo 2.3.4')).toBeOnTheScreen();
  });
});

describe('the erase page', () => {
  it.each([
    ['en-US', '', false],
    ['en-US', 'eras', false],
    ['en-US', ' Er ase ', true],
    ['es-ES', 'erase', false],
    ['es-ES', 'borrar', true],
  ])('in %s, "%s" enables the button: %s', async (locale, typedText, isExpectedEnabled) => {
    await renderApp({ url: '/erase', locale });

    await fireEvent.changeText(screen.getByLabelText(/ERASE|BORRAR/), typedText);

    const buttonQuery = { name: /^(Erase everything|Borrar todo)$/, disabled: !isExpectedEnabled };
    expect(screen.getByRole('button', buttonQuery)).toBeOnTheScreen();
  });

  it('explains a wrong word when the field is left', async () => {
    const { user } = await renderApp({ url: '/erase' });

    await user.type(screen.getByLabelText('Type ERASE to confirm'), 'yes');

    expect(screen.getByText('That does not match ERASE.')).toBeOnTheScreen();
  });

  async function failErase() {
    const app = await renderApp({ url: '/erase' });
    app.storage.failCalls({ method: 'multiRemove' }, 1);
    await app.user.type(screen.getByLabelText('Type ERASE to confirm'), 'erase');
    await app.user.press(screen.getByRole('button', { name: 'Erase everything' }));
    await advanceTime();
    return app;
  }

  it('reports a failed erase', async () => {
    await failErase();

    expect(screen.getByText(/^The erase did not finish/)).toBeOnTheScreen();
  });

  it('erases on the retry after a failure', async () => {
    const { user, storage } = await failErase();

    await user.press(screen.getByRole('button', { name: 'Erase everything' }));
    await advanceTime();
    expect([...storage.items.keys()]).toEqual([]);
  });
});
