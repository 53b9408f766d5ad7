import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getDishes, type Dish } from '../../../content/dishes';
import { Card, CheckboxRow, Icon, ListGroup, ListRow, spacing, Text } from '../../../design-system';
import { useLocale } from '../../../providers/LocaleProvider';
import { BackHeader } from '../../common/BackHeader';
import { CategoryBadge } from '../../common/CategoryBadge';
import { NotFoundScreen } from '../../common/NotFoundScreen';
import { openMixedDishesQuestion } from '../guideNavigation';
import { HiddenCategoryNotice } from '../HiddenCategoryNotice';
import { PlateChart } from '../PlateChart';
import { ROW_BADGE_SIZE } from '../rows/rowMetrics';
import { useCurrentDateLogging } from '../useCurrentDateLogging';
import { useDishParts } from '../useDishParts';
import { LogPage } from './LogPage';

const PLATE_SIZE = 148;

function DishDetail({ dish }: { dish: Dish }) {
  const { t } = useTranslation();
  const { getCategoryName, getFoodName, formatServings } = useLocale();
  const { logDishParts } = useCurrentDateLogging();
  const [excludedIndexes, setExcludedIndexes] = useState<readonly number[]>([]);
  const parts = useDishParts(dish);
  const includedParts = parts.filter((_, index) => !excludedIndexes.includes(index));

  function togglePart(index: number): void {
    setExcludedIndexes((indexes) =>
      indexes.includes(index) ? indexes.filter((otherIndex) => otherIndex !== index) : [...indexes, index],
    );
  }

  return (
    <LogPage
      header={<BackHeader title={dish.name} subtitle={t('guide.dish.kind')} />}
      logAction={{
        label: t('guide.dish.log'),
        disabled: includedParts.length === 0,
        onPress: () => logDishParts(includedParts),
      }}
    >
      <Card accessible style={styles.summary}>
        <PlateChart parts={parts} excludedIndexes={excludedIndexes} size={PLATE_SIZE}>
          <Icon name="utensils" size={24} color="textSecondary" />
        </PlateChart>
        <Text variant="heading" align="center" style={styles.portion}>
          {dish.portion}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t('guide.dish.estimate')}
        </Text>
      </Card>
      <ListGroup title={t('guide.dish.parts')} footer={t('guide.dish.partsFooter')}>
        {parts.map(({ category, food, servings }, index) => (
          <View key={index} style={styles.part}>
            <View style={styles.checkbox}>
              <CheckboxRow
                title={food ? getFoodName(food) : getCategoryName(category)}
                subtitle={[formatServings(servings), food && getCategoryName(category)]
                  .filter(Boolean)
                  .join(' · ')}
                checked={!excludedIndexes.includes(index)}
                onCheckedChange={() => togglePart(index)}
              />
            </View>
            <CategoryBadge category={category} size={ROW_BADGE_SIZE} />
          </View>
        ))}
      </ListGroup>
      {[...new Set(includedParts.map((part) => part.category))].map((category) => (
        <HiddenCategoryNotice key={category.id} category={category} />
      ))}
      <ListGroup>
        <ListRow
          icon="circle-question-mark"
          title={t('guide.search.mixedDishes')}
          onPress={openMixedDishesQuestion}
        />
      </ListGroup>
    </LogPage>
  );
}

export function DishDetailScreen() {
  const { language } = useLocale();
  const { dishId } = useLocalSearchParams<{ dishId: string }>();
  const dish = getDishes(language).find(({ id }) => id === dishId);
  return dish ? <DishDetail key={dish.id} dish={dish} /> : <NotFoundScreen />;
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', padding: spacing[5] },
  part: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing[4] },
  checkbox: { flex: 1 },
  portion: { paddingTop: spacing[3] },
});
