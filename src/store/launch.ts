import { catalogFoods } from '../content/foodCatalog';
import { defaultTargets } from '../content/presets';
import { appendMissingBuiltIns } from '../domain/categories';
import { getWeekRange, getYearMonth, RECENT_WEEK_COUNT } from '../domain/dates';
import { mergeFoods } from '../domain/foods';
import { DEFAULT_SETTINGS } from '../domain/settings';
import { readDocument } from '../storage/documents';
import { parseMonthKey, STORAGE_KEYS } from '../storage/keys';
import {
  parseCategories,
  parseOnboardedCategories,
  parseReminders,
  parseSettings,
  parseUserFoods,
  type DataParser,
} from '../storage/parsers';
import { NO_USER_FOODS } from './initialState';
import { readMonths } from './monthLoading';
import type { SliceContext } from './types';

/** Reads the four collections and the recent months. Rejects, with the state unchanged, when a collection fails. */
export async function readLaunchDocuments(
  context: SliceContext,
  storedKeys: readonly string[],
): Promise<void> {
  const { clock, getState, setState, writeQueue } = context;
  const recoveredKeys: string[] = [];

  async function readCollection<Data>(
    key: string,
    parseData: DataParser<Data>,
    emptyData: Data,
  ): Promise<Data> {
    if (!storedKeys.includes(key)) {
      return emptyData;
    }
    const { data, isRecovered } = await readDocument(context, key, parseData);
    if (isRecovered) {
      recoveredKeys.push(key);
    }
    return data;
  }

  const settings = await readCollection(STORAGE_KEYS.settings, parseSettings, DEFAULT_SETTINGS);
  const [storedCategories, userFoods, reminders] = await Promise.all([
    readCollection(
      STORAGE_KEYS.categories,
      settings.onboardingDone ? parseOnboardedCategories : parseCategories,
      [],
    ),
    readCollection(STORAGE_KEYS.userFoods, parseUserFoods, NO_USER_FOODS),
    readCollection(STORAGE_KEYS.reminders, parseReminders, []),
  ]);

  const currentDate = getState().refreshCurrentDate();
  const createdAt = clock.getCurrentTime().toISOString();
  const categories = settings.onboardingDone
    ? appendMissingBuiltIns(storedCategories, defaultTargets, { currentDate, createdAt })
    : storedCategories;
  const storedMonths = storedKeys.flatMap((key) => parseMonthKey(key) ?? []);

  setState({
    settings,
    categories,
    userFoods,
    foodsById: mergeFoods(catalogFoods, userFoods),
    reminders,
    recoveredKeys,
    unloadedMonths: Object.fromEntries(storedMonths.map((month) => [month, 'loading' as const])),
  });
  writeQueue.enqueueKeys(
    categories === storedCategories ? recoveredKeys : [...recoveredKeys, STORAGE_KEYS.categories],
  );

  const firstRecentMonth = getYearMonth(getWeekRange(currentDate, RECENT_WEEK_COUNT).startDate);
  await readMonths(
    context,
    storedMonths.filter((month) => month >= firstRecentMonth),
  );
}
