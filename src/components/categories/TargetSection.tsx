import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  FieldError,
  SectionTitle,
  SegmentedControl,
  spacing,
  Stepper,
  Text,
} from '../../design-system';
import type { CategoryDraft } from '../../domain/categoryValidation';
import { convertTarget, getNearestTarget, type TargetError } from '../../domain/targetInput';
import { TARGET_RANGE } from '../../domain/targets';
import { PERIODS } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { TargetInput } from './TargetInput';
import { useTargetText } from './useTargetText';

type TargetDraft = Pick<CategoryDraft, 'period' | 'targetText'>;

interface TargetSectionProps {
  draft: TargetDraft;
  error?: TargetError | null;
  inputRef: ComponentProps<typeof TargetInput>['ref'];
  onChange: (changes: Partial<TargetDraft>) => void;
  /** Shown in the card, under the number. */
  children?: ReactNode;
}

const EXAMPLE_TARGET = 2.5;

export function TargetSection({
  draft: { period, targetText },
  error,
  inputRef,
  onChange,
  children,
}: TargetSectionProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const getTargetText = useTargetText();
  const target = getNearestTarget(targetText);
  const unit = t(`categories.target.${period}Unit`, { count: target });
  const equivalent = convertTarget({ period, target });
  const equivalentKey = equivalent.isExact ? 'exactEquivalent' : 'roundedEquivalent';
  const caption =
    target === 0
      ? t('categories.target.countOnly')
      : t(`categories.target.${equivalentKey}`, { target: getTargetText(equivalent) });
  const errorMessage =
    error &&
    t(`categories.errors.target.${error}`, { max: TARGET_RANGE.max, example: formatNumber(EXAMPLE_TARGET) });

  return (
    <View style={styles.section}>
      <SectionTitle>{t('categories.target.label')}</SectionTitle>
      <SegmentedControl
        label={t('categories.target.period')}
        options={PERIODS.map((value) => ({ value, label: t(`categories.periods.${value}`) }))}
        value={period}
        onChange={(value) => onChange({ period: value })}
      />
      <Card style={styles.card}>
        <View style={styles.controls}>
          <View style={styles.amount}>
            <TargetInput
              ref={inputRef}
              aria-label={t('categories.target.label')}
              accessibilityHint={errorMessage ?? unit}
              value={targetText}
              isInvalid={!!error}
              onChangeText={(text) => onChange({ targetText: text })}
            />
            <Text scaleRole="control" color="textSecondary" style={styles.unit}>
              {unit}
            </Text>
          </View>
          <Stepper
            {...TARGET_RANGE}
            value={target}
            valueText={`${formatNumber(target)} ${unit}`}
            decrementLabel={t('categories.target.decrement')}
            incrementLabel={t('categories.target.increment')}
            onChange={(value) => onChange({ targetText: formatNumber(value) })}
          />
        </View>
        {!error && (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        )}
        {children}
      </Card>
      {!!errorMessage && <FieldError message={errorMessage} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing[2] },
  card: { gap: spacing[2], paddingVertical: spacing[3] },
  controls: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing[2] },
  amount: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing[2],
    rowGap: spacing[1],
  },
  // A unit that has less room than this moves under the number.
  unit: { flexGrow: 1, flexBasis: 88 },
});
