import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Card, sizes, spacing, Switch, Text } from '../../design-system';
import { WEEKDAYS } from '../../domain/dates';
import type { Reminder } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { isReminderActive } from '../../store/remindersSlice';
import { useNextOccurrenceText } from './useNextOccurrenceText';
import { useReminderText } from './useReminderText';
import { WeekdayCircle } from './WeekdayCircle';

export function ReminderCard({ reminder }: { reminder: Reminder }) {
  const { saveReminder } = useDiaryActions();
  const isActive = useDiaryState((state) => isReminderActive(state, reminder));
  const { name, labelText, timeText, weekdaysText } = useReminderText(reminder);
  const nextOccurrenceText = useNextOccurrenceText({ ...reminder, enabled: isActive });
  const textColor = isActive ? 'textPrimary' : 'textSecondary';
  const selectedTone = isActive ? 'selected' : 'muted';

  return (
    <View>
      <Card
        aria-label={`${name}, ${weekdaysText}, ${nextOccurrenceText}`}
        onPress={() =>
          router.navigate({ pathname: '/reminders/[reminderId]', params: { reminderId: reminder.id } })
        }
      >
        <Text variant="title" color={textColor} scaleRole="control" tabular style={styles.time}>
          {timeText}
        </Text>
        <Text variant="bodyStrong" color={textColor}>
          {labelText}
        </Text>
        <View style={styles.details}>
          <View style={styles.weekdays}>
            {WEEKDAYS.map((weekday) => (
              <WeekdayCircle
                key={weekday}
                weekday={weekday}
                size="small"
                tone={reminder.weekdays.includes(weekday) ? selectedTone : 'unselected'}
              />
            ))}
          </View>
          <Text variant="caption" color="textSecondary">
            {nextOccurrenceText}
          </Text>
        </View>
      </Card>
      {/* A sibling of the card's button, so that a screen reader reaches both. */}
      <View style={styles.toggle}>
        <Switch
          label={name}
          value={isActive}
          onValueChange={(enabled) => void saveReminder(reminder.id, { ...reminder, enabled })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  time: { marginEnd: sizes.touchTarget + spacing[4] },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing[2],
    marginTop: spacing[3],
  },
  weekdays: { flexDirection: 'row', gap: spacing[1] },
  toggle: { position: 'absolute', top: spacing[3], end: spacing[4] },
});
