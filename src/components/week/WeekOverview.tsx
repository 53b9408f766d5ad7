import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, ListGroup } from '../../design-system';
import type { LocalDate } from '../../domain/types';
import { getWeekVariety } from '../../domain/variety';
import { getWeekProgress } from '../../domain/weekProgress';
import { useDiary } from '../../providers/DiaryProvider';
import { UnnamedServingsRow } from '../common/UnnamedServingsRow';
import { EmptyWeek } from './EmptyWeek';
import { ShareWeekButton } from './ShareWeekButton';
import { SuggestionRow } from './SuggestionRow';
import { WeekGrid } from './WeekGrid';
import { WeekSummary } from './WeekSummary';

/** Requires the months of the week and of the week before it to be loaded. */
export function WeekOverview({ weekStart }: { weekStart: LocalDate }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const progress = useMemo(() => getWeekProgress(diary, weekStart), [diary, weekStart]);
  const variety = useMemo(() => getWeekVariety(diary, weekStart), [diary, weekStart]);
  const { range, rows, hasEntries, furthestBelowExpected } = progress;

  if (rows.length === 0) {
    return <EmptyWeek weekStart={weekStart} />;
  }

  return (
    <>
      {hasEntries ? (
        <WeekSummary progress={progress} variety={variety} />
      ) : (
        <Callout icon="pointer" title={t('week.unscored.noEntries')} message={t('week.grid.hint')} />
      )}
      <WeekGrid progress={progress} currentDate={diary.currentDate} />
      {furthestBelowExpected && (
        <ListGroup>
          <SuggestionRow row={furthestBelowExpected} progress={progress} currentDate={diary.currentDate} />
        </ListGroup>
      )}
      {variety.entriesWithoutFood.length > 0 && (
        <ListGroup>
          <UnnamedServingsRow entriesWithoutFood={variety.entriesWithoutFood} range={range} />
        </ListGroup>
      )}
      {hasEntries && <ShareWeekButton progress={progress} variety={variety} />}
    </>
  );
}
