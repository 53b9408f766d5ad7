import { DAY_MS, getPastDate } from './selectors';

/** Commands of the device, and those that change no stored data. */
export const environmentCommands = {
  completeCalls: (simulation, { callCount }) => simulation.settleCalls(callCount, 'success'),

  /** Leaves the oldest call pending while later calls complete. */
  delayCall: (simulation) => simulation.settleCalls(Infinity, 'success', 1),

  async failCall(simulation, { callCount, failure }) {
    await simulation.settleCalls(callCount - 1, 'success');
    await simulation.settleCalls(1, failure);
  },

  retryWrites({ state }) {
    void state.flushWrites();
  },

  loadMonth(simulation, { daysAgo }) {
    const date = getPastDate(simulation, daysAgo);
    void simulation.state.loadMonths({ startDate: date, endDate: date });
  },

  changeDate({ state, clock }, { dayOffset }) {
    clock.setTime(new Date(clock.getCurrentTime().getTime() + dayOffset * DAY_MS).toISOString());
    state.refreshDateOnResume();
  },

  relaunch: (simulation, { index }) =>
    simulation.launchStore(Object.fromEntries(simulation.gate.storage.items), index),
};
