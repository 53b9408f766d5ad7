import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { getFoodDetails } from '../../../content/foodCatalog';
import { EmptyState, IconButton, ScrollScreen } from '../../../design-system';
import { findCategory } from '../../../domain/categories';
import { useDiaryState } from '../../../providers/DiaryProvider';
import { useLocale } from '../../../providers/LocaleProvider';
import { BackHeader } from '../../common/BackHeader';
import { NotFoundScreen } from '../../common/NotFoundScreen';
import { useRetainedRecord } from '../../common/useRetainedRecord';
import { openFoodEditor } from '../guideNavigation';
import { HiddenCategoryNotice } from '../HiddenCategoryNotice';
import { useCurrentDateLogging } from '../useCurrentDateLogging';
import { CatalogFoodDetails } from './CatalogFoodDetails';
import { FoodServingCard } from './FoodServingCard';
import { LogPage } from './LogPage';

export function FoodDetailScreen() {
  const { t } = useTranslation();
  const { language, getFoodName, getCategoryName } = useLocale();
  const { foodId } = useLocalSearchParams<{ foodId: string }>();
  const storedFood = useDiaryState((state) => state.foodsById.get(foodId));
  const food = useRetainedRecord(foodId, storedFood);
  const category = useDiaryState((state) => findCategory(state.categories, food?.categoryId));
  const { logFood } = useCurrentDateLogging();

  if (!food || !category) {
    return <NotFoundScreen />;
  }

  const editAction = { label: t('guide.food.edit'), onPress: () => openFoodEditor(food.id) };

  if (food.archived || category.archived) {
    return (
      <ScrollScreen header={<BackHeader title={getFoodName(food)} />}>
        <EmptyState
          icon="eye-off"
          title={t('guide.food.hiddenTitle')}
          body={t('guide.food.hiddenBody')}
          action={editAction}
        />
      </ScrollScreen>
    );
  }

  const details = getFoodDetails(food.id, language);

  return (
    <LogPage
      header={
        <BackHeader
          title={getFoodName(food)}
          subtitle={getCategoryName(category)}
          trailing={<IconButton icon="pencil" {...editAction} />}
        />
      }
      logAction={{ label: t('guide.food.log'), onPress: () => logFood(food) }}
    >
      <FoodServingCard food={food} category={category} />
      <HiddenCategoryNotice category={category} />
      {details && <CatalogFoodDetails details={details} includesFirstLine={!!food.servingNote} />}
    </LogPage>
  );
}
