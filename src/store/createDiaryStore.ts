import { createStore } from 'zustand/vanilla';

import { createCategoriesSlice } from './categoriesSlice';
import { createDateSlice } from './dateSlice';
import { createEntriesSlice } from './entriesSlice';
import { createFoodsSlice } from './foodsSlice';
import { createEmptyState } from './initialState';
import { createPersistence } from './persistence';
import { createRemindersSlice } from './remindersSlice';
import { createSettingsSlice } from './settingsSlice';
import { createStorageSlice } from './storageSlice';
import type { DiaryState, DiaryStore, SliceContext, StoreServices } from './types';
import { createUndoSlice } from './undoSlice';

export function createDiaryStore(services: StoreServices): DiaryStore {
  return createStore<DiaryState>()((setState, getState, store) => {
    const context: SliceContext = {
      ...services,
      ...createPersistence(services.storage, store),
      getState,
      setState,
    };
    return {
      ...createEmptyState(),
      launchStatus: 'loading',
      currentDate: services.clock.getCurrentDate(),
      timeZone: services.clock.getTimeZone(),
      isPermissionMissing: false,
      exactAlarmStatus: 'unavailable',
      ...createStorageSlice(context),
      ...createDateSlice(context),
      ...createSettingsSlice(context),
      ...createCategoriesSlice(context),
      ...createFoodsSlice(context),
      ...createEntriesSlice(context),
      ...createRemindersSlice(context),
      ...createUndoSlice(context),
    };
  });
}
