import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getDishes } from '../../../content/dishes';
import { CardSegment, Screen, usePageContentStyle } from '../../../design-system';
import { useLocale } from '../../../providers/LocaleProvider';
import { BackHeader } from '../../common/BackHeader';
import { DishRow } from '../rows/DishRow';

export function DishListScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();
  const contentStyle = usePageContentStyle(false);
  const dishes = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...getDishes(language)].sort((first, second) => collator.compare(first.name, second.name));
  }, [language]);

  return (
    <Screen>
      <BackHeader title={t('guide.links.dishes')} />
      <FlatList
        data={dishes}
        renderItem={({ item: dish, index }) => (
          <CardSegment index={index} rowCount={dishes.length}>
            <DishRow dish={dish} />
          </CardSegment>
        )}
        contentContainerStyle={[contentStyle, styles.content]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
