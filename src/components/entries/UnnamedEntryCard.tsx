import { StyleSheet, View } from 'react-native';

import { Card, spacing, Text } from '../../design-system';
import { findCategory } from '../../domain/categories';
import { findIndexedEntry } from '../../domain/entries';
import type { Category, Entry } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { FrequentFoodChips } from '../common/FrequentFoodChips';
import { useEntryName } from '../common/useEntryName';
import { useDayLabel } from './useDayLabel';
import { useEntryDetails } from './useEntryDetails';

function FoodAssignmentCard({ entry, category }: { entry: Entry; category: Category }) {
  const { formatServings } = useLocale();
  const { updateEntry } = useDiaryActions();
  const name = useEntryName()(entry);
  const details = [useDayLabel(entry.date), ...useEntryDetails(entry)];

  return (
    <Card style={styles.card}>
      <View accessible style={styles.heading}>
        <CategoryBadge category={category} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{`${name} · ${formatServings(entry.servings)}`}</Text>
          <Text variant="caption" color="textSecondary">
            {details.join(' · ')}
          </Text>
        </View>
      </View>
      <FrequentFoodChips
        category={category}
        entry={entry}
        onSelectFood={(foodId) => updateEntry(entry, { foodId })}
      />
    </Card>
  );
}

/** Renders nothing once the entry has been removed. */
export function UnnamedEntryCard(reference: Pick<Entry, 'id' | 'date'>) {
  const entry = useDiaryState((state) => findIndexedEntry(state.entriesByMonth, reference)?.entry);
  const category = useDiaryState((state) => findCategory(state.categories, entry?.categoryId));
  return entry && category && <FoodAssignmentCard entry={entry} category={category} />;
}

const styles = StyleSheet.create({
  card: { gap: spacing[2], paddingBottom: spacing[3] },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing[3] },
  texts: { flex: 1 },
});
