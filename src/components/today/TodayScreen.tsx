import { useScrollToTop } from 'expo-router';
import { useRef, type ComponentRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../design-system';
import { getWeekRange } from '../../domain/dates';
import { useDiaryState } from '../../providers/DiaryProvider';
import { getSelectedDate } from '../../store/dateSlice';
import { AdSlot } from '../common/AdSlot';
import { MonthGate } from '../common/MonthGate';
import { SNACKBAR_CLEARANCE, UndoSnackbar } from '../common/UndoSnackbar';
import { DayHeader } from './DayHeader';
import { DayOverview } from './DayOverview';
import { LongPressHint } from './LongPressHint';
import { useTipRotation } from './useTipRotation';

export function TodayScreen() {
  const date = useDiaryState(getSelectedDate);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);
  useTipRotation();

  return (
    <View style={styles.fill}>
      <DayHeader date={date} />
      <View style={styles.fill}>
        <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
          <MonthGate range={getWeekRange(date)}>
            <DayOverview date={date} />
          </MonthGate>
        </ScrollView>
        <LongPressHint />
        <UndoSnackbar avoidsRowButtons />
      </View>
      <AdSlot />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing[2],
    paddingHorizontal: sizes.pageMargin,
    paddingBottom: SNACKBAR_CLEARANCE,
  },
});
