import { memo } from 'react';

import type { Dish } from '../../../content/dishes';
import { ListRow } from '../../../design-system';
import { openDishDetail } from '../guideNavigation';
import { PlateChart } from '../PlateChart';
import { useDishParts } from '../useDishParts';
import { ROW_BADGE_SIZE } from './rowMetrics';

export const DishRow = memo(function DishRow({ dish }: { dish: Dish }) {
  const parts = useDishParts(dish);
  return (
    <ListRow
      leading={<PlateChart parts={parts} size={ROW_BADGE_SIZE} />}
      title={dish.name}
      subtitle={dish.portion}
      onPress={() => openDishDetail(dish.id)}
    />
  );
});
