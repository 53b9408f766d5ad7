import { fireEvent, screen } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';

import { deviceReminderScheduler } from '../../src/services/deviceReminderScheduler';
import { createFakeClock } from '../fakes/fakeClock';
import { advanceTime, renderApp } from '../renderApp';

jest.mock('expo-notifications', () => require('../expoNotifications').createExpoNotificationsMock());

it('schedules a local notification two minutes ahead on the current weekday', async () => {
  // Thursday, 11:30 in Mexico City.
  const clock = createFakeClock('2027-01-14T17:30:00Z', 'America/Mexico_City');
  const { user } = await renderApp({
    url: '/reminders',
    services: { clock, reminderScheduler: deviceReminderScheduler },
  });

  await user.press(screen.getByRole('button', { name: 'Add a reminder' }));
  await user.press(screen.getByRole('button', { name: 'Time' }));
  await fireEvent.changeText(screen.getByLabelText('Choose a time'), '11:32');
  for (const name of ['Monday', 'Tuesday', 'Wednesday', 'Friday', 'Saturday', 'Sunday']) {
    await user.press(screen.getByRole('checkbox', { name }));
  }
  await user.press(screen.getByRole('button', { name: 'Save' }));
  await advanceTime();

  expect(screen.getByText('Next: today')).toBeOnTheScreen();
  expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  expect(scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: expect.stringMatching(/:4$/),
    content: { title: 'Log your portions', body: 'Tap to open today in your diary.', sound: true },
    trigger: { type: 'weekly', channelId: 'reminders', weekday: 5, hour: 11, minute: 32 },
  });
});
