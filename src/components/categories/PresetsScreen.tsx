import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPresetText, presets, type PresetId } from '../../content/presets';
import { Button, Card, ListGroup, RadioRow, spacing, Text } from '../../design-system';
import { compareTargets, findCurrentPreset, type TargetComparison } from '../../domain/presetComparison';
import { useDiaryState, useDiaryStore } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { BackHeader } from '../common/BackHeader';
import { UndoPage } from '../common/UndoPage';
import { TargetComparisonRow } from './TargetComparisonRow';

interface ComparisonGroupProps {
  title: string;
  footer?: string;
  comparisons: TargetComparison[];
}

function ComparisonGroup({ comparisons, ...groupProps }: ComparisonGroupProps) {
  return (
    comparisons.length > 0 && (
      <ListGroup {...groupProps}>
        {comparisons.map((comparison) => (
          <TargetComparisonRow key={comparison.category.id} {...comparison} />
        ))}
      </ListGroup>
    )
  );
}

export function PresetsScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const categories = useDiaryState((state) => state.categories);
  const store = useDiaryStore();
  const currentPresetId = findCurrentPreset(categories, presets)?.id;
  const [selectedId, setSelectedId] = useState<PresetId>(currentPresetId ?? 'balanced');
  const selectedPreset = presets.find(({ id }) => id === selectedId);
  const selectedText = getPresetText(selectedId, language);
  const comparisons = selectedPreset ? compareTargets(categories, selectedPreset.targets) : [];
  const changes = comparisons.filter(({ isChanged }) => isChanged);
  const isInUse = selectedId === currentPresetId;

  /** Reads the store, because a second tap can arrive before the button is disabled. */
  function applySelectedPreset(): void {
    const state = store.getState();
    if (selectedPreset && selectedPreset !== findCurrentPreset(state.categories, presets)) {
      state.applyPreset(selectedPreset);
    }
  }

  return (
    <UndoPage
      header={<BackHeader title={t('categories.presets.title')} />}
      footer={
        <Button
          icon={isInUse ? 'check' : undefined}
          label={t(isInUse ? 'categories.list.presetInUse' : 'categories.presets.apply', {
            name: selectedText.name,
          })}
          disabled={isInUse}
          onPress={applySelectedPreset}
        />
      }
    >
      <View role="radiogroup" aria-label={t('categories.presets.group')}>
        <ListGroup>
          {presets.map(({ id }) => {
            const { name, summary } = getPresetText(id, language);
            return (
              <RadioRow
                key={id}
                title={id === currentPresetId ? t('categories.presets.nameInUse', { name }) : name}
                subtitle={summary}
                checked={id === selectedId}
                onPress={() => setSelectedId(id)}
              />
            );
          })}
        </ListGroup>
      </View>
      <ComparisonGroup
        title={t('categories.presets.changed', { count: changes.length })}
        footer={t('categories.presets.scope')}
        comparisons={changes}
      />
      <Card style={styles.basis}>
        <Text role="heading" variant="bodyStrong">
          {t('categories.presets.basis')}
        </Text>
        <Text variant="caption" color="textSecondary">
          {selectedText.basis}
        </Text>
      </Card>
      <ComparisonGroup
        title={t(isInUse ? 'categories.presets.current' : 'categories.presets.unchanged')}
        comparisons={comparisons.filter(({ isChanged }) => !isChanged)}
      />
    </UndoPage>
  );
}

const styles = StyleSheet.create({ basis: { gap: spacing[1] } });
