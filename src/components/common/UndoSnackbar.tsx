import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { sizes, Snackbar, spacing, Text } from '../../design-system';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import type { UndoRecord } from '../../store/undoSlice';
import { FrequentFoodChips } from './FrequentFoodChips';
import { useUndoMessage } from './useUndoMessage';

/** Bottom padding that lets the end of a list scroll clear of the snackbar. */
export const SNACKBAR_CLEARANCE = 120;

/** The width of the page margin, the padding of a card and a + button, plus a gap. */
export const ADD_BUTTON_COLUMN_WIDTH = sizes.pageMargin + spacing[3] + sizes.touchTarget + spacing[1];

interface UndoSnackbarProps {
  /** Leaves the column of + buttons uncovered, so that a second tap cannot land on Undo. */
  avoidsAddButtons?: boolean;
  /** Extra distance from the bottom of the parent, such as the safe-area inset. */
  bottomOffset?: number;
}

function RecordSnackbar({ record }: { record: UndoRecord }) {
  const { t } = useTranslation();
  const { undoLastAction, assignFoodToEntry, setUndoTimerPaused } = useDiaryActions();
  const { text, detail, announcement, addition } = useUndoMessage(record);
  // The chips stay after one is pressed, so that a mistake can be corrected and Undo does not move.
  const [namedEntryId, setNamedEntryId] = useState<string | null>(null);
  const offersFoods = addition?.entry.foodId === null || addition?.entry.id === namedEntryId;

  // A touch that outlives the snackbar reports no end.
  useEffect(() => () => setUndoTimerPaused(false), [setUndoTimerPaused]);

  function handleUndo(): void {
    undoLastAction();
    AccessibilityInfo.announceForAccessibility(t('common.undo.done'));
  }

  return (
    <Snackbar
      testID="undo-snackbar"
      message={
        <>
          <Text variant="bodyStrong">{text}</Text>
          {detail && ` · ${detail}`}
        </>
      }
      announcement={announcement}
      action={{ label: t('common.undo.action'), onPress: handleUndo }}
      onTouchStart={() => setUndoTimerPaused(true)}
      onTouchEnd={() => setUndoTimerPaused(false)}
      onTouchCancel={() => setUndoTimerPaused(false)}
    >
      {addition && offersFoods && (
        <FrequentFoodChips
          key={addition.category.id}
          {...addition}
          variant="snackbar"
          onSelectFood={(foodId) => {
            setNamedEntryId(addition.entry.id);
            assignFoodToEntry(addition.entry, foodId);
          }}
        />
      )}
    </Snackbar>
  );
}

/** Offers Undo for the newest action while its screen is focused. It floats over the bottom of its parent. */
export function UndoSnackbar({ avoidsAddButtons = false, bottomOffset = 0 }: UndoSnackbarProps) {
  const record = useDiaryState((state) => state.undoStack.at(-1));
  const isFocused = useIsFocused();
  return (
    <View
      style={[
        styles.container,
        avoidsAddButtons && styles.besideAddButtons,
        { bottom: bottomOffset + spacing[2] },
      ]}
    >
      {record && isFocused && <RecordSnackbar record={record} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', start: spacing[3], end: spacing[3], pointerEvents: 'box-none' },
  besideAddButtons: { end: ADD_BUTTON_COLUMN_WIDTH },
});
