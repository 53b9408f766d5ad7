import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { getTipText, tips } from '../../content/tips';
import { Callout } from '../../design-system';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

export const TipCard = memo(function TipCard() {
  const { language } = useLocale();
  const tip = useDiaryState((state) => tips.at(state.settings.lastTipIndex % tips.length));
  return (
    tip && <Callout message={getTipText(tip.textKey, language)} scaleRole="control" style={styles.card} />
  );
});

const styles = StyleSheet.create({
  // The height of two lines, so that a short tip does not move the rows.
  card: { minHeight: 56 },
});
