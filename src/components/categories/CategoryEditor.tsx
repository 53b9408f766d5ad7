import { useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { FormScreen } from '../../design-system';
import type { CategoryChanges } from '../../domain/categories';
import { RESTORE_CATEGORY_CHANGES } from '../../domain/categoryStatus';
import { MAX_PORTION_LENGTH } from '../../domain/customText';
import type { Category } from '../../domain/types';
import { BackHeader } from '../common/BackHeader';
import { LimitedTextField } from '../common/LimitedTextField';
import { useDismissRecordRoutes } from '../common/useDismissRecordRoutes';
import { AppearancePicker } from './AppearancePicker';
import { CategoryActions } from './CategoryActions';
import { CategoryEditorFooter } from './CategoryEditorFooter';
import { CategoryNameField } from './CategoryNameField';
import { TargetPreview } from './TargetPreview';
import { TargetSection } from './TargetSection';
import { useCategoryDeletion } from './useCategoryDeletion';
import { useCategoryForm } from './useCategoryForm';

type Input = ComponentRef<typeof TextInput>;

/** Edits `category`, or creates a category when it is omitted. */
export function CategoryEditor({ category }: { category?: Category }) {
  const { t } = useTranslation();
  const form = useCategoryForm(category);
  const { draft, errors, updateDraft } = form;
  const dismissRecordRoutes = useDismissRecordRoutes();
  const deletion = useCategoryDeletion((categoryId) =>
    form.closeEditor({ navigate: () => dismissRecordRoutes(categoryId) }),
  );
  const nameRef = useRef<Input>(null);
  const targetRef = useRef<Input>(null);
  const portionRef = useRef<Input>(null);
  // An emptied field is still being edited, so it is reported only after a rejected save.
  const targetError = draft.targetText === '' && !form.isRejected ? null : errors.target;

  function submitForm(statusChanges?: CategoryChanges): void {
    form.saveCategory(statusChanges);
    // Focusing scrolls the first invalid field into view.
    const invalidInputRef =
      (errors.name && nameRef) ?? (errors.target && targetRef) ?? (errors.portion && portionRef);
    if (invalidInputRef) {
      deletion.cancelDeletion();
      invalidInputRef.current?.focus();
    }
  }

  const archiveCategory = () => submitForm({ archived: true });

  return (
    <FormScreen
      header={
        <BackHeader title={t(category ? 'categories.editor.editTitle' : 'categories.editor.newTitle')} />
      }
      footer={
        <CategoryEditorFooter
          category={category}
          deletion={deletion}
          onSave={() => submitForm()}
          onArchive={archiveCategory}
        />
      }
    >
      <CategoryNameField form={form} inputRef={nameRef} />
      <TargetSection draft={draft} error={targetError} inputRef={targetRef} onChange={updateDraft}>
        {category && !errors.target && <TargetPreview category={category} fields={form.fields} />}
      </TargetSection>
      <AppearancePicker
        color={draft.color}
        icon={draft.icon}
        iconOptions={form.iconOptions}
        onChange={updateDraft}
      />
      <LimitedTextField
        ref={portionRef}
        hidesCounter
        label={t('categories.editor.portion')}
        placeholder={form.builtInPortion ?? t('categories.editor.portionPlaceholder')}
        autoCapitalize="none"
        lengthLimit={MAX_PORTION_LENGTH}
        value={draft.portion}
        onChangeText={(portion) => updateDraft({ portion })}
      />
      <CategoryActions
        category={category}
        form={form}
        deletion={deletion}
        onArchive={archiveCategory}
        onRestore={() => submitForm(RESTORE_CATEGORY_CHANGES)}
      />
    </FormScreen>
  );
}
