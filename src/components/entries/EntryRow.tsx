import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, PressableSurface, spacing, Text } from '../../design-system';
import type { Entry } from '../../domain/types';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { openLogSheet } from '../common/openLogSheet';
import { useEntryName } from '../common/useEntryName';
import { SwipeToDelete } from './SwipeToDelete';
import { useEntryDetails } from './useEntryDetails';

export function EntryRow({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { formatNumber, formatServings } = useLocale();
  const { deleteEntry } = useDiaryActions();
  const name = useEntryName()(entry);
  const details = useEntryDetails(entry);
  const hasFood = entry.foodId !== null;

  return (
    <SwipeToDelete testID={`swipe-${entry.id}`} onDelete={() => deleteEntry(entry)}>
      <Card padded={false} style={styles.card}>
        <PressableSurface
          aria-label={[name, formatServings(entry.servings), ...details].join(', ')}
          accessibilityHint={t(hasFood ? 'entries.editHint' : 'entries.assignFood')}
          onPress={() => openLogSheet({ categoryId: entry.categoryId, date: entry.date, entryId: entry.id })}
          style={styles.content}
        >
          <View style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            {(!hasFood || details.length > 0) && (
              <Text variant="caption" color="textSecondary">
                {!hasFood && (
                  <Text variant="captionBold" color="primary">
                    {t('entries.assignFood')}
                  </Text>
                )}
                {(hasFood ? details : ['', ...details]).join(' · ')}
              </Text>
            )}
          </View>
          <Text variant="bodyStrong" scaleRole="control" tabular>
            {formatNumber(entry.servings)}
          </Text>
        </PressableSurface>
        <IconButton
          variant="plain"
          icon="trash"
          label={t('entries.deleteEntry', { name })}
          onPress={() => deleteEntry(entry)}
        />
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing[3] },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: 68,
    paddingVertical: spacing[3],
    paddingStart: spacing[5],
    paddingEnd: spacing[2],
  },
  texts: { flex: 1 },
});
