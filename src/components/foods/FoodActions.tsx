import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Callout, ListGroup, ListRow, spacing } from '../../design-system';
import type { Food } from '../../domain/types';
import { ResetNotice } from '../common/ResetNotice';
import type { FoodDeletion } from './useFoodDeletion';
import type { FoodForm } from './useFoodForm';

interface FoodActionsProps {
  food: Food;
  form: FoodForm;
  deletion: FoodDeletion;
  onArchivedChange: (archived: boolean) => void;
}

/** Hide and reset for a built-in, delete for a custom food, and restore for either. */
export function FoodActions({ food, form, deletion, onArchivedChange }: FoodActionsProps) {
  const { t } = useTranslation();
  const isBusy = deletion.status === 'busy';

  return (
    <ListGroup footer={t(food.builtIn ? 'foods.editor.builtInNote' : 'foods.editor.customNote')}>
      {food.archived && (
        <ListRow
          icon={food.builtIn ? 'eye' : 'archive-restore'}
          title={t(food.builtIn ? 'foods.editor.show' : 'foods.editor.restore')}
          subtitle={t('foods.editor.restoreDetails')}
          chevron={false}
          disabled={isBusy}
          onPress={() => onArchivedChange(false)}
        />
      )}
      {food.builtIn && !food.archived && (
        <ListRow
          icon="eye-off"
          title={t('foods.editor.hide')}
          subtitle={t('foods.editor.hideDetails')}
          chevron={false}
          onPress={() => onArchivedChange(true)}
        />
      )}
      {form.canReset && (
        <ListRow
          icon="rotate-ccw"
          title={t('foods.editor.reset')}
          subtitle={t('foods.editor.resetDetails')}
          chevron={false}
          onPress={form.resetDraft}
        />
      )}
      {form.isResetPending && <ResetNotice />}
      {!food.builtIn && (
        <ListRow
          destructive
          icon="trash"
          title={t('foods.editor.delete')}
          chevron={false}
          disabled={isBusy}
          onPress={() => void deletion.startDeletion(food)}
        />
      )}
      {deletion.status === 'stillReferenced' && (
        <Callout tone="error" message={t('foods.deletion.stillReferenced')} style={styles.notice} />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing[3] },
});
