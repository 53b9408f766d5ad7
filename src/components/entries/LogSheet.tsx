import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { findCategory } from '../../domain/categories';
import { getWeekRange } from '../../domain/dates';
import { findIndexedEntry } from '../../domain/entries';
import type { LocalDate } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { NotFoundScreen } from '../common/NotFoundScreen';
import type { LogSheetParams } from '../common/openLogSheet';
import { EntryForm } from './EntryForm';
import { SheetDateGate } from './SheetDateGate';

function LogSheetContent({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { categoryId, entryId } = useLocalSearchParams<LogSheetParams>();
  const entry = useDiaryState((state) =>
    entryId === undefined ? undefined : findIndexedEntry(state.entriesByMonth, { id: entryId, date })?.entry,
  );
  const category = useDiaryState((state) => findCategory(state.categories, entry?.categoryId ?? categoryId));

  if (!category) {
    return (
      <NotFoundScreen title={t('entries.unknownCategory.title')} body={t('entries.unknownCategory.body')} />
    );
  }
  if (entryId !== undefined && !entry) {
    return <NotFoundScreen title={t('entries.unknownEntry.title')} body={t('entries.unknownEntry.body')} />;
  }
  return (
    <EntryForm
      key={`${category.id}/${date}/${entryId}`}
      initialCategory={category}
      date={date}
      entry={entry}
    />
  );
}

/** Adds an entry, or edits the one that the `entryId` parameter names. */
export function LogSheet() {
  return <SheetDateGate getRange={getWeekRange}>{(date) => <LogSheetContent date={date} />}</SheetDateGate>;
}
