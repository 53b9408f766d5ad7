import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, spacing, Text } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { CARD_PADDING } from './chartLayout';

interface ChartCardProps {
  title: string;
  total?: { value: number; weekCount: number };
  /** A row that reaches the edges of the card. */
  footer?: ReactNode;
  children: ReactNode;
}

export function ChartCard({ title, total, footer, children }: ChartCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();

  return (
    <Card padded={false}>
      <View style={styles.content}>
        <View style={styles.header}>
          <Text role="heading" variant="bodyStrong" scaleRole="control" style={styles.title}>
            {title}
          </Text>
          {total && (
            <Text variant="caption" color="textSecondary" scaleRole="control">
              <Text variant="captionBold" color="textPrimary">
                {formatNumber(total.value)}
              </Text>{' '}
              {t('charts.rangeTotal', { count: total.weekCount })}
            </Text>
          )}
        </View>
        {children}
      </View>
      {footer && <Divider />}
      {footer}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing[2], padding: CARD_PADDING },
  title: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing[3],
  },
});
