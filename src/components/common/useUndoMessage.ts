import { useTranslation } from 'react-i18next';

import { getPresetText, presets } from '../../content/presets';
import { getCategoryProgress } from '../../domain/dayProgress';
import type { Category, Entry } from '../../domain/types';
import { useDiary, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { getSelectedDate } from '../../store/dateSlice';
import type { UndoRecord } from '../../store/undoSlice';
import { useEntryName } from './useEntryName';
import { useProgressText } from './useProgressText';

export interface UndoMessage {
  text: string;
  /** Follows `text` in a lighter weight. */
  detail?: string;
  announcement: string;
  /** Set when the action added one entry. */
  addition?: { category: Category; entry: Entry };
}

function createPlainMessage(text: string): UndoMessage {
  return { text, announcement: text };
}

export function useUndoMessage(record: UndoRecord): UndoMessage {
  const { t } = useTranslation();
  const { language } = useLocale();
  const diary = useDiary();
  const selectedDate = useDiaryState(getSelectedDate);
  const getEntryName = useEntryName();
  const getProgressText = useProgressText();

  switch (record.type) {
    case 'presetApplied': {
      const preset = presets.find(({ id }) => id === record.subjectId);
      const name = preset ? getPresetText(preset.id, language).name : '';
      return createPlainMessage(t('common.undo.presetApplied', { name }));
    }

    case 'categoryUpdated':
      return createPlainMessage(
        t('common.undo.categoryUpdated', {
          name: getEntryName({ categoryId: record.subjectId, foodId: null }),
        }),
      );

    case 'entriesAdded':
      return createPlainMessage(t('common.undo.entriesAdded', { count: record.addedEntries.length }));

    case 'entryUpdated':
    case 'entryDeleted': {
      const entry = record.addedEntries[0] ?? record.removedEntries[0]?.entry;
      return createPlainMessage(t(`common.undo.${record.type}`, { name: entry ? getEntryName(entry) : '' }));
    }

    case 'entryAdded': {
      const [entry] = record.addedEntries;
      const progress = entry && getCategoryProgress(diary, entry.categoryId, entry.date);
      if (!progress) {
        return createPlainMessage(t('common.undo.entriesAdded', { count: 1 }));
      }
      const { name, fraction, spoken } = getProgressText(progress);
      const foodName = entry.foodId === null ? undefined : getEntryName(entry);
      // The Guide logs to the current date even while Today shows a past day.
      const isOnOtherDate = entry.date === diary.currentDate && entry.date !== selectedDate;
      return {
        text: isOnOtherDate ? `${t('common.today')}: ${name} ${fraction}` : `${name} ${fraction}`,
        detail: foodName ?? t('common.undo.whichFood'),
        announcement: foodName ? `${spoken}, ${foodName}` : spoken,
        addition: { category: progress.category, entry },
      };
    }
  }
}
