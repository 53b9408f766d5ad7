import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BrandMark, createThemedStyles, LOGO_PROGRESS_VALUES } from '../../design-system';
import { getYearMonth } from '../../domain/dates';
import { getCategoryProgress } from '../../domain/dayProgress';
import type { Entry } from '../../domain/types';
import { ProgressRow } from '../common/ProgressRow';
import { DEMO_CATEGORIES, DEMO_DATE } from './demoCategories';
import { OnboardingSlide } from './OnboardingSlide';

const MAX_MARK_SIZE = 208;

function getDemoProgress(servings: number) {
  const entry: Entry = {
    id: 'demo',
    categoryId: 'vegetables',
    foodId: null,
    date: DEMO_DATE,
    servings,
    meal: null,
    createdAt: '',
  };
  const entriesByMonth = { [getYearMonth(DEMO_DATE)]: { [DEMO_DATE]: [entry] } };
  return getCategoryProgress(
    { categories: DEMO_CATEGORIES, entriesByMonth, currentDate: DEMO_DATE },
    entry.categoryId,
    DEMO_DATE,
  );
}

/** Its + works like the one on Today, on state that is not stored. */
export function LoggingSlide() {
  const { t } = useTranslation();
  const styles = useStyles();
  const markSize = Math.min(useWindowDimensions().height / 4, MAX_MARK_SIZE);
  const [servings, setServings] = useState(1);
  const progress = getDemoProgress(servings);

  function handleAdd(): void {
    setServings((previousServings) => previousServings + 1);
    void impactAsync(ImpactFeedbackStyle.Light);
  }

  return (
    <OnboardingSlide
      title={t('onboarding.logging.title')}
      body={t('onboarding.logging.body')}
      artwork={
        progress && (
          <>
            <View style={styles.mark}>
              <BrandMark
                size={markSize}
                progressValues={[progress.fillRatio, ...LOGO_PROGRESS_VALUES.slice(1)]}
              />
            </View>
            <View style={styles.row}>
              <ProgressRow progress={progress} onAdd={handleAdd} />
            </View>
          </>
        )
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  mark: { alignItems: 'center' },
  row: { borderRadius: radii.large, backgroundColor: colors.background },
}));
