import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { getCategoryStatus } from '../../domain/categoryStatus';
import { MAX_CATEGORY_NAME_LENGTH } from '../../domain/categoryValidation';
import { useLocale } from '../../providers/LocaleProvider';
import { CategoryBadge } from '../common/CategoryBadge';
import { LimitedTextField } from '../common/LimitedTextField';
import { RestoreButton } from '../common/RestoreButton';
import type { CategoryForm } from './useCategoryForm';

interface CategoryNameFieldProps {
  form: CategoryForm;
  inputRef: ComponentProps<typeof LimitedTextField>['ref'];
}

export function CategoryNameField({ form, inputRef }: CategoryNameFieldProps) {
  const { t } = useTranslation();
  const { getCategoryName } = useLocale();
  const error = form.errors.name;
  const duplicate =
    error?.type === 'duplicate'
      ? {
          id: error.existingCategory.id,
          name: getCategoryName(error.existingCategory),
          status: getCategoryStatus(error.existingCategory),
        }
      : undefined;
  const emptyMessage = error?.type === 'empty' && form.isRejected ? t('common.nameErrors.empty') : undefined;

  return (
    <>
      <LimitedTextField
        ref={inputRef}
        label={t('categories.editor.name')}
        placeholder={t('categories.editor.namePlaceholder')}
        leading={<CategoryBadge category={form.draft} size={48} />}
        lengthLimit={MAX_CATEGORY_NAME_LENGTH}
        value={form.draft.name}
        error={
          duplicate
            ? t(`categories.errors.duplicate.${duplicate.status}`, { name: duplicate.name })
            : emptyMessage
        }
        onChangeText={(name) => form.updateDraft({ name })}
      />
      {duplicate && duplicate.status !== 'active' && (
        <RestoreButton
          placement="field"
          name={duplicate.name}
          status={duplicate.status}
          onPress={() => form.restoreDuplicate(duplicate.id)}
        />
      )}
    </>
  );
}
