import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { IconBadge } from '../../design-system';
import { findCategory } from '../../domain/categories';
import { getArchivedStatus } from '../../domain/foods';
import { MAX_FOOD_NAME_LENGTH } from '../../domain/foodValidation';
import { useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { LimitedTextField } from '../common/LimitedTextField';
import { RestoreButton } from '../common/RestoreButton';
import type { FoodForm } from './useFoodForm';

interface FoodNameFieldProps {
  form: FoodForm;
  inputRef: ComponentProps<typeof LimitedTextField>['ref'];
}

const BADGE_SIZE = 48;

export function FoodNameField({ form, inputRef }: FoodNameFieldProps) {
  const { t } = useTranslation();
  const { getFoodName } = useLocale();
  const category = useDiaryState(({ categories }) => findCategory(categories, form.draft.categoryId));
  const error = form.errors.name;
  const duplicate = error?.type === 'duplicate' ? error.existingFood : undefined;

  function getErrorMessage(): string | undefined {
    if (duplicate) {
      const messageKey = duplicate.archived
        ? 'foods.errors.archivedDuplicate'
        : 'common.nameErrors.duplicate';
      return t(messageKey, { name: getFoodName(duplicate) });
    }
    return error?.type === 'empty' && form.isRejected ? t('common.nameErrors.empty') : undefined;
  }

  return (
    <>
      <LimitedTextField
        ref={inputRef}
        label={t('foods.editor.name')}
        placeholder={t('foods.editor.namePlaceholder')}
        leading={
          category ? (
            <CategoryBadge category={category} size={BADGE_SIZE} />
          ) : (
            <IconBadge icon="utensils" size={BADGE_SIZE} />
          )
        }
        lengthLimit={MAX_FOOD_NAME_LENGTH}
        value={form.draft.name}
        error={getErrorMessage()}
        onChangeText={(name) => form.updateDraft({ name })}
      />
      {duplicate?.archived && (
        <RestoreButton
          placement="field"
          name={getFoodName(duplicate)}
          status={getArchivedStatus(duplicate)}
          onPress={() => form.restoreDuplicate(duplicate.id)}
        />
      )}
    </>
  );
}
