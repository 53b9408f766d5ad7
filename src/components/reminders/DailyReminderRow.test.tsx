import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../test/editorActions';
import { createFakeReminderScheduler } from '../../../test/fakes/fakeReminderScheduler';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { readStoredData } from '../../../test/fakes/storedDiary';
import { renderApp } from '../../../test/renderApp';
import { getTab } from '../../../test/screenActions';

async function openNoticeSlide(schedulerSettings) {
  const scheduler = createFakeReminderScheduler(schedulerSettings);
  const { storage } = await renderApp({
    services: { storage: createFakeStorage(), reminderScheduler: scheduler },
  });
  await pressControl('Next');
  await pressControl('Next');
  async function finishOnboarding() {
    await pressControl('I understand', 'checkbox');
    await pressControl('Continue');
  }
  return {
    scheduler,
    storage,
    finishOnboarding,
    toggleReminder: () => pressControl('Daily reminder', 'switch'),
  };
}

it('starts off and requests nothing', async () => {
  const { scheduler } = await openNoticeSlide();

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
  expect(scheduler.calls).not.toContain('requestPermission');
});

it('schedules 20:00 on every day when it is switched on', async () => {
  const { scheduler, toggleReminder } = await openNoticeSlide();

  await toggleReminder();

  expect(screen.getByRole('switch', { name: 'Daily reminder' })).toBeChecked();
  expect(scheduler.scheduledNotifications).toMatchObject(
    [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ weekday, time: '20:00' })),
  );
});

it('leaves no reminder when it is switched off again', async () => {
  const { scheduler, storage, toggleReminder } = await openNoticeSlide();

  await toggleReminder();
  await toggleReminder();

  expect(readStoredData(storage, 'gajo/reminders')).toEqual([]);
  expect(scheduler.scheduledNotifications).toEqual([]);
});

it('shows the message and stays off after a refusal', async () => {
  const { toggleReminder } = await openNoticeSlide({ promptResult: 'denied' });

  await toggleReminder();

  expect(screen.getByText('Notifications are off for this app; open system settings')).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Daily reminder' })).not.toBeChecked();
});

it('does not block Continue after a refusal', async () => {
  const { toggleReminder, finishOnboarding } = await openNoticeSlide({ promptResult: 'denied' });

  await toggleReminder();
  await finishOnboarding();

  expect(getTab('Today')).toBeSelected();
});
