import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPresetText, presets, type PresetId } from '../../content/presets';
import { Button, Callout, ListGroup, RadioRow } from '../../design-system';
import { compareTargets, findCurrentPreset, type TargetComparison } from '../../domain/presetComparison';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { TargetComparisonRow } from './TargetComparisonRow';
import { UndoPage } from './UndoPage';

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
  const { applyPreset } = useDiaryActions();
  const currentPresetId = findCurrentPreset(categories, presets)?.id;
  const [selectedId, setSelectedId] = useState<PresetId>(currentPresetId ?? 'balanced');
  const selectedPreset = presets.find(({ id }) => id === selectedId);
  const selectedText = getPresetText(selectedId, language);
  const comparisons = selectedPreset ? compareTargets(categories, selectedPreset.targets) : [];
  const changes = comparisons.filter(({ isChanged }) => isChanged);
  const isInUse = selectedId === currentPresetId;

  return (
    <UndoPage
      title={t('categories.presets.title')}
      footer={
        <Button
          icon={isInUse ? 'check' : undefined}
          label={t(isInUse ? 'categories.list.presetInUse' : 'categories.presets.apply', {
            name: selectedText.name,
          })}
          disabled={isInUse}
          onPress={() => selectedPreset && applyPreset(selectedPreset)}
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
      <Callout icon="book-open" title={t('categories.presets.basis')} message={selectedText.basis} />
      <ComparisonGroup
        title={t(isInUse ? 'categories.presets.current' : 'categories.presets.unchanged')}
        comparisons={comparisons.filter(({ isChanged }) => !isChanged)}
      />
    </UndoPage>
  );
}
