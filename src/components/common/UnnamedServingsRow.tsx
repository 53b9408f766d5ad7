import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../design-system';
import { sumBy } from '../../domain/numbers';
import type { DateRange, Entry } from '../../domain/types';
import { useLocale } from '../../providers/LocaleProvider';

/** States how many servings of `range` have no food, and opens the page that names them. Place it in a ListGroup. */
export function UnnamedServingsRow({
  entriesWithoutFood,
  range,
}: {
  entriesWithoutFood: readonly Entry[];
  range: DateRange;
}) {
  const { t } = useTranslation();
  const { formatNumber } = useLocale();
  const servings = sumBy(entriesWithoutFood, (entry) => entry.servings);
  return (
    <ListRow
      icon="pencil"
      title={t('entries.unnamed.count', { count: servings, amount: formatNumber(servings) })}
      subtitle={t('entries.unnamed.hint')}
      onPress={() => router.navigate({ pathname: '/assign-foods', params: { ...range } })}
    />
  );
}
