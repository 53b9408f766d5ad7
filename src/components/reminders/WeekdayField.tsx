import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  Chip,
  ChipGroup,
  FieldError,
  PressableSurface,
  SectionTitle,
  sizes,
  spacing,
} from '../../design-system';
import { WEEKDAYS } from '../../domain/dates';
import { findWeekdayPreset, toggleWeekday, WEEKDAY_PRESETS } from '../../domain/reminders';
import { useLocale } from '../../providers/LocaleProvider';
import { WeekdayCircle } from './WeekdayCircle';

interface WeekdayFieldProps {
  weekdays: readonly number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayField({ weekdays, error, onChange }: WeekdayFieldProps) {
  const { t } = useTranslation();
  const { formatWeekday } = useLocale();
  const selectedPreset = findWeekdayPreset(weekdays);

  return (
    <View style={styles.field}>
      <SectionTitle>{t('reminders.editor.days')}</SectionTitle>
      <Card padded={false} style={styles.weekdays}>
        {WEEKDAYS.map((weekday) => (
          <PressableSurface
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday, 'long')}
            aria-checked={weekdays.includes(weekday)}
            onPress={() => onChange(toggleWeekday(weekdays, weekday))}
            style={styles.weekday}
          >
            <WeekdayCircle
              weekday={weekday}
              size="large"
              tone={weekdays.includes(weekday) ? 'selected' : 'unselected'}
            />
          </PressableSurface>
        ))}
      </Card>
      {error !== undefined && <FieldError message={error} />}
      <ChipGroup>
        {WEEKDAY_PRESETS.map((preset) => (
          <Chip
            key={preset.id}
            label={t(`reminders.presets.${preset.id}`)}
            selected={preset === selectedPreset}
            onPress={() => onChange([...preset.weekdays])}
          />
        ))}
      </ChipGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing[2] },
  weekdays: { flexDirection: 'row', paddingHorizontal: spacing[2] },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget + spacing[6],
  },
});
