import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getPresetText, presets } from '../../content/presets';
import { Button, IconBadge, ListGroup, ListRow } from '../../design-system';
import {
  getCategoryStatus,
  RESTORE_CATEGORY_CHANGES,
  type CategoryStatus,
} from '../../domain/categoryStatus';
import { findCurrentPreset } from '../../domain/presetComparison';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';
import { BackHeader } from '../common/BackHeader';
import { RestoreButton } from '../common/RestoreButton';
import { UndoPage } from '../common/UndoPage';
import { ActiveCategoryList } from './ActiveCategoryList';
import { CategoryListRow } from './CategoryListRow';

const INACTIVE_STATUSES = ['hidden', 'archived'] as const;

export function ManageCategoriesScreen() {
  const { t } = useTranslation();
  const { language, getCategoryName } = useLocale();
  const categories = useDiaryState((state) => state.categories);
  const { updateCategory } = useDiaryActions();
  const currentPreset = findCurrentPreset(categories, presets);
  const listCategories = (status: CategoryStatus) =>
    categories.filter((category) => getCategoryStatus(category) === status);

  return (
    <UndoPage
      header={<BackHeader title={t('categories.list.title')} />}
      footer={
        <Button
          icon="plus"
          label={t('categories.editor.newTitle')}
          onPress={() => router.navigate('/categories/new')}
        />
      }
    >
      <ListGroup>
        <ListRow
          leading={<IconBadge icon="target" />}
          title={t('categories.presets.title')}
          subtitle={
            currentPreset
              ? t('categories.list.presetInUse', { name: getPresetText(currentPreset.id, language).name })
              : t('categories.list.presetsSummary')
          }
          onPress={() => router.navigate('/categories/presets')}
        />
      </ListGroup>
      <ActiveCategoryList categories={listCategories('active')} />
      {INACTIVE_STATUSES.filter((status) => listCategories(status).length > 0).map((status) => (
        <ListGroup
          key={status}
          title={t(`categories.list.${status}`)}
          footer={t(`categories.list.${status}Note`)}
        >
          {listCategories(status).map((category) => (
            <CategoryListRow
              key={category.id}
              category={category}
              trailing={
                <RestoreButton
                  placement="row"
                  name={getCategoryName(category)}
                  status={status}
                  onPress={() => updateCategory(category.id, RESTORE_CATEGORY_CHANGES)}
                />
              }
            />
          ))}
        </ListGroup>
      ))}
    </UndoPage>
  );
}
