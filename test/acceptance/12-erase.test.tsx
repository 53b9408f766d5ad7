import { screen } from '@testing-library/react-native';

import { createFakeReminderScheduler } from '../fakes/fakeReminderScheduler';
import { appendCustomCategory, createBuiltInCategories, createEntry } from '../fakes/records';
import { createReminder } from '../fakes/reminderRecords';
import { advanceTime, renderApp } from '../renderApp';
import { getTab } from '../screenActions';

const WRITE_DELAY_MS = 30_000;

async function renderDiary() {
  const reminderScheduler = createFakeReminderScheduler({ permissionStatus: 'granted' });
  const app = await renderApp({
    categories: appendCustomCategory(createBuiltInCategories()),
    entries: [createEntry(), createEntry({ categoryId: 'seeds' }), createEntry({ date: '2024-03-01' })],
    reminders: [createReminder()],
    services: { reminderScheduler },
  });
  return { ...app, reminderScheduler };
}

async function eraseAllData(user) {
  await user.press(getTab('Settings'));
  await user.press(screen.getByRole('button', { name: 'Erase all data' }));
  await user.type(screen.getByLabelText('Type ERASE to confirm'), 'erase');
  await user.press(screen.getByRole('button', { name: 'Erase everything' }));
  await advanceTime();
}

it('returns to onboarding, and then shows only the built-ins at 0', async () => {
  const { user } = await renderDiary();

  await eraseAllData(user);
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('button', { name: 'Next' }));
  await user.press(screen.getByRole('checkbox', { name: 'I understand' }));
  await user.press(screen.getByRole('button', { name: 'Continue' }));
  await advanceTime();

  expect(screen.getByRole('button', { name: 'Vegetables, 0 of 3' })).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^[^,]+, 0 of \d+( this week)?$/ })).toHaveLength(8);
  expect(screen.queryByText('Seeds')).toBeNull();
});

it('leaves no key, schedule or delivered notification when a write was pending', async () => {
  const { user, storage, reminderScheduler, relaunchApp } = await renderDiary();
  reminderScheduler.deliveredNotifications = reminderScheduler.scheduledNotifications.slice(0, 1);
  storage.delayCalls({ method: 'setItem' }, WRITE_DELAY_MS);
  await user.press(screen.getByRole('button', { name: 'Add one serving of Fruits' }));

  await eraseAllData(user);
  expect(screen.getByRole('button', { name: 'Erase everything' })).toBeBusy();
  await advanceTime(WRITE_DELAY_MS * 2);
  await relaunchApp();

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  expect([...storage.items.keys()]).toEqual([]);
  expect(reminderScheduler).toMatchObject({ scheduledNotifications: [], deliveredNotifications: [] });
});
