import type { StoreApi } from 'zustand/vanilla';

import type { Services } from '../services/types';
import type { CategoriesSlice } from './categoriesSlice';
import type { DateSlice } from './dateSlice';
import type { EntriesSlice } from './entriesSlice';
import type { FoodsSlice } from './foodsSlice';
import type { Persistence } from './persistence';
import type { RemindersSlice } from './remindersSlice';
import type { SettingsSlice } from './settingsSlice';
import type { StorageSlice } from './storageSlice';
import type { UndoSlice } from './undoSlice';

export type DiaryState = CategoriesSlice &
  DateSlice &
  EntriesSlice &
  FoodsSlice &
  RemindersSlice &
  SettingsSlice &
  StorageSlice &
  UndoSlice;

/** The function members of `Slice`. */
export type ActionsOf<Slice> = {
  [Key in keyof Slice as Slice[Key] extends (...args: never[]) => unknown ? Key : never]: Slice[Key];
};

export type DiaryActions = ActionsOf<DiaryState>;

export type DiaryStore = StoreApi<DiaryState>;

export type StoreServices = Pick<Services, 'storage' | 'clock' | 'reminderScheduler' | 'createId'>;

export interface SliceContext extends StoreServices, Persistence {
  getState: DiaryStore['getState'];
  /** Changes state that is not stored; `commitChanges` changes the rest. */
  setState: DiaryStore['setState'];
}
