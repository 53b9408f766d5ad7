import { assertDateNotInFuture, assertLocalDate } from '../domain/dates';
import type { LocalDate } from '../domain/types';
import type { ActionsOf, SliceContext } from './types';

export interface DateSlice {
  currentDate: LocalDate;
  /** The zone in which `currentDate` was read. */
  timeZone: string;
  /** The past day that Today shows and the date on which it was selected; null while Today follows the clock. */
  dateSelection: { date: LocalDate; selectedOnDate: LocalDate } | null;
  /** Reads the clock and returns the new `currentDate`. */
  refreshCurrentDate(): LocalDate;
  /** Reads the clock after a return to the foreground, and drops a selection made on an earlier date. */
  refreshDateOnResume(): void;
  selectDate(date: LocalDate): void;
  selectCurrentDate(): void;
}

export function getSelectedDate({
  dateSelection,
  currentDate,
}: Pick<DateSlice, 'dateSelection' | 'currentDate'>) {
  return dateSelection && dateSelection.date < currentDate ? dateSelection.date : currentDate;
}

export function createDateSlice({ clock, getState, setState }: SliceContext): ActionsOf<DateSlice> {
  function refreshCurrentDate(): LocalDate {
    const currentDate = clock.getCurrentDate();
    const timeZone = clock.getTimeZone();
    if (currentDate !== getState().currentDate || timeZone !== getState().timeZone) {
      setState({ currentDate, timeZone });
    }
    return currentDate;
  }

  return {
    refreshCurrentDate,

    refreshDateOnResume() {
      const currentDate = refreshCurrentDate();
      const { dateSelection } = getState();
      if (dateSelection && currentDate > dateSelection.selectedOnDate) {
        setState({ dateSelection: null });
      }
    },

    selectDate(date) {
      const { currentDate } = getState();
      assertLocalDate(date);
      assertDateNotInFuture(date, currentDate);
      setState({ dateSelection: date === currentDate ? null : { date, selectedOnDate: currentDate } });
    },

    selectCurrentDate() {
      refreshCurrentDate();
      setState({ dateSelection: null });
    },
  };
}
