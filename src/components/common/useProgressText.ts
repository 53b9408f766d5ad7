import { useTranslation } from 'react-i18next';

import type { CategoryProgress } from '../../domain/dayProgress';
import { useLocale } from '../../providers/LocaleProvider';

type ProgressFields = Pick<
  CategoryProgress,
  'category' | 'period' | 'servings' | 'target' | 'expectedServings'
>;

export interface ProgressText {
  name: string;
  /** "6.5" */
  count: string;
  /** "/ 10 this week"; empty for a daily category without a goal. */
  suffix: string;
  /** `suffix` for the current date: a daily one ends in "today". */
  currentDateSuffix: string;
  /** "6.5 / 10" with non-breaking spaces, or the count alone without a goal. */
  fraction: string;
  /** "Proteins, 6.5 of 10 this week" */
  spoken: string;
}

export function useProgressText(): (progress: ProgressFields) => ProgressText {
  const { t } = useTranslation();
  const { formatNumber, getCategoryName } = useLocale();

  return function getProgressText({ category, period, servings, target, expectedServings }) {
    const weekKey =
      expectedServings === null ? 'common.progress.completedWeek' : 'common.progress.currentWeek';
    const periodText = period === 'weekly' ? t(weekKey) : '';
    const name = getCategoryName(category);
    const count = formatNumber(servings);
    const targetText = target > 0 ? `/ ${formatNumber(target)}` : '';
    const spokenCount =
      target > 0
        ? t('common.progress.countOfTarget', { servings: count, target: formatNumber(target) })
        : count;
    return {
      name,
      count,
      suffix: `${targetText} ${periodText}`.trim(),
      currentDateSuffix: `${targetText} ${periodText || t('common.progress.currentDate')}`.trim(),
      fraction: `${count} ${targetText}`.trim().replaceAll(' ', '\u00a0'),
      spoken: `${name}, ${spokenCount} ${periodText}`.trim(),
    };
  };
}
