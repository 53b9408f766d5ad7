import { DAYS_PER_WEEK } from './dates';
import { isValidTarget, TARGET_RANGE } from './targets';
import type { TargetSetting } from './types';

export type TargetError = 'notANumber' | 'outOfRange' | 'invalidStep';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses an unsigned number with a decimal point or a decimal comma; returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  return DECIMAL_PATTERN.test(trimmedText) ? Number(trimmedText.replace(',', '.')) : null;
}

export function validateTarget(target: number | null): TargetError | null {
  if (target === null) {
    return 'notANumber';
  }
  if (target > TARGET_RANGE.max) {
    return 'outOfRange';
  }
  return isValidTarget(target) ? null : 'invalidStep';
}

/** Returns the valid target nearest to `text`, or the minimum when `text` is not a number. */
export function getNearestTarget(text: string): number {
  const { min, max, step } = TARGET_RANGE;
  return Math.min(max, Math.round((parseDecimal(text) ?? min) / step) * step);
}

/** Returns the same rate in the other period. `isExact` is false when the result is not a multiple of 0.5. */
export function convertTarget({ period, target }: TargetSetting): TargetSetting & { isExact: boolean } {
  const converted: TargetSetting =
    period === 'daily'
      ? { period: 'weekly', target: target * DAYS_PER_WEEK }
      : { period: 'daily', target: target / DAYS_PER_WEEK };
  return { ...converted, isExact: Number.isInteger(converted.target / TARGET_RANGE.step) };
}
