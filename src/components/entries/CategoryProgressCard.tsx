import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Icon, PressableSurface, sizes, spacing, Text } from '../../design-system';
import type { CategoryProgress } from '../../domain/dayProgress';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { CategoryProgressBar } from '../common/CategoryProgressBar';
import { useProgressText } from '../common/useProgressText';

export function CategoryProgressCard({
  progress,
  isCurrentDate,
}: {
  progress: CategoryProgress;
  isCurrentDate: boolean;
}) {
  const { t } = useTranslation();
  const { formatNumber, getDefaultPortion } = useLocale();
  const { count, suffix, currentDateSuffix, spoken } = useProgressText()(progress);
  const { category, target, remainingServings, expectedServings, isMet } = progress;
  const portion = getDefaultPortion(category);
  const unmetText =
    target > 0 ? t('entries.remaining', { amount: formatNumber(remainingServings) }) : t('entries.noTarget');
  const statusText = isMet ? t('entries.targetMet') : unmetText;

  return (
    <Card style={styles.card}>
      <View accessible aria-label={`${spoken}, ${statusText}`} style={styles.heading}>
        <CategoryBadge category={category} size={48} />
        <View style={styles.figures}>
          <Text variant="display" scaleRole="control" tabular>
            {count}
            <Text
              variant="body"
              color="textSecondary"
            >{` ${isCurrentDate ? currentDateSuffix : suffix}`}</Text>
          </Text>
          <Text
            variant={isMet ? 'captionBold' : 'caption'}
            color={isMet ? 'primary' : 'textSecondary'}
            scaleRole="control"
          >
            {statusText}
          </Text>
        </View>
      </View>
      <CategoryProgressBar progress={progress} />
      {!!expectedServings && !isMet && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {t('entries.expectedSoFar', { amount: formatNumber(expectedServings) })}
        </Text>
      )}
      <PressableSurface
        role="link"
        onPress={() =>
          router.dismissTo({ pathname: '/guide', params: { view: 'servings', categoryId: category.id } })
        }
        style={styles.reference}
      >
        <Icon name="hand-helping" size={18} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.referenceText}>
          {portion ? t('common.oneServingIs', { portion }) : t('entries.servingSizes')}
        </Text>
        <Icon name="chevron-right" size={16} color="textSecondary" />
      </PressableSurface>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing[5], paddingTop: spacing[5], paddingBottom: spacing[1] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[3], marginBottom: spacing[3] },
  figures: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[2],
  },
  note: { marginTop: spacing[3] },
  reference: { flexDirection: 'row', alignItems: 'center', gap: spacing[2], minHeight: sizes.touchTarget },
  referenceText: { flex: 1, paddingVertical: spacing[3] },
});
