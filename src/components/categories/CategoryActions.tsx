import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchRow } from '../../design-system';
import type { Category } from '../../domain/types';
import { ResetNotice } from '../common/ResetNotice';
import type { CategoryDeletion } from './useCategoryDeletion';
import type { CategoryForm } from './useCategoryForm';

interface CategoryActionsProps {
  category?: Category;
  form: CategoryForm;
  deletion: CategoryDeletion;
  onArchive: () => void;
  onRestore: () => void;
}

/** The visibility switch, then reset for a built-in, or archive and delete for a custom category. */
export function CategoryActions({ category, form, deletion, onArchive, onRestore }: CategoryActionsProps) {
  const { t } = useTranslation();
  const isBusy = deletion.state.status === 'busy';
  const isCustom = category?.builtIn === false;

  return (
    <ListGroup footer={category?.builtIn ? t('categories.editor.builtInNote') : undefined}>
      {category?.archived ? (
        <ListRow
          icon="archive-restore"
          title={t('categories.editor.restore')}
          subtitle={t('categories.editor.restoreDetails')}
          chevron={false}
          disabled={isBusy}
          onPress={onRestore}
        />
      ) : (
        <SwitchRow
          icon="eye"
          title={t('categories.editor.active')}
          value={form.draft.active}
          onValueChange={(active) => form.updateDraft({ active })}
        />
      )}
      {category?.builtIn && form.canReset && (
        <ListRow
          icon="rotate-ccw"
          title={t('categories.editor.reset')}
          subtitle={t('categories.editor.resetDetails')}
          chevron={false}
          onPress={form.resetDraft}
        />
      )}
      {form.isResetPending && <ResetNotice />}
      {isCustom && !category.archived && (
        <ListRow
          icon="archive"
          title={t('categories.editor.archive')}
          subtitle={t('categories.editor.archiveDetails')}
          chevron={false}
          disabled={isBusy}
          onPress={onArchive}
        />
      )}
      {isCustom && (
        <ListRow
          destructive
          icon="trash"
          title={t('categories.editor.delete')}
          chevron={false}
          disabled={isBusy}
          onPress={() => deletion.startDeletion(category)}
        />
      )}
    </ListGroup>
  );
}
