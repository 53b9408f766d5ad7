import { useTranslation } from 'react-i18next';

import type { CategoryDay, CategoryWeek } from '../../domain/categoryWeek';
import { getWeekday } from '../../domain/dates';
import { getUnscoredReason } from '../../domain/unscoredReason';
import type { WeekVariety } from '../../domain/variety';
import type { WeekProgress } from '../../domain/weekProgress';
import { useLocale } from '../../providers/LocaleProvider';
import { formatFoodCountChange } from '../common/formatFoodCountChange';

/** The parts of a summary card, in reading order. */
export interface SummaryText {
  value?: string;
  valueSuffix?: string;
  label: string;
  note?: string;
}

/** "4 of 8 on target, 2 more on track" */
export function joinSummaryText({ value, valueSuffix, label, note }: SummaryText): string {
  const headline = [value, valueSuffix, label].filter(Boolean).join(' ');
  return note ? `${headline}, ${note}` : headline;
}

/** Returns the texts that the screen, screen readers and the shared summary use for `progress`. */
export function useWeekText(progress: WeekProgress) {
  const { t } = useTranslation();
  const { formatNumber, formatServings, formatWeekday, getCategoryName } = useLocale();
  const { score, isCompleted } = progress;

  function formatFraction(servings: number, target: number): string {
    return `${formatNumber(servings)} / ${formatNumber(target)}`;
  }

  function formatSpokenFraction(servings: number, target: number): string {
    return t('common.progress.countOfTarget', {
      servings: formatNumber(servings),
      target: formatNumber(target),
    });
  }

  /** "12 / 12 so far", "6 / 14", or "2 servings" without a goal. */
  function formatRowTotal(row: CategoryWeek, format = formatFraction): string {
    if (row.progressStatus === null) {
      return formatServings(row.totalServings);
    }
    const fraction = format(row.loggedServings, row.targetServings);
    return row.period === 'daily' && !isCompleted ? t('week.grid.soFar', { progress: fraction }) : fraction;
  }

  function describeDay({ period }: CategoryWeek, { date, servings, target, isScored }: CategoryDay): string {
    const amount =
      period === 'daily' && isScored ? formatSpokenFraction(servings, target) : formatNumber(servings);
    return `${formatWeekday(getWeekday(date), 'long')} ${amount}`;
  }

  /** "Fruits, 3 of 4 so far. On track. Monday 2 of 2, Tuesday 1 of 2" */
  function describeRow(row: CategoryWeek): string {
    const dayTexts = row.days.filter((day) => day.isCounted).map((day) => describeDay(row, day));
    return [
      `${getCategoryName(row.category)}, ${formatRowTotal(row, formatSpokenFraction)}`,
      score && row.progressStatus && t(`week.status.${row.progressStatus}`),
      dayTexts.join(', '),
    ]
      .filter(Boolean)
      .join('. ');
  }

  function getScoreText(): SummaryText {
    if (!score) {
      return { label: t(`week.unscored.${getUnscoredReason(progress)}`) };
    }
    const { metCount, meetsExpectedCount, totalCount } = score;
    const partialWeekCount = progress.rows.filter((row) => row.progressStatus !== null).length - totalCount;
    const partialWeekNote =
      partialWeekCount > 0 ? t('week.score.partialWeek', { count: partialWeekCount }) : undefined;
    const noteKey = metCount > 0 ? 'week.score.moreMeetExpected' : 'week.score.meetExpected';
    return {
      value: String(metCount),
      valueSuffix: t('week.score.total', { total: totalCount }),
      label: t('week.score.label', { count: totalCount }),
      note: meetsExpectedCount > 0 ? t(noteKey, { count: meetsExpectedCount }) : partialWeekNote,
    };
  }

  function getVarietyText({ categoryIdsByFoodId, foodCountChange }: WeekVariety): SummaryText {
    return {
      value: String(categoryIdsByFoodId.size),
      label: t('week.variety.label', { count: categoryIdsByFoodId.size }),
      note:
        foodCountChange === null
          ? undefined
          : formatFoodCountChange(t, foodCountChange, isCompleted ? 'completedWeek' : 'currentWeek'),
    };
  }

  return { formatRowTotal, describeRow, getScoreText, getVarietyText };
}
