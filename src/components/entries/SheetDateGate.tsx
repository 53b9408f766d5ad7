import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FooterBar } from '../../design-system';
import { isLocalDate } from '../../domain/dates';
import type { DateRange, LocalDate } from '../../domain/types';
import { useDiaryState } from '../../providers/DiaryProvider';
import { getSelectedDate } from '../../store/dateSlice';
import { MonthGate } from '../common/MonthGate';
import { navigateBack } from '../common/navigateBack';
import { NotFoundScreen } from '../common/NotFoundScreen';

interface SheetDateGateProps {
  /** Returns the dates that the sheet reads. */
  getRange: (date: LocalDate) => DateRange;
  children: (date: LocalDate) => ReactNode;
}

/**
 * Validates a sheet's `date` parameter, which can come from a deep link, and loads its months.
 * Without the parameter, the date is the one that Today showed when the sheet opened.
 */
export function SheetDateGate({ getRange, children }: SheetDateGateProps) {
  const { t } = useTranslation();
  const currentDate = useDiaryState((state) => state.currentDate);
  const [initialDate] = useState(useDiaryState(getSelectedDate));
  const date = String(useLocalSearchParams().date ?? initialDate);

  if (!isLocalDate(date)) {
    return <NotFoundScreen title={t('entries.invalidDate.title')} body={t('entries.invalidDate.body')} />;
  }
  if (date > currentDate) {
    return <NotFoundScreen title={t('entries.futureDate.title')} body={t('entries.futureDate.body')} />;
  }
  return (
    <MonthGate
      range={getRange(date)}
      stateFooter={
        <FooterBar bordered={false}>
          <Button variant="text" label={t('common.close')} onPress={navigateBack} />
        </FooterBar>
      }
    >
      {children(date)}
    </MonthGate>
  );
}
