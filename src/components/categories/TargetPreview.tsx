import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, Icon, spacing, Text } from '../../design-system';
import type { CategoryFields } from '../../domain/categories';
import { getCategoryProgress } from '../../domain/dayProgress';
import { getPendingTargetVersion, isCategoryVisible, updateTargetHistory } from '../../domain/targets';
import type { Category } from '../../domain/types';
import { useDiary } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryProgressBar } from '../common/CategoryProgressBar';
import { useProgressText } from '../common/useProgressText';

function TargetNote({ text }: { text: string }) {
  return (
    <View style={styles.note}>
      <Icon name="calendar-days" size={16} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.noteText}>
        {text}
      </Text>
    </View>
  );
}

/** Shows today's progress as it would be with `fields` saved, and the date from which they would apply. */
export function TargetPreview({ category, fields }: { category: Category; fields: CategoryFields }) {
  const { t } = useTranslation();
  const { formatLongDate } = useLocale();
  const getProgressText = useProgressText();
  const diary = useDiary();
  const { currentDate } = diary;
  const changedCategory = { ...category, ...fields };
  const startDate = getPendingTargetVersion(changedCategory, currentDate)?.startDate;
  const categories = [updateTargetHistory(changedCategory, currentDate)];
  const progress = getCategoryProgress({ ...diary, categories }, category.id, currentDate);

  if (!progress || !isCategoryVisible(changedCategory)) {
    return <TargetNote text={t('categories.target.paused')} />;
  }

  const { count, currentDateSuffix, spoken } = getProgressText(progress);

  return (
    <View style={styles.preview}>
      <Divider />
      <View
        accessible
        aria-label={t('categories.target.preview', { progress: spoken })}
        style={styles.progress}
      >
        <View style={styles.texts}>
          <Text variant="captionStrong" color="textSecondary">
            {t(startDate ? 'categories.target.previewTitle' : 'categories.target.currentTitle')}
          </Text>
          <Text variant="bodyStrong" tabular>
            {count}{' '}
            <Text variant="caption" color="textSecondary">
              {currentDateSuffix}
            </Text>
          </Text>
        </View>
        <CategoryProgressBar progress={progress} />
      </View>
      {startDate && (
        <TargetNote
          text={
            startDate >= currentDate
              ? t('categories.target.startsToday')
              : t('categories.target.startsOnDate', { date: formatLongDate(startDate) })
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing[3], paddingVertical: spacing[1] },
  progress: { gap: spacing[2] },
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing[2],
  },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing[2] },
  noteText: { flex: 1 },
});
