import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getCategoryGuide } from '../../../content/servingGuide';
import { Card, resolveIconName, spacing, Text, useSwatchColors, type IconName } from '../../../design-system';
import type { BuiltInCategoryId, Category } from '../../../domain/types';
import { useLocale } from '../../../providers/LocaleProvider';
import { openSources } from '../guideNavigation';
import { InlineLink } from '../InlineLink';
import { MeasureArtwork } from '../MeasureArtwork';

const HAND_MEASURE_ICONS: Record<BuiltInCategoryId, IconName> = {
  vegetables: 'hand-helping',
  fruits: 'hand-fist',
  proteins: 'hand',
  carbohydrates: 'hand-helping',
  legumes: 'hand-fist',
  'healthy-fats': 'thumbs-up',
  'nuts-seeds': 'hand-grab',
  dairy: 'glass-water',
  water: 'glass-water',
};

/** What one serving of `category` is: from the guidelines for a built-in, from the user's note otherwise. */
export function HandMeasureCard({ category }: { category: Category }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const { track } = useSwatchColors(category.color);
  const [showsFrequency, setShowsFrequency] = useState(false);
  const { id: categoryId, nameKey, defaultPortion } = category;
  const guide = nameKey && getCategoryGuide(nameKey, language);
  const icon = nameKey ? HAND_MEASURE_ICONS[nameKey] : resolveIconName(category.icon);

  return (
    <Card style={[styles.card, { backgroundColor: track }]}>
      <View style={styles.summary}>
        <MeasureArtwork icon={icon} color={category.color} />
        <View style={styles.texts}>
          <Text variant="heading" scaleRole="control">
            {guide?.handMeasure ?? t('guide.category.ownTitle')}
          </Text>
          {guide && <Text variant="caption">{guide.serving}</Text>}
          {!guide && !defaultPortion && <Text variant="caption">{t('guide.category.noPortion')}</Text>}
          {!!defaultPortion && (
            <Text variant="captionStrong">{t('guide.category.ownPortion', { portion: defaultPortion })}</Text>
          )}
        </View>
      </View>
      <View style={styles.links}>
        {guide ? (
          <>
            <InlineLink
              label={t('guide.category.frequency')}
              isExpanded={showsFrequency}
              onPress={() => setShowsFrequency(!showsFrequency)}
            />
            <InlineLink label={t('guide.category.source')} onPress={openSources} />
          </>
        ) : (
          <InlineLink
            label={t('guide.category.edit')}
            onPress={() => router.navigate({ pathname: '/categories/[categoryId]', params: { categoryId } })}
          />
        )}
      </View>
      {guide && showsFrequency && (
        <Text variant="caption" style={styles.frequency}>
          {guide.frequency}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing[4] },
  texts: { flex: 1, gap: spacing[0.5] },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing[4] },
  frequency: { paddingBottom: spacing[4] },
});
