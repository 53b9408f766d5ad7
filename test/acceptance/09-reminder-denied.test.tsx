import { screen } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { readStoredData } from '../fakes/storedDiary';
import { advanceTime, changeAppState, renderApp } from '../renderApp';

const DENIED_MESSAGE = 'Notifications are off for this app; open system settings';

async function enableReminderAndDeny() {
  const reminderScheduler = createFakeReminderScheduler({
    permissionStatus: 'unknown',
    promptResult: 'denied',
  });
  const app = await renderApp({ url: '/settings', services: { reminderScheduler } });
  for (const name of ['Reminders', 'Add a reminder', 'Save']) {
    await app.user.press(screen.getByRole('button', { name }));
  }
  await advanceTime();
  return { ...app, reminderScheduler };
}

it('shows the system-settings message', async () => {
  await enableReminderAndDeny();

  expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
});

it('saves the reminder as disabled', async () => {
  const { storage, reminderScheduler } = await enableReminderAndDeny();

  expect(screen.getByRole('switch', { name: /^Log your portions/ })).not.toBeChecked();
  expect(readStoredData(storage, 'gajo/reminders')).toMatchObject([{ time: '20:00', enabled: false }]);
  expect(reminderScheduler.scheduledNotifications).toEqual([]);
});

it('opens the system settings from the message', async () => {
  const { user, services } = await enableReminderAndDeny();

  await user.press(screen.getByRole('button', { name: 'Open system settings' }));

  expect(services.systemSettingsOpenCount).toBe(1);
});

it('removes the message once the permission is granted there', async () => {
  const { reminderScheduler } = await enableReminderAndDeny();

  reminderScheduler.permissionStatus = 'granted';
  await changeAppState('background', 'active');

  expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
});
