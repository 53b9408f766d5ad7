import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, spacing, Text, type IconName } from '../../design-system';
import type { ProgressStatus } from '../../domain/categoryWeek';
import type { WeekProgress } from '../../domain/weekProgress';
import { useLocale } from '../../providers/LocaleProvider';

const STATUS_ICONS: Record<ProgressStatus, IconName> = {
  met: 'circle-check',
  meetsExpected: 'arrow-right',
  belowExpected: 'sprout',
};

const DEFINITIONS = {
  currentWeek: [
    ['met', 'week.explanation.currentWeek.met'],
    ['meetsExpected', 'week.explanation.currentWeek.meetsExpected'],
    ['belowExpected', 'week.explanation.currentWeek.belowExpected'],
  ],
  completedWeek: [
    ['met', 'week.explanation.completedWeek.met'],
    ['belowExpected', 'week.explanation.completedWeek.belowExpected'],
  ],
} as const;

/** Defines each status and, in a scored week, names the categories that have it. */
export function ScoreExplanation({ progress }: { progress: WeekProgress }) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const scoredRows = progress.score ? progress.rows : [];

  return (
    <Card style={styles.card}>
      <Text role="heading" variant="bodyStrong">
        {t('week.explanation.title')}
      </Text>
      {DEFINITIONS[progress.isCompleted ? 'completedWeek' : 'currentWeek'].map(([status, definitionKey]) => {
        const categoryNames = scoredRows
          .filter((row) => row.progressStatus === status)
          .map((row) => getCategoryName(row.category));
        return (
          <View key={status} accessible style={styles.definition}>
            <Icon name={STATUS_ICONS[status]} size={18} color="primary" />
            <View style={styles.texts}>
              <Text variant="captionBold">
                {t(`week.status.${status}`)}
                {categoryNames.length > 0 && <Text variant="caption">: {categoryNames.join(', ')}</Text>}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t(definitionKey)}
              </Text>
            </View>
          </View>
        );
      })}
      <Divider />
      <Text variant="caption" color="textSecondary">
        {t('week.explanation.cells')} {t('week.explanation.variety')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing[3] },
  definition: { flexDirection: 'row', gap: spacing[2] },
  texts: { flex: 1, gap: spacing[0.5] },
});
