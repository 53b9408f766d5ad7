import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, type TextInput } from 'react-native';

import { Button, Callout, FormScreen } from '../../design-system';
import { MAX_PORTION_LENGTH } from '../../domain/customText';
import type { FoodDraft } from '../../domain/foodDraft';
import type { Food, FoodChanges } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';
import { BackHeader } from '../common/BackHeader';
import { LimitedTextField } from '../common/LimitedTextField';
import { useDismissRecordRoutes } from '../common/useDismissRecordRoutes';
import { FoodActions } from './FoodActions';
import { FoodCategoryPicker } from './FoodCategoryPicker';
import { FoodNameField } from './FoodNameField';
import { useFoodDeletion } from './useFoodDeletion';
import { useFoodForm } from './useFoodForm';

type Input = ComponentRef<typeof TextInput>;

/** Edits `food`, or creates a food when it is omitted. */
export function FoodEditor({ initialDraft, food }: { initialDraft: FoodDraft; food?: Food }) {
  const { t } = useTranslation();
  const { getFoodPortion } = useLocale();
  const form = useFoodForm(initialDraft, food);
  const dismissRecordRoutes = useDismissRecordRoutes();
  const deletion = useFoodDeletion((foodId) =>
    form.closeEditor({ navigate: () => dismissRecordRoutes(foodId) }),
  );
  const nameRef = useRef<Input>(null);
  const servingNoteRef = useRef<Input>(null);
  const catalogMeasure = food && getFoodPortion({ ...food, servingNote: null })?.measure;

  function submitForm(statusChanges?: FoodChanges): void {
    form.saveFood(statusChanges);
    // Focusing scrolls the first invalid field into view; the keyboard would cover the category chips.
    if (form.errors.name) {
      nameRef.current?.focus();
    } else if (form.errors.category) {
      Keyboard.dismiss();
    } else if (form.errors.servingNote) {
      servingNoteRef.current?.focus();
    }
  }

  return (
    <FormScreen
      header={<BackHeader title={t(food ? 'foods.editor.editTitle' : 'foods.editor.newTitle')} />}
      footer={
        <>
          {food && deletion.status === 'failed' && (
            <Callout
              tone="error"
              scaleRole="control"
              message={t('categories.deletion.readFailed')}
              action={{
                label: t('categories.deletion.retry'),
                onPress: () => void deletion.startDeletion(food),
              }}
              actionPosition="below"
            />
          )}
          <Button
            label={t('common.save')}
            disabled={deletion.status === 'busy'}
            onPress={() => submitForm()}
          />
        </>
      }
    >
      <FoodNameField form={form} inputRef={nameRef} />
      <FoodCategoryPicker form={form} savedCategoryId={food?.categoryId} />
      <LimitedTextField
        ref={servingNoteRef}
        hidesCounter
        label={t('foods.editor.servingNote')}
        placeholder={catalogMeasure ?? t('foods.editor.servingNotePlaceholder')}
        helperText={t('foods.editor.servingNoteHelp')}
        autoCapitalize="none"
        lengthLimit={MAX_PORTION_LENGTH}
        value={form.draft.servingNote}
        onChangeText={(servingNote) => form.updateDraft({ servingNote })}
      />
      {food && (
        <FoodActions
          food={food}
          form={form}
          deletion={deletion}
          onArchivedChange={(archived) => submitForm({ archived })}
        />
      )}
    </FormScreen>
  );
}
