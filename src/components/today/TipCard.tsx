import { memo } from 'react';

import { getTipText, tips } from '../../content/tips';
import { Callout, spacing, typography, useFontScale } from '../../design-system';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

const TIP_LINE_COUNT = 2;

export const TipCard = memo(function TipCard() {
  const { language } = useLocale();
  const fontScale = useFontScale('control');
  // Room for the longest tip, so that a short one does not move the rows.
  const lineCount = Math.ceil(TIP_LINE_COUNT * fontScale);
  const minHeight = lineCount * typography.caption.lineHeight * fontScale + spacing[5];
  const tip = useDiaryState((state) => tips.at(state.settings.lastTipIndex % tips.length));
  return (
    tip && <Callout message={getTipText(tip.textKey, language)} scaleRole="control" style={{ minHeight }} />
  );
});
