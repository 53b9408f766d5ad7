import { useIsFocused } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Snackbar, spacing, useAnnouncement } from '../../design-system';
import { getEntriesOnDate } from '../../domain/entries';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { ROW_BUTTON_COLUMN_WIDTH } from '../common/UndoSnackbar';

const HINT_TIMEOUT_MS = 15_000;

/** An overlay that teaches the long press once, after the first entry. */
export function LongPressHint() {
  const { t } = useTranslation();
  const { updateSettings } = useDiaryActions();
  const isFocused = useIsFocused();
  const isDue = useDiaryState(
    ({ settings, entriesByMonth, currentDate }) =>
      !settings.longPressHintShown && getEntriesOnDate(entriesByMonth, currentDate).length > 0,
  );
  const isVisible = isDue && isFocused;
  useAnnouncement(isVisible ? t('today.longPressHint') : undefined);
  const dismissHint = useCallback(() => updateSettings({ longPressHintShown: true }), [updateSettings]);

  useEffect(() => {
    const timeoutId = isVisible ? setTimeout(dismissHint, HINT_TIMEOUT_MS) : undefined;
    return () => clearTimeout(timeoutId);
  }, [isVisible, dismissHint]);

  return (
    isVisible && (
      <Snackbar
        message={t('today.longPressHint')}
        action={{ label: t('today.longPressHintDismiss'), onPress: dismissHint }}
        style={styles.hint}
      />
    )
  );
}

const styles = StyleSheet.create({
  hint: { position: 'absolute', top: 0, start: spacing[3], end: ROW_BUTTON_COLUMN_WIDTH },
});
