import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Card, IconBadge, PressableSurface, spacing, Text, useTheme } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';

/** Shows `time`, and opens the platform's picker when pressed. */
export function TimeField({ time, onChange }: { time: string; onChange: (time: string) => void }) {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const { colors, colorScheme } = useTheme();
  const { timeZone, formatTime } = useLocale();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Card padded={false}>
      <PressableSurface
        feedback="highlight"
        aria-label={t('reminders.editor.time')}
        aria-valuetext={formatTime(time)}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={styles.button}
      >
        <View style={styles.texts}>
          <Text variant="caption" color="textSecondary" scaleRole="control">
            {t('reminders.editor.time')}
          </Text>
          <Text variant="display" scaleRole="compact" tabular>
            {formatTime(time)}
          </Text>
        </View>
        <IconBadge icon={isPickerOpen ? 'chevron-up' : 'pencil'} shape="circle" />
      </PressableSurface>
      {isPickerOpen && (
        <TimePicker
          time={time}
          timeZone={timeZone}
          labels={{
            picker: t('reminders.editor.chooseTime'),
            confirm: t('common.dismiss'),
            cancel: t('common.cancel'),
          }}
          accentColor={colors.primary}
          colorScheme={colorScheme}
          onChange={onChange}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing[3], padding: spacing[4] },
  texts: { flex: 1 },
});
