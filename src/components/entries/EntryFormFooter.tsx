import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, spacing, Text } from '../../design-system';
import type { CategoryProgress } from '../../domain/dayProgress';
import type { Entry } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import type { EntryFields } from '../../store/entriesSlice';
import { useEntryName } from '../common/useEntryName';
import { useProgressText } from '../common/useProgressText';

interface EntryFormFooterProps {
  progress: CategoryProgress;
  fields: EntryFields;
  /** The entry being edited, as it is stored. */
  entry: Entry | undefined;
  canSave: boolean;
  onSubmit: () => void;
}

export function EntryFormFooter({ progress, fields, entry, canSave, onSubmit }: EntryFormFooterProps) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const name = useEntryName()({ categoryId: progress.category.id, foodId: fields.foodId });
  const replacedServings = entry?.categoryId === progress.category.id ? entry.servings : 0;
  const servings = progress.servings - replacedServings + fields.servings;
  const { count, suffix } = useProgressText()({ ...progress, servings });

  return (
    <View style={styles.footer}>
      <View accessible style={styles.column}>
        <Text variant="bodyStrong" scaleRole="control" numberOfLines={2}>
          {`${name} · ${formatNumber(fields.servings)}`}
        </Text>
        <Text variant="caption" color="textSecondary" scaleRole="control">
          {canSave
            ? t('entries.sheet.preview', { progress: `${count} ${suffix}`.trim() })
            : t('entries.sheet.unresolvedSearch')}
        </Text>
      </View>
      <Button
        label={t(entry ? 'common.save' : 'entries.sheet.add')}
        disabled={!canSave}
        onPress={onSubmit}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  column: { flex: 1, paddingStart: spacing[1] },
  button: { minWidth: '44%' },
});
