import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, spacing } from '../../design-system';
import { getWeekRange } from '../../domain/dates';
import type { Category } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { MonthGate } from '../common/MonthGate';
import { CategoryFilter } from './CategoryFilter';
import { VarietyOverview } from './ideas/VarietyOverview';
import { LoggingUnavailableNotice } from './LoggingUnavailableNotice';
import { GUIDE_VIEWS, type GuideFilter, type GuideView } from './useGuideFilter';

/** The variety comparison and the exclusion of recent foods read at most this many calendar weeks. */
const VARIETY_WEEK_COUNT = 3;

interface GuideListHeaderProps {
  view: GuideView;
  selectedCategory: Category | undefined;
  onChange: (changes: Partial<GuideFilter>) => void;
}

export function GuideListHeader({ view, selectedCategory, onChange }: GuideListHeaderProps) {
  const { t } = useTranslation();
  const currentDate = useDiaryState((state) => state.currentDate);

  return (
    <View style={styles.header}>
      <SegmentedControl
        label={t('guide.views.label')}
        options={GUIDE_VIEWS.map((value) => ({ value, label: t(`guide.views.${value}`) }))}
        value={view}
        onChange={(selectedView) => onChange({ view: selectedView })}
      />
      <CategoryFilter categoryId={selectedCategory?.id} onChange={(categoryId) => onChange({ categoryId })} />
      {view === 'servings' ? (
        <LoggingUnavailableNotice />
      ) : (
        <MonthGate range={getWeekRange(currentDate, VARIETY_WEEK_COUNT)}>
          <VarietyOverview selectedCategory={selectedCategory} />
        </MonthGate>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing[2] },
});
