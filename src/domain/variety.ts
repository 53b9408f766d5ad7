import { addCalendarDays, DAYS_PER_WEEK, getWeekRange } from './dates';
import { listCountedEntries } from './entries';
import type { DateRange, Diary, Entry, LocalDate } from './types';

export interface Variety {
  /** One key per distinct food. A food that changed category counts in that of its latest entry. */
  categoryIdsByFoodId: ReadonlyMap<string, string>;
  /** Oldest date first. */
  entriesWithoutFood: Entry[];
}

export interface WeekVariety extends Variety {
  /** Distinct foods minus those of the same weekdays a week earlier; null when those days have no entries. */
  foodCountChange: number | null;
}

export function getVariety(diary: Diary, range: DateRange): Variety {
  const categoryIdsByFoodId = new Map<string, string>();
  const entriesWithoutFood: Entry[] = [];
  for (const entry of listCountedEntries(diary, range)) {
    if (entry.foodId === null) {
      entriesWithoutFood.push(entry);
    } else {
      categoryIdsByFoodId.set(entry.foodId, entry.categoryId);
    }
  }
  return { categoryIdsByFoodId, entriesWithoutFood };
}

/** Reads the week that contains `date` and the week before it. */
export function getWeekVariety(diary: Diary, date: LocalDate): WeekVariety {
  const { startDate, endDate } = getWeekRange(date);
  const lastElapsedDate = endDate < diary.currentDate ? endDate : diary.currentDate;
  const variety = getVariety(diary, { startDate, endDate });
  const previous = getVariety(diary, {
    startDate: addCalendarDays(startDate, -DAYS_PER_WEEK),
    endDate: addCalendarDays(lastElapsedDate, -DAYS_PER_WEEK),
  });
  const hasPreviousEntries = previous.categoryIdsByFoodId.size > 0 || previous.entriesWithoutFood.length > 0;
  return {
    ...variety,
    foodCountChange: hasPreviousEntries
      ? variety.categoryIdsByFoodId.size - previous.categoryIdsByFoodId.size
      : null,
  };
}
