import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScreen, ListGroup, ListRow, SwitchRow } from '../../design-system';
import {
  haveEqualFields,
  isValidReminder,
  MAX_REMINDER_LABEL_LENGTH,
  validateReminder,
  type ReminderFields,
} from '../../domain/reminders';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useServices } from '../../providers/ServicesProvider';
import { BackHeader } from '../common/BackHeader';
import { LimitedTextField } from '../common/LimitedTextField';
import { useDiscardConfirmation } from '../common/useDiscardConfirmation';
import { TimeField } from './TimeField';
import { useNextOccurrenceText } from './useNextOccurrenceText';
import { useReminderText } from './useReminderText';
import { WeekdayField } from './WeekdayField';

interface ReminderFormProps {
  /** Undefined for a new reminder. */
  reminderId?: string;
  initialFields: ReminderFields;
}

/** Closes as soon as it is saved; the list then shows the outcome of the permission request and of scheduling. */
export function ReminderForm({ reminderId, initialFields }: ReminderFormProps) {
  const { t } = useTranslation();
  const { createId, showConfirmation } = useServices();
  const { saveReminder, deleteReminder } = useDiaryActions();
  const [fields, setFields] = useState(initialFields);
  const closeEditor = useDiscardConfirmation(!haveEqualFields(fields, initialFields));
  const { name } = useReminderText(initialFields);
  const nextOccurrenceText = useNextOccurrenceText(fields);
  const { hasNoWeekday } = validateReminder(fields);

  function updateFields(changes: Partial<ReminderFields>): void {
    setFields((currentFields) => ({ ...currentFields, ...changes }));
  }

  async function confirmDeletion(id: string): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('reminders.editor.deleteTitle'),
      message: name,
      confirmLabel: t('common.delete'),
      cancelLabel: t('common.cancel'),
    });
    if (isConfirmed) {
      closeEditor({ commit: () => void deleteReminder(id) });
    }
  }

  return (
    <FormScreen
      header={
        <BackHeader title={t(reminderId ? 'reminders.editor.editTitle' : 'reminders.editor.newTitle')} />
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={!isValidReminder(fields)}
          onPress={() => closeEditor({ commit: () => void saveReminder(reminderId ?? createId(), fields) })}
        />
      }
    >
      <TimeField time={fields.time} onChange={(time) => updateFields({ time })} />
      <WeekdayField
        weekdays={fields.weekdays}
        error={hasNoWeekday ? t('reminders.editor.noWeekday') : undefined}
        onChange={(weekdays) => updateFields({ weekdays })}
      />
      <LimitedTextField
        label={t('reminders.editor.label')}
        value={fields.label}
        placeholder={t('reminders.defaultLabel')}
        lengthLimit={MAX_REMINDER_LABEL_LENGTH}
        helperText={t('reminders.editor.labelHelp')}
        onChangeText={(label) => updateFields({ label })}
      />
      <ListGroup>
        <SwitchRow
          icon="bell"
          title={t('reminders.editor.enabled')}
          subtitle={hasNoWeekday ? undefined : nextOccurrenceText}
          value={fields.enabled}
          onValueChange={(enabled) => updateFields({ enabled })}
        />
        {reminderId !== undefined && (
          <ListRow
            destructive
            icon="trash"
            title={t('reminders.editor.delete')}
            chevron={false}
            onPress={() => void confirmDeletion(reminderId)}
          />
        )}
      </ListGroup>
    </FormScreen>
  );
}
