import { CATEGORY_ICON_NAMES, SWATCHES } from '../src/design-system';
import { type Category } from '../src/domain/types';
import type { Services } from '../src/services/types';
import { createDailyEntries } from '../test/fakes/exampleWeek';
import { createFakeClock } from '../test/fakes/fakeClock';
import { createFakeReminderScheduler } from '../test/fakes/fakeReminderScheduler';
import { createFakeStorage, type CallPattern } from '../test/fakes/fakeStorage';
import {
  appendCustomCategory,
  createBuiltInCategories,
  createEntry,
  createUniformCategories,
  CURRENT_DATE,
} from '../test/fakes/records';
import { createReminder } from '../test/fakes/reminderRecords';
import { serializeDiary, type DiaryContents } from '../test/fakes/storedDiary';
import { AdPlaceholder, CrashingAd, FailedAd } from './adBanners';
import { createSampleEntries } from './sampleDiary';

const CURRENT_MONTH_KEY = 'gajo/entries/2027-01';
const OLDEST_MONTH_KEY = 'gajo/entries/2026-09';
const SLOW_READ_DELAY_MS = 10_000;
const CUSTOM_CATEGORY_COUNT = 16;

const SAMPLE_REMINDERS = [
  createReminder({ time: '08:30', weekdays: [6, 7], label: 'Weekend breakfast', enabled: false }),
  createReminder({ time: '13:30', weekdays: [1, 2, 3, 4, 5], label: 'After lunch' }),
  createReminder({ id: 'evening' }),
];

const MAXIMUM_REMINDERS = [
  ...SAMPLE_REMINDERS,
  createReminder({ time: '21:15', weekdays: [1, 3], label: 'Soak the beans and chickpeas for Tuesday' }),
  createReminder({ time: '22:00', weekdays: [7], label: 'Look back at the week' }),
];

function createStorage(contents: DiaryContents = { entries: createSampleEntries() }) {
  return createFakeStorage(serializeDiary(contents));
}

function createFailingStorage(pattern: CallPattern) {
  const storage = createStorage();
  storage.failCalls(pattern);
  return storage;
}

function createLargeCategoryList(): DiaryContents {
  let categories: readonly Category[] = createUniformCategories({ active: true });
  const entries = createSampleEntries();
  for (let index = 0; index < CUSTOM_CATEGORY_COUNT; index++) {
    const id = `custom-${index}`;
    categories = appendCustomCategory(categories, {
      id,
      customName: index === 0 ? 'Fermented and pickled foods 30' : `Category ${index + 1}`,
      color: SWATCHES[(index + 9) % SWATCHES.length]?.hex,
      icon: CATEGORY_ICON_NAMES[(index + 9) % CATEGORY_ICON_NAMES.length],
      period: index % 2 === 0 ? 'weekly' : 'daily',
      target: index % 2 === 0 ? 12.5 : 1,
    });
    entries.push(...createDailyEntries(id, [1, index % 2, 0.5, index % 3]));
  }
  return { categories, entries };
}

/** Every scenario runs on in-memory storage, a fixed clock and the fake scheduler, so none touches real data. */
const SCENARIOS: Record<string, () => Partial<Services> & Pick<Services, 'storage'>> = {
  'fresh-install': () => ({ storage: createFakeStorage() }),
  empty: () => ({
    storage: createStorage({
      categories: createBuiltInCategories({}, CURRENT_DATE),
      settings: { longPressHintShown: false },
    }),
  }),
  'one-entry': () => ({ storage: createStorage({ entries: [createEntry()] }) }),
  sample: () => ({ storage: createStorage() }),
  'one-category': () => ({
    storage: createStorage({
      categories: [
        ...createBuiltInCategories().slice(0, 1),
        ...createUniformCategories({ active: false }).slice(1),
      ],
      entries: createSampleEntries().filter((entry) => entry.categoryId === 'vegetables'),
    }),
  }),
  'many-categories': () => ({ storage: createStorage(createLargeCategoryList()) }),
  'all-hidden': () => ({
    storage: createStorage({ categories: createUniformCategories({ active: false }) }),
  }),
  'no-targets': () => ({
    storage: createStorage({
      categories: createUniformCategories({ target: 0 }),
      entries: createSampleEntries(),
    }),
  }),
  ad: () => ({ storage: createStorage(), AdBanner: AdPlaceholder }),
  'failed-ad': () => ({ storage: createStorage(), AdBanner: FailedAd }),
  'failing-writes': () => ({ storage: createFailingStorage({ method: 'setItem' }) }),
  'failing-erase': () => ({ storage: createFailingStorage({ method: 'multiRemove' }) }),
  'unreadable-month': () => ({
    storage: createFailingStorage({ method: 'getItem', key: CURRENT_MONTH_KEY }),
  }),
  'unreadable-diary': () => ({ storage: createFailingStorage({ method: 'getAllKeys' }) }),
  reminders: () => ({
    storage: createStorage({ reminders: SAMPLE_REMINDERS }),
    reminderScheduler: createFakeReminderScheduler({
      permissionStatus: 'granted',
      exactAlarmStatus: 'denied',
    }),
  }),
  'reminder-limit': () => ({ storage: createStorage({ reminders: MAXIMUM_REMINDERS }) }),
  'permission-denied': () => ({
    storage: createStorage({ reminders: SAMPLE_REMINDERS }),
    reminderScheduler: createFakeReminderScheduler({ permissionStatus: 'denied' }),
  }),
  'fresh-install-denied': () => ({
    storage: createFakeStorage(),
    reminderScheduler: createFakeReminderScheduler({ promptResult: 'denied' }),
  }),
  'failing-scheduler': () => ({
    storage: createStorage({ reminders: SAMPLE_REMINDERS }),
    reminderScheduler: createFakeReminderScheduler({
      permissionStatus: 'granted',
      failingMethods: ['schedule'],
    }),
  }),
  'slow-storage': () => {
    const storage = createStorage();
    storage.delayCalls({ method: 'getItem', key: OLDEST_MONTH_KEY }, SLOW_READ_DELAY_MS);
    return { storage };
  },
  crash: () => ({ storage: createStorage(), AdBanner: CrashingAd }),
  'corrupt-data': () => {
    const storage = createStorage();
    storage.items.set(CURRENT_MONTH_KEY, '{"version":1,"data":{"2027-01');
    return { storage };
  },
};

export function createScenarioServices(scenarioName: string): Partial<Services> {
  const createServices = SCENARIOS[scenarioName];
  if (!createServices) {
    throw new Error(`scenario ${scenarioName} is not one of: ${Object.keys(SCENARIOS).join(', ')}`);
  }
  return {
    clock: createFakeClock(),
    reminderScheduler: createFakeReminderScheduler({ permissionStatus: 'granted' }),
    AdBanner: null,
    ...createServices(),
  };
}
