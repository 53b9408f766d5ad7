import type { WeekProgress } from './weekProgress';

export type UnscoredReason = 'noEntries' | 'noTargets' | 'beforeTargets';

/** Explains a week whose `score` is null. `beforeTargets` means that its targets began during or after it. */
export function getUnscoredReason({ hasEntries, rows }: WeekProgress): UnscoredReason {
  if (!hasEntries) {
    return 'noEntries';
  }
  return rows.some((row) => row.scoredDayCount > 0) ? 'beforeTargets' : 'noTargets';
}
