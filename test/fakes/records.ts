import { defaultTargets } from '../../src/content/presets';
import { appendCategory, appendMissingBuiltIns, type CategoryFields } from '../../src/domain/categories';
import { getYearMonth } from '../../src/domain/dates';
import {
  BUILT_IN_CATEGORY_IDS,
  type Category,
  type Diary,
  type EntriesByMonth,
  type Entry,
  type Food,
  type LocalDate,
} from '../../src/domain/types';

/** The date of the fake clock, a Thursday. */
export const CURRENT_DATE = '2027-01-14';

/** A date long before every test entry. */
export const INSTALL_DATE = '2016-01-04';

let idCount = 0;

/** Returns a new id with the length of a uuid. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

function getCreationTime(date: LocalDate) {
  return { currentDate: date, createdAt: `${date}T08:00:00.000Z` };
}

/** Returns the built-ins as onboarding creates them on `startDate`, with `fieldsById` in effect from then. */
export function createBuiltInCategories(
  fieldsById: Record<string, Partial<CategoryFields>> = {},
  startDate = INSTALL_DATE,
): Category[] {
  return appendMissingBuiltIns([], defaultTargets, getCreationTime(startDate)).map((builtIn) => {
    const category = { ...builtIn, ...fieldsById[builtIn.id] };
    const { period, target, active } = category;
    return { ...category, targetHistory: [{ startDate, period, target: active ? target : 0 }] };
  });
}

/** Returns the built-ins with `fields` applied to every one of them. */
export function createUniformCategories(fields: Partial<CategoryFields>): Category[] {
  return createBuiltInCategories(Object.fromEntries(BUILT_IN_CATEGORY_IDS.map((id) => [id, fields])));
}

export const SEEDS_FIELDS: CategoryFields = {
  customName: 'Seeds',
  color: '#8A52C2',
  icon: 'sprout',
  period: 'daily',
  target: 1,
  defaultPortion: null,
  active: true,
};

/** Appends a custom category; by default "Seeds", id `seeds`, with a daily target of 1. */
export function appendCustomCategory(
  categories: readonly Category[],
  { id = 'seeds', ...fields }: Partial<CategoryFields & { id: string }> = {},
  startDate = INSTALL_DATE,
): readonly Category[] {
  return appendCategory(categories, id, { ...SEEDS_FIELDS, ...fields }, getCreationTime(startDate));
}

export function createEntry(fields: Partial<Entry> = {}): Entry {
  const date = fields.date ?? CURRENT_DATE;
  return {
    id: createSequentialId(),
    categoryId: 'vegetables',
    foodId: null,
    date,
    servings: 1,
    meal: null,
    createdAt: `${date}T12:00:00.000Z`,
    ...fields,
  };
}

export function createCustomFood(fields: Partial<Food> & Pick<Food, 'name'>): Food {
  return {
    id: createSequentialId(),
    categoryId: 'vegetables',
    nameKey: null,
    servingNote: null,
    builtIn: false,
    archived: false,
    createdAt: getCreationTime(INSTALL_DATE).createdAt,
    ...fields,
  };
}

export function groupEntriesByMonth(entries: readonly Entry[]): EntriesByMonth {
  const entriesByMonth: Record<string, Record<string, Entry[]>> = {};
  for (const entry of entries) {
    ((entriesByMonth[getYearMonth(entry.date)] ??= {})[entry.date] ??= []).push(entry);
  }
  return entriesByMonth;
}

export function createDiary({
  categories = createBuiltInCategories(),
  entries = [],
  currentDate = CURRENT_DATE,
}: {
  categories?: readonly Category[];
  entries?: readonly Entry[];
  currentDate?: LocalDate;
} = {}): Diary {
  return { categories, entriesByMonth: groupEntriesByMonth(entries), currentDate };
}
