import { act, screen } from '@testing-library/react-native';

import { setDeviceLocale } from '../../../test/deviceLocale';
import { pressControl } from '../../../test/editorActions';
import { createFakeReminderScheduler } from '../../../test/fakes/fakeReminderScheduler';
import { createReminder } from '../../../test/fakes/reminderRecords';
import { readStoredData } from '../../../test/fakes/storedDiary';
import { advanceTime, changeAppState, renderApp } from '../../../test/renderApp';
import { getTab } from '../../../test/screenActions';

const DENIED_MESSAGE = 'Notifications are off for this app; open system settings';
const lunchReminder = createReminder({ time: '13:00', weekdays: [1], label: 'After lunch' });
const eveningReminder = createReminder({ time: '20:00', weekdays: [4] });

async function renderReminders({
  url = '/reminders',
  reminders = [lunchReminder, eveningReminder],
  ...schedulerSettings
} = {}) {
  const scheduler = createFakeReminderScheduler({ permissionStatus: 'granted', ...schedulerSettings });
  const app = await renderApp({ url, reminders, services: { reminderScheduler: scheduler } });
  // Launch has rebuilt once.
  const countLaterRebuilds = () => scheduler.calls.filter((method) => method === 'cancelAll').length - 1;
  return { ...app, scheduler, countLaterRebuilds };
}

describe('the list', () => {
  it('shows when each reminder fires next', async () => {
    await renderReminders();

    expect(screen.getByRole('button', { name: /^After lunch.*Next: Monday$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Log your portions.*Next: today$/ })).toBeOnTheScreen();
  });

  it('moves on once a reminder has fired', async () => {
    const { clock } = await renderReminders();

    clock.setTime('2027-01-14T20:00:00Z');
    await advanceTime(10_000);

    expect(screen.getByText('Next: in a week')).toBeOnTheScreen();
  });

  it('cancels a reminder that is switched off', async () => {
    const { scheduler } = await renderReminders();

    await pressControl(/^After lunch/, 'switch');

    expect(scheduler.scheduledNotifications).toMatchObject([{ time: '20:00' }]);
  });

  it('saves a reminder as disabled and shows an error when scheduling throws', async () => {
    const reminders = [{ ...lunchReminder, enabled: false }];
    const { storage } = await renderReminders({ reminders, failingMethods: ['schedule'] });

    await pressControl(/^After lunch/, 'switch');

    expect(screen.getByText(/could not be scheduled/)).toBeOnTheScreen();
    expect(readStoredData(storage, 'gajo/reminders')).toMatchObject([
      { enabled: false, notificationIds: [] },
    ]);
  });

  it('completes a failed cancellation with Retry', async () => {
    const { scheduler } = await renderReminders({
      reminders: [lunchReminder],
      failingMethods: ['cancel'],
    });
    await pressControl(/^After lunch/, 'switch');

    await pressControl('Retry');

    expect(scheduler.scheduledNotifications).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('exact timing', () => {
  it('rebuilds after the grant', async () => {
    const { countLaterRebuilds } = await renderReminders({ exactAlarmStatus: 'denied' });

    await pressControl('Exact timing');

    expect(countLaterRebuilds()).toBe(1);
    expect(screen.getByText('On. Reminders arrive on the minute.')).toBeOnTheScreen();
  });

  it('is not offered where the platform has no such permission', async () => {
    await renderReminders({ exactAlarmStatus: 'unavailable' });

    expect(screen.queryByText('Exact timing')).toBeNull();
  });
});

describe('a change on the phone', () => {
  it('shows the message and no checked switch after the permission is revoked', async () => {
    const { scheduler } = await renderReminders();

    scheduler.permissionStatus = 'denied';
    await changeAppState('background', 'active');

    expect(screen.getByText(DENIED_MESSAGE)).toBeOnTheScreen();
    expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(2);
  });

  it('resumes the reminders after the permission is granted again', async () => {
    const { scheduler } = await renderReminders({ permissionStatus: 'denied' });

    scheduler.permissionStatus = 'granted';
    await changeAppState('background', 'active');

    expect(screen.queryByText(DENIED_MESSAGE)).toBeNull();
    expect(scheduler.scheduledNotifications).toHaveLength(2);
  });

  it('rebuilds once in a new language and keeps typed labels', async () => {
    const { scheduler, countLaterRebuilds } = await renderReminders();

    await act(() => setDeviceLocale('es-ES'));
    await changeAppState('background', 'active');

    expect(countLaterRebuilds()).toBe(1);
    expect(scheduler.scheduledNotifications).toMatchObject([
      { title: 'After lunch', channelName: 'Recordatorios' },
      { title: 'Registra tus raciones' },
    ]);
  });

  it('rebuilds once in a new time zone', async () => {
    const { clock, countLaterRebuilds } = await renderReminders();

    clock.setTimeZone('America/Lima');
    await changeAppState('background', 'active');

    expect(countLaterRebuilds()).toBe(1);
  });

  it('does not rebuild on a return with nothing changed', async () => {
    const { countLaterRebuilds } = await renderReminders();

    await changeAppState('background', 'active');

    expect(countLaterRebuilds()).toBe(0);
  });
});

describe('a tap on a notification', () => {
  it.each(['/', '/week', '/reminders', '/legal/terms'])('opens Today from %s', async (url) => {
    const { scheduler } = await renderReminders({ url });

    await act(() => scheduler.tapNotification());
    await advanceTime();

    expect(getTab('Today')).toBeSelected();
  });

  it('opens Today from a page above another tab', async () => {
    const { scheduler } = await renderReminders({ url: '/settings' });
    await pressControl('Reminders');

    await act(() => scheduler.tapNotification());
    await advanceTime();

    expect(getTab('Today')).toBeSelected();
  });

  it('returns from a past day to the current date', async () => {
    const { scheduler } = await renderReminders({ url: '/' });
    await pressControl('Previous day');

    await act(() => scheduler.tapNotification());

    expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
  });

  it('opens Today when it launched the app', async () => {
    const reminderScheduler = createFakeReminderScheduler();
    reminderScheduler.tapNotification();

    await renderApp({ url: '/settings', services: { reminderScheduler } });

    expect(getTab('Today')).toBeSelected();
  });
});
