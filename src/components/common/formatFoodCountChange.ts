import type { TFunction } from 'i18next';

/** "3 more than last week", or "… than the week before" for a completed week. */
export function formatFoodCountChange(
  t: TFunction,
  change: number,
  weekKey: 'currentWeek' | 'completedWeek',
): string {
  return change === 0
    ? t(`week.variety.${weekKey}.same`)
    : t(`week.variety.${weekKey}.${change > 0 ? 'more' : 'fewer'}`, { count: Math.abs(change) });
}
