import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Callout } from '../../design-system';
import type { WeekVariety } from '../../domain/variety';
import type { WeekProgress } from '../../domain/weekProgress';
import { useLocale } from '../../providers/LocaleProvider';
import { useServices } from '../../providers/ServicesProvider';
import { joinSummaryText, useWeekText } from './useWeekText';

export function ShareWeekButton({ progress, variety }: { progress: WeekProgress; variety: WeekVariety }) {
  const { t } = useTranslation();
  const { formatDateRange, getCategoryName } = useLocale();
  const { formatRowTotal, getScoreText, getVarietyText } = useWeekText(progress);
  const { shareText } = useServices();
  const [hasShareFailed, setHasShareFailed] = useState(false);

  async function shareWeek(): Promise<void> {
    const lines = [
      t('week.share.heading', { range: formatDateRange(progress.range) }),
      joinSummaryText(getScoreText()),
      joinSummaryText(getVarietyText(variety)),
      '',
      ...progress.rows.map((row) => `${getCategoryName(row.category)}: ${formatRowTotal(row)}`),
    ];
    setHasShareFailed(false);
    try {
      await shareText(lines.join('\n'));
    } catch {
      setHasShareFailed(true);
    }
  }

  return (
    <>
      {hasShareFailed && <Callout tone="error" message={t('week.share.failed')} />}
      <Button variant="tonal" icon="share" label={t('week.share.action')} onPress={() => void shareWeek()} />
    </>
  );
}
