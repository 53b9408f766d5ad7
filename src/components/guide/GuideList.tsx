import { useScrollToTop } from 'expo-router';
import { useRef, type ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { CardSegment, sizes, spacing } from '../../design-system';
import type { GuideRecord } from '../../providers/guideRecords';
import { SNACKBAR_CLEARANCE } from '../common/UndoSnackbar';
import { useSectionListRef } from '../common/useSectionListRef';
import { FoodRow } from './rows/FoodRow';
import { ReferenceRow } from './rows/ReferenceRow';
import { useCurrentDateLogging, useCurrentMonthStatus } from './useCurrentDateLogging';
import { useWeekFoodIds } from './useWeekFoodIds';

/** One card of rows under `header`. */
export interface GuideSection {
  key: string;
  header: ReactElement;
  data: readonly GuideRecord[];
  mixesCategories?: boolean;
}

interface GuideListProps {
  sections: readonly GuideSection[];
  header: ReactElement;
  footer: ReactElement;
  /** The list returns to the top when this changes. */
  scrollResetKey: string;
  onSelectCategory: (categoryId: string) => void;
}

const INITIAL_ROW_COUNT = 12;
/** In screen heights. */
const RENDER_WINDOW_SIZE = 7;

/** The rows are memoized and take primitives, so logging a food re-renders at most that food's row. */
export function GuideList({ sections, header, footer, scrollResetKey, onSelectCategory }: GuideListProps) {
  const listRef = useSectionListRef<GuideRecord, GuideSection>(scrollResetKey);
  const weekFoodIds = useWeekFoodIds();
  const { logFood } = useCurrentDateLogging();
  const canLog = useCurrentMonthStatus().loadStatus === 'ready';

  // The router's types reject a SectionList ref, so it receives an adapter.
  const scrollToTopRef = useRef({
    scrollToTop: () => listRef.current?.getScrollResponder()?.scrollTo({ y: 0 }),
  });

  useScrollToTop(scrollToTopRef);

  return (
    <SectionList<GuideRecord, GuideSection>
      ref={listRef}
      testID="guide-list"
      sections={sections}
      renderSectionHeader={({ section }) => <View style={styles.sectionHeader}>{section.header}</View>}
      renderItem={({ item: record, index, section }) => (
        <CardSegment index={index} rowCount={section.data.length}>
          {record.type === 'food' ? (
            <FoodRow
              food={record.food}
              category={record.category}
              isLoggedThisWeek={weekFoodIds.has(record.food.id)}
              showsCategory={section.mixesCategories === true}
              onLog={canLog ? logFood : undefined}
            />
          ) : (
            <ReferenceRow record={record} isFirstRow={index === 0} onSelectCategory={onSelectCategory} />
          )}
        </CardSegment>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      contentContainerStyle={styles.content}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={RENDER_WINDOW_SIZE}
      stickySectionHeadersEnabled={false}
      automaticallyAdjustKeyboardInsets
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.pageMargin, paddingBottom: SNACKBAR_CLEARANCE },
  sectionHeader: { gap: spacing[2], paddingVertical: spacing[2] },
  footer: { paddingTop: spacing[3] },
});
