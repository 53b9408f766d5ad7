import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '../../../test/fakes/fakeReminderScheduler';
import { createMaximumReminders, createReminder } from '../../../test/fakes/reminderRecords';
import { readStoredData } from '../../../test/fakes/storedDiary';
import { advanceTime, renderApp } from '../../../test/renderApp';

const lunchReminder = createReminder({ id: 'lunch', time: '13:00', weekdays: [1], label: 'After lunch' });

async function openEditor(reminders = [], buttonName = 'Add a reminder') {
  const scheduler = createFakeReminderScheduler({ permissionStatus: 'granted' });
  const app = await renderApp({ url: '/reminders', reminders, services: { reminderScheduler: scheduler } });
  async function pressButton(name) {
    await app.user.press(screen.getByRole('button', { name }));
    await advanceTime();
  }
  await pressButton(buttonName);
  return {
    ...app,
    scheduler,
    pressButton,
    readReminders: () => readStoredData(app.storage, 'gajo/reminders'),
  };
}

it('saves the time, the days and the label', async () => {
  const { user, pressButton, readReminders } = await openEditor();

  await pressButton('Time');
  await fireEvent.changeText(screen.getByLabelText('Choose a time'), '08:15');
  await pressButton('Weekends');
  await user.press(screen.getByRole('checkbox', { name: 'Monday' }));
  await fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'Breakfast');
  await pressButton('Save');

  expect(readReminders()).toMatchObject([
    { time: '08:15', weekdays: [1, 6, 7], label: 'Breakfast', enabled: true },
  ]);
  expect(screen.getByRole('switch', { name: /^Breakfast, 8:15/ })).toBeChecked();
});

it('gives an empty label the default title', async () => {
  const { pressButton, scheduler } = await openEditor();

  await pressButton('Save');

  expect(scheduler.scheduledNotifications[0].title).toBe('Log your portions');
});

it('saves and goes back once when Save is tapped twice', async () => {
  const { readReminders } = await openEditor();
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props;

  await act(() => {
    onClick({ nativeEvent: {} });
    onClick({ nativeEvent: {} });
  });
  await advanceTime();

  expect(readReminders()).toHaveLength(1);
  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

it('requires a day', async () => {
  const { user } = await openEditor([lunchReminder], /^After lunch/);

  await user.press(screen.getByRole('checkbox', { name: 'Monday' }));

  expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('keeps a label that is too long and says so', async () => {
  await openEditor();

  await fireEvent.changeText(screen.getByLabelText('Label (optional)'), 'a'.repeat(41));

  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Label (optional)')).toHaveDisplayValue('a'.repeat(41));
});

it('stays open when the user declines to discard changes', async () => {
  const { pressButton, services } = await openEditor();
  services.confirmationResult = false;

  await pressButton('Weekends');
  await pressButton('Back');

  expect(services.confirmations).toMatchObject([{ title: 'Discard your changes?' }]);
  expect(screen.getByRole('button', { name: 'Weekends' })).toBeSelected();
});

it('deletes a reminder with its notifications', async () => {
  const { pressButton, scheduler } = await openEditor([lunchReminder], /^After lunch/);

  await pressButton('Delete reminder');

  expect(screen.getByText('No reminders yet')).toBeOnTheScreen();
  expect(scheduler.scheduledNotifications).toEqual([]);
});

it('replaces the add button with the limit after the fifth reminder', async () => {
  const { pressButton } = await openEditor(createMaximumReminders().slice(1));

  await pressButton('Save');

  expect(screen.getByText(/^You have all 5 reminders/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a reminder' })).toBeNull();
});

it('shows the limit for a link to a sixth reminder', async () => {
  await renderApp({ url: '/reminders/new', reminders: createMaximumReminders() });

  expect(screen.getByText('You have 5 reminders')).toBeOnTheScreen();
});

it('says that an unknown reminder is not there', async () => {
  await renderApp({ url: '/reminders/unknown' });

  expect(screen.getByText('This reminder is not here')).toBeOnTheScreen();
});
