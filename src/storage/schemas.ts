import { z } from 'zod/v3';

import { isValidServings } from '../domain/entries';
import { isValidTime } from '../domain/reminders';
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

const idSchema = z.string().min(1);
// `datetime()` compiles its pattern again for every value.
const timestampSchema = z.string().regex(z.datetimeRegex({}));
const optionalTextSchema = z.nullable(z.string());
const builtInKeySchema = z.nullable(z.enum(BUILT_IN_CATEGORY_IDS));
const targetShape = { period: z.enum(PERIODS), target: z.number().refine(isValidTarget) };
const targetVersionSchema = z.object({ startDate: z.string().date(), ...targetShape });

export const categorySchema: z.ZodType<Category> = z
  .object({
    id: idSchema,
    nameKey: builtInKeySchema,
    customName: optionalTextSchema,
    color: z.string(),
    icon: z.string(),
    ...targetShape,
    targetHistory: z.array(targetVersionSchema).nonempty(),
    defaultPortionKey: builtInKeySchema,
    defaultPortion: optionalTextSchema,
    builtIn: z.boolean(),
    active: z.boolean(),
    archived: z.boolean(),
    sortOrder: z.number().int(),
    createdAt: timestampSchema,
  })
  .refine(({ customName, nameKey }) => Boolean(customName ?? nameKey))
  .refine(({ id, nameKey, builtIn }) => nameKey === (builtIn ? id : null));

const editableFoodShape = {
  categoryId: idSchema,
  nameKey: optionalTextSchema,
  name: z.string(),
  servingNote: optionalTextSchema,
  archived: z.boolean(),
};

export const foodSchema: z.ZodType<Food> = z.object({
  id: idSchema,
  ...editableFoodShape,
  builtIn: z.boolean(),
  createdAt: timestampSchema,
});

// Every field is optional, so only a strict object detects a damaged field name.
export const foodChangesSchema: z.ZodType<FoodChanges> = z.strictObject(editableFoodShape).partial();

export const entrySchema: z.ZodType<Entry> = z.object({
  id: idSchema,
  categoryId: idSchema,
  foodId: z.nullable(idSchema),
  date: z.string().date(),
  servings: z.number().refine(isValidServings),
  meal: z.nullable(z.enum(MEALS)),
  createdAt: timestampSchema,
});

export const reminderSchema: z.ZodType<Reminder> = z.object({
  id: idSchema,
  time: z.string().refine(isValidTime),
  weekdays: z.array(z.number().int().min(1).max(7)).min(1),
  label: z.string(),
  enabled: z.boolean(),
  notificationIds: z.array(z.string()),
});

export const settingsShape = {
  onboardingDone: z.boolean(),
  disclaimerAccepted: z.boolean(),
  theme: z.enum(THEME_PREFERENCES),
  lastTipIndex: z.number().int().min(-1),
  notificationPermission: z.enum(PERMISSION_STATUSES),
  longPressHintShown: z.boolean(),
};

export const objectSchema = z.record(z.string(), z.unknown());
