import * as z from 'zod/mini';

import { isValidServings } from '../domain/entries';
import { isValidTarget } from '../domain/targets';
import {
  BUILT_IN_CATEGORY_IDS,
  MEALS,
  PERIODS,
  PERMISSION_STATUSES,
  THEME_PREFERENCES,
  type Category,
  type Entry,
  type Food,
  type FoodChanges,
  type Reminder,
} from '../domain/types';

const idSchema = z.string().check(z.minLength(1));
const optionalTextSchema = z.nullable(z.string());
const builtInKeySchema = z.nullable(z.enum(BUILT_IN_CATEGORY_IDS));
const targetShape = { period: z.enum(PERIODS), target: z.number().check(z.refine(isValidTarget)) };
const targetVersionSchema = z.object({ startDate: z.iso.date(), ...targetShape });

export const categorySchema: z.ZodMiniType<Category> = z
  .object({
    id: idSchema,
    nameKey: builtInKeySchema,
    customName: optionalTextSchema,
    color: z.string(),
    icon: z.string(),
    ...targetShape,
    targetHistory: z.tuple([targetVersionSchema], targetVersionSchema),
    defaultPortionKey: builtInKeySchema,
    defaultPortion: optionalTextSchema,
    builtIn: z.boolean(),
    active: z.boolean(),
    archived: z.boolean(),
    sortOrder: z.int(),
    createdAt: z.iso.datetime(),
  })
  .check(
    z.refine(({ customName, nameKey }) => Boolean(customName ?? nameKey)),
    z.refine(({ id, nameKey, builtIn }) => nameKey === (builtIn ? id : null)),
  );

const editableFoodShape = {
  categoryId: idSchema,
  nameKey: optionalTextSchema,
  name: z.string(),
  servingNote: optionalTextSchema,
  archived: z.boolean(),
};

export const foodSchema: z.ZodMiniType<Food> = z.object({
  id: idSchema,
  ...editableFoodShape,
  builtIn: z.boolean(),
  createdAt: z.iso.datetime(),
});

// Every field is optional, so only a strict object detects a damaged field name.
export const foodChangesSchema: z.ZodMiniType<FoodChanges> = z.partial(z.strictObject(editableFoodShape));

export const entrySchema: z.ZodMiniType<Entry> = z.object({
  id: idSchema,
  categoryId: idSchema,
  foodId: z.nullable(idSchema),
  date: z.iso.date(),
  servings: z.number().check(z.refine(isValidServings)),
  meal: z.nullable(z.enum(MEALS)),
  createdAt: z.iso.datetime(),
});

export const reminderSchema: z.ZodMiniType<Reminder> = z.object({
  id: idSchema,
  time: z.iso.time({ precision: z.TimePrecision.Minute }),
  weekdays: z.array(z.int().check(z.gte(1), z.lte(7))).check(z.minLength(1)),
  label: z.string(),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});

export const settingsShape = {
  onboardingDone: z.boolean(),
  disclaimerAccepted: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  lastTipIndex: z.int().check(z.gte(-1)),
  notificationPermission: z.enum(PERMISSION_STATUSES),
  longPressHintShown: z.boolean(),
};

export const objectSchema = z.record(z.string(), z.unknown());
