import { createFakeReminderScheduler } from '../../test/fakes/fakeReminderScheduler';
import { createFakeStorage } from '../../test/fakes/fakeStorage';
import { createMaximumReminders, createReminder } from '../../test/fakes/reminderRecords';
import { readStoredData, serializeDiary } from '../../test/fakes/storedDiary';
import { launchStore } from '../../test/launchStore';

const reminder = createReminder({ id: 'lunch', time: '13:00', weekdays: [1, 2] });

async function launchAndSync({ reminders = [reminder], ...schedulerSettings } = {}) {
  const scheduler = createFakeReminderScheduler({ permissionStatus: 'granted', ...schedulerSettings });
  const launched = await launchStore({ reminders, reminderScheduler: scheduler });
  await launched.actions.syncReminders('en');
  return { ...launched, scheduler };
}

describe('syncReminders', () => {
  it('leaves 35 notifications after three launches and overlapping rebuilds', async () => {
    const { storage, scheduler } = await launchAndSync({ reminders: createMaximumReminders() });
    await (await launchStore({ storage, reminderScheduler: scheduler })).actions.syncReminders('en');
    const { actions } = await launchStore({ storage, reminderScheduler: scheduler });
    let secondRebuild;
    scheduler.interceptCall = (method) => {
      if (method === 'schedule') {
        secondRebuild ??= actions.syncReminders('es');
      }
    };

    await actions.syncReminders('en');
    await secondRebuild;

    expect(scheduler.calls.filter((method) => method === 'cancelAll')).toHaveLength(4);
    expect(scheduler.scheduledNotifications).toHaveLength(35);
  });

  it('cancels nothing while the diary cannot be read', async () => {
    const storage = createFakeStorage(serializeDiary({ reminders: [reminder] }));
    storage.failCalls({ method: 'getItem' });
    const { actions, reminderScheduler } = await launchStore({ storage });

    await actions.syncReminders('en');

    expect(reminderScheduler.calls).toEqual([]);
  });

  it('neither prompts nor stores a refusal when the check reports denied', async () => {
    const { scheduler, getState } = await launchAndSync({ permissionStatus: 'denied' });

    expect(scheduler.calls).not.toContain('requestPermission');
    expect(getState().settings.notificationPermission).toBe('unknown');
  });

  it('writes nothing when the notification ids are unchanged', async () => {
    const reminders = [{ ...reminder, notificationIds: ['lunch:1', 'lunch:2'] }];
    const { storage, actions } = await launchAndSync({ reminders });
    await actions.flushWrites();

    expect(storage.calls.filter(({ method }) => method === 'setItem')).toEqual([]);
  });
});

describe('saveReminder', () => {
  it('replaces the notifications of the changed reminder only', async () => {
    const otherReminder = createReminder({ id: 'evening', weekdays: [7] });
    const { actions, scheduler } = await launchAndSync({ reminders: [reminder, otherReminder] });
    const untouchedNotification = scheduler.scheduledNotifications.at(-1);

    await actions.saveReminder('lunch', { ...reminder, time: '14:00', weekdays: [3] });

    expect(scheduler.scheduledNotifications).toMatchObject([
      { id: 'evening:7' },
      { id: 'lunch:3', time: '14:00' },
    ]);
    expect(scheduler.scheduledNotifications[0]).toBe(untouchedNotification);
  });

  it('follows the last of several quick toggles', async () => {
    const { actions, scheduler, getState } = await launchAndSync();

    await Promise.all(
      [false, true, true, false].map((enabled) => actions.saveReminder('lunch', { ...reminder, enabled })),
    );

    expect(getState().reminders).toMatchObject([{ enabled: false, notificationIds: [] }]);
    expect(scheduler.scheduledNotifications).toEqual([]);
  });

  it('requests no permission for a disabled reminder', async () => {
    const { actions, scheduler } = await launchAndSync({ reminders: [], permissionStatus: 'unknown' });

    await actions.saveReminder('lunch', { ...reminder, enabled: false });

    expect(scheduler.calls).not.toContain('requestPermission');
  });

  it('disables the reminder when the permission request throws', async () => {
    const { actions, getState } = await launchAndSync({
      reminders: [],
      failingMethods: ['requestPermission'],
    });

    await actions.saveReminder('lunch', reminder);

    expect(getState()).toMatchObject({ reminders: [{ enabled: false }], reminderFailure: 'scheduling' });
  });
});

describe('eraseDataAndNotifications', () => {
  it('leaves nothing of a rebuild and of saves that overlap it', async () => {
    const { actions, scheduler, storage, getState } = await launchAndSync();

    await Promise.all([
      actions.syncReminders('es'),
      actions.saveReminder('earlier', reminder),
      actions.eraseDataAndNotifications(),
      actions.saveReminder('later', reminder),
      actions.syncReminders('en'),
    ]);
    await actions.flushWrites();

    expect(getState().reminders).toEqual([]);
    expect(scheduler.scheduledNotifications).toEqual([]);
    expect([...storage.items.keys()]).toEqual([]);
  });

  it('schedules the reminders again when storage fails', async () => {
    const { actions, scheduler, storage } = await launchAndSync();
    storage.failCalls({ method: 'multiRemove' });

    await expect(actions.eraseDataAndNotifications()).rejects.toThrow();

    expect(scheduler.scheduledNotifications).toMatchObject([{ id: 'lunch:1' }, { id: 'lunch:2' }]);
  });

  it('keeps the data when the notifications cannot be cancelled', async () => {
    const { actions, scheduler, storage } = await launchAndSync();
    scheduler.failingMethods = ['cancelAll'];

    await expect(actions.eraseDataAndNotifications()).rejects.toThrow();

    expect(readStoredData(storage, 'gajo/reminders')).toMatchObject([{ id: 'lunch' }]);
  });
});
