import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../design-system';
import type { CategoryWeek } from '../../domain/categoryWeek';
import type { LocalDate } from '../../domain/types';
import type { WeekProgress } from '../../domain/weekProgress';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { useWeekText } from './useWeekText';

interface SuggestionRowProps {
  row: CategoryWeek;
  progress: WeekProgress;
  currentDate: LocalDate;
}

/** Names the category that is furthest below its expected servings, and opens its variety ideas. */
export function SuggestionRow({ row, progress, currentDate }: SuggestionRowProps) {
  const { t } = useTranslation();
  const { formatNumber, getCategoryName } = useLocale();
  const { formatRowTotal } = useWeekText(progress);
  const { category } = row;

  // Within a sentence a built-in name is a common noun; a name that the user typed keeps its case.
  const name = category.customName ?? getCategoryName(category).toLowerCase();
  const progressText =
    row.period === 'weekly' && !progress.isCompleted
      ? t('week.suggestion.remaining', {
          amount: formatNumber(row.remainingServings),
          count: row.days.filter((day) => day.date >= currentDate).length,
        })
      : formatRowTotal(row);

  const rowProps = {
    leading: <CategoryBadge category={category} />,
    title: t('week.suggestion.title', { name }),
  };

  // The Guide does not list an archived category.
  if (category.archived) {
    return <ListRow {...rowProps} subtitle={progressText} />;
  }
  return (
    <ListRow
      {...rowProps}
      subtitle={t('week.suggestion.subtitle', { progress: progressText })}
      onPress={() =>
        router.navigate({ pathname: '/guide', params: { view: 'ideas', categoryId: category.id } })
      }
    />
  );
}
