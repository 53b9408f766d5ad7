import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, sizes, spacing, Text } from '../../design-system';
import type { TargetComparison } from '../../domain/presetComparison';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { useTargetText } from './useTargetText';

/** A built-in's current target and, when it differs, the preset's. */
export function TargetComparisonRow({ category, presetTarget, isChanged }: TargetComparison) {
  const { t } = useTranslation();
  const getTargetText = useTargetText();
  const categoryName = useLocale().getCategoryName(category);
  const name = category.active ? categoryName : t('categories.presets.hiddenName', { name: categoryName });
  const before = getTargetText(category);
  const after = getTargetText(presetTarget);
  const label = isChanged ? t('categories.presets.change', { name, before, after }) : `${name}, ${before}`;

  return (
    <View accessible aria-label={label} style={styles.row}>
      <CategoryBadge category={category} size={32} />
      <View style={[styles.texts, !isChanged && styles.singleLine]}>
        <Text variant="bodyStrong">{name}</Text>
        <View style={styles.targets}>
          <Text variant="caption" color="textSecondary">
            {before}
          </Text>
          {isChanged && (
            <>
              <Icon name="arrow-right" size={14} color="textSecondary" />
              <Text variant="captionBold" color="primary">
                {after}
              </Text>
            </>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: sizes.listRow,
    paddingVertical: spacing[2],
    paddingHorizontal: spacing[4],
  },
  texts: { flex: 1 },
  singleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing[2],
  },
  targets: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing[1] },
});
