import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, spacing } from '../../design-system';
import type { WeekVariety } from '../../domain/variety';
import type { WeekProgress } from '../../domain/weekProgress';
import { ScoreExplanation } from './ScoreExplanation';
import { SummaryCard } from './SummaryCard';
import { useWeekText } from './useWeekText';

export function WeekSummary({ progress, variety }: { progress: WeekProgress; variety: WeekVariety }) {
  const { t } = useTranslation();
  const { getScoreText, getVarietyText } = useWeekText(progress);
  const [isExplanationVisible, setIsExplanationVisible] = useState(false);

  return (
    <>
      <View style={styles.cards}>
        <SummaryCard
          text={getScoreText()}
          indicator={
            <Icon name={isExplanationVisible ? 'chevron-up' : 'info'} size={16} color="textSecondary" />
          }
          aria-expanded={isExplanationVisible}
          accessibilityHint={t('week.score.hint')}
          onPress={() => setIsExplanationVisible(!isExplanationVisible)}
        />
        <SummaryCard text={getVarietyText(variety)} />
      </View>
      {isExplanationVisible && <ScoreExplanation progress={progress} />}
    </>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', gap: spacing[3] },
});
