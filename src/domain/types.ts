/** A calendar day in the user's time zone, formatted as `YYYY-MM-DD`. */
export type LocalDate = string;

/** A calendar month, formatted as `YYYY-MM`. */
export type YearMonth = string;

/** An inclusive range of calendar days. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type Language = 'en' | 'es';

export const PERIODS = ['daily', 'weekly'] as const;
export type Period = (typeof PERIODS)[number];

export const MEALS = ['breakfast', 'lunch', 'dinner', 'snack'] as const;
export type Meal = (typeof MEALS)[number];

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const PERMISSION_STATUSES = ['unknown', 'granted', 'denied'] as const;
export type PermissionStatus = (typeof PERMISSION_STATUSES)[number];

export const BUILT_IN_CATEGORY_IDS = [
  'vegetables',
  'fruits',
  'proteins',
  'carbohydrates',
  'legumes',
  'healthy-fats',
  'nuts-seeds',
  'dairy',
  'water',
] as const;
export type BuiltInCategoryId = (typeof BUILT_IN_CATEGORY_IDS)[number];

/** Servings per period. A `target` of 0 means no goal. */
export interface TargetSetting {
  period: Period;
  target: number;
}

export interface TargetVersion extends TargetSetting {
  startDate: LocalDate;
}

/** `period` and `target` hold the user's setting; `targetHistory` holds what was in effect. */
export interface Category extends TargetSetting {
  id: string;
  nameKey: BuiltInCategoryId | null;
  /** Overrides the translation of `nameKey` when not null. */
  customName: string | null;
  /** Light-theme hex value of a swatch. */
  color: string;
  icon: string;
  /** Oldest version first. */
  targetHistory: [TargetVersion, ...TargetVersion[]];
  defaultPortionKey: BuiltInCategoryId | null;
  /** Overrides the translation of `defaultPortionKey` when not null. */
  defaultPortion: string | null;
  builtIn: boolean;
  active: boolean;
  archived: boolean;
  sortOrder: number;
  createdAt: string;
}

export interface Food {
  id: string;
  categoryId: string;
  /** Catalog key of the translated name; null when `name` holds text that the user typed. */
  nameKey: string | null;
  /** Empty while `nameKey` is set. */
  name: string;
  servingNote: string | null;
  builtIn: boolean;
  archived: boolean;
  createdAt: string;
}

/** The fields of a food that the user can change. */
export type FoodChanges = Partial<Pick<Food, 'categoryId' | 'nameKey' | 'name' | 'servingNote' | 'archived'>>;

/** The stored part of the food list; the bundled catalog supplies the rest. */
export interface UserFoods {
  customFoods: readonly Food[];
  builtInOverrides: Readonly<Record<string, FoodChanges>>;
}

export type FoodsById = ReadonlyMap<string, Food>;

export interface Entry {
  id: string;
  categoryId: string;
  foodId: string | null;
  date: LocalDate;
  servings: number;
  meal: Meal | null;
  createdAt: string;
}

/** Entries in insertion order, keyed by date. A date without entries has no key. */
export type EntriesByDate = Readonly<Record<LocalDate, readonly Entry[]>>;

/** The loaded months. */
export type EntriesByMonth = Readonly<Record<YearMonth, EntriesByDate>>;

/** The input of every progress and variety calculation. */
export interface Diary {
  /** Ordered by `sortOrder`. */
  categories: readonly Category[];
  entriesByMonth: EntriesByMonth;
  currentDate: LocalDate;
}

export interface Reminder {
  id: string;
  /** 24-hour `HH:mm`. */
  time: string;
  /** 1 is Monday and 7 is Sunday. */
  weekdays: number[];
  label: string;
  enabled: boolean;
  notificationIds: string[];
}

export interface Settings {
  onboardingDone: boolean;
  disclaimerAccepted: boolean;
  theme: ThemePreference;
  lastTipIndex: number;
  notificationPermission: PermissionStatus;
  longPressHintShown: boolean;
}
