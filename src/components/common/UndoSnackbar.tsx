import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { announceMessage, sizes, Snackbar, spacing, Text, useAnnouncement } from '../../design-system';
import { useDiaryActions, useDiaryState, useDiaryStore } from '../../providers/DiaryProvider';
import type { UndoRecord } from '../../store/undoSlice';
import { FrequentFoodChips } from './FrequentFoodChips';
import { useUndoMessage } from './useUndoMessage';

/** Bottom padding that lets the end of a list scroll clear of the snackbar. */
export const SNACKBAR_CLEARANCE = 120;

/** The width of the page margin, the padding of a card and a + button, plus a gap. */
export const ROW_BUTTON_COLUMN_WIDTH = sizes.pageMargin + spacing[3] + sizes.touchTarget + spacing[1];

interface UndoSnackbarProps {
  /** Leaves the column of + or delete buttons uncovered, so that a second tap cannot land on Undo. */
  avoidsRowButtons?: boolean;
  /** Extra distance from the bottom of the parent, such as the safe-area inset. */
  bottomOffset?: number;
}

function RecordSnackbar({ record }: { record: UndoRecord }) {
  const { t } = useTranslation();
  const { undoLastAction, assignFoodToEntry, setUndoTimerPaused } = useDiaryActions();
  const store = useDiaryStore();
  const { text, detail, announcement, addition } = useUndoMessage(record);
  useAnnouncement(announcement, record);

  // The record that follows a chip or Undo keeps the layout, so Undo does not move under the finger.
  const [retainedLayout, setRetainedLayout] = useState<{ record?: UndoRecord; hasChips: boolean }>();
  const hasChips =
    retainedLayout?.record === record ? retainedLayout.hasChips : addition?.entry.foodId === null;

  // A touch that outlives the snackbar reports no end.
  useEffect(() => () => setUndoTimerPaused(false), [setUndoTimerPaused]);

  function retainLayout(): void {
    setRetainedLayout({ record: store.getState().undoStack.at(-1), hasChips });
  }

  function handleUndo(): void {
    undoLastAction();
    retainLayout();
    announceMessage(t('common.undo.done'));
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
      action={{ label: t('common.undo.action'), onPress: handleUndo }}
      onTouchStart={() => setUndoTimerPaused(true)}
      onTouchEnd={() => setUndoTimerPaused(false)}
      onTouchCancel={() => setUndoTimerPaused(false)}
    >
      {hasChips && (
        <View style={styles.chipLine}>
          {addition && (
            <FrequentFoodChips
              key={addition.category.id}
              {...addition}
              variant="snackbar"
              onSelectFood={(foodId) => {
                assignFoodToEntry(addition.entry, foodId);
                retainLayout();
              }}
            />
          )}
        </View>
      )}
    </Snackbar>
  );
}

/** Offers Undo for the newest action while its screen is focused. It floats over the bottom of its parent. */
export function UndoSnackbar({ avoidsRowButtons = false, bottomOffset = 0 }: UndoSnackbarProps) {
  const record = useDiaryState((state) => state.undoStack.at(-1));
  const isFocused = useIsFocused();
  return (
    <View
      style={[
        styles.container,
        avoidsRowButtons && styles.besideRowButtons,
        { bottom: bottomOffset + spacing[2] },
      ]}
    >
      {record && isFocused && <RecordSnackbar record={record} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', start: spacing[3], end: spacing[3], pointerEvents: 'box-none' },
  chipLine: { minHeight: sizes.touchTarget },
  besideRowButtons: { end: ROW_BUTTON_COLUMN_WIDTH },
});
