import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../design-system';
import { isCategoryVisible } from '../../domain/targets';
import type { LocalDate } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { useOpenDay } from './useOpenDay';

/** A week without rows: every category is hidden, or the week precedes the visible ones. */
export function EmptyWeek({ weekStart }: { weekStart: LocalDate }) {
  const { t } = useTranslation();
  const { formatMonthDay } = useLocale();
  const hasVisibleCategory = useDiaryState((state) => state.categories.some(isCategoryVisible));
  const openDay = useOpenDay();

  return hasVisibleCategory ? (
    <EmptyState
      title={t('week.unscored.noEntries')}
      body={t('week.noRows.body')}
      action={{
        label: t('week.noRows.action', { date: formatMonthDay(weekStart) }),
        onPress: () => openDay(weekStart),
      }}
    />
  ) : (
    <EmptyState
      title={t('week.allHidden.title')}
      body={t('week.allHidden.body')}
      action={{ label: t('week.allHidden.action'), onPress: () => router.navigate('/categories') }}
    />
  );
}
