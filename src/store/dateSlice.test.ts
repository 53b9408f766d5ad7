import { launchStore } from '../../test/launchStore';
import { getSelectedDate } from './dateSlice';

async function launchWithPastDaySelected() {
  const launched = await launchStore();
  launched.actions.selectDate('2027-01-12');
  return launched;
}

it('keeps a past day selected at midnight', async () => {
  const { actions, getState, clock } = await launchWithPastDaySelected();
  clock.setTime('2027-01-15T00:00:00Z');

  actions.refreshCurrentDate();

  expect(getSelectedDate(getState())).toBe('2027-01-12');
});

it('keeps a past day selected after a resume on the same date', async () => {
  const { actions, getState } = await launchWithPastDaySelected();

  actions.refreshDateOnResume();

  expect(getSelectedDate(getState())).toBe('2027-01-12');
});

it('returns to the current date after a resume on a later date', async () => {
  const { actions, getState, clock } = await launchWithPastDaySelected();
  clock.setTime('2027-01-15T08:00:00Z');

  actions.refreshDateOnResume();

  expect(getSelectedDate(getState())).toBe('2027-01-15');
});

it('follows a change of time zone', async () => {
  const { actions, clock } = await launchStore();
  clock.setTimeZone('Asia/Tokyo');

  expect(actions.refreshCurrentDate()).toBe('2027-01-15');
});

it('rejects the selection of a future date', async () => {
  const { actions } = await launchStore();

  expect(() => actions.selectDate('2027-01-15')).toThrow(RangeError);
});
