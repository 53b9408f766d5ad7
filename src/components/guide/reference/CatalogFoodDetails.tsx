import { useTranslation } from 'react-i18next';

import type { FoodDetails } from '../../../content/foodCatalog';
import { Callout, ListGroup, ListRow } from '../../../design-system';
import { useLocale } from '../../../providers/LocaleProvider';
import { openSources } from '../guideNavigation';

interface CatalogFoodDetailsProps {
  details: FoodDetails;
  /** True when the user's note has replaced the first serving line at the top of the page. */
  includesFirstLine: boolean;
}

export function CatalogFoodDetails({ details, includesFirstLine }: CatalogFoodDetailsProps) {
  const { t } = useTranslation();
  const { formatServingAmount } = useLocale();
  const { idea, caution, sourceNames, usdaId } = details;
  const servingLines = details.servingLines.slice(includesFirstLine ? 0 : 1);

  return (
    <>
      {caution !== null && (
        <Callout icon="triangle-alert" title={t('guide.food.caution')} message={caution} />
      )}
      {servingLines.length > 0 && (
        <ListGroup title={t('guide.food.otherServings')}>
          {servingLines.map((line) => (
            <ListRow key={line.measure} title={line.measure} value={formatServingAmount(line)} />
          ))}
        </ListGroup>
      )}
      <ListGroup title={t('guide.food.idea')}>
        <ListRow icon="lightbulb" title={idea} />
      </ListGroup>
      <ListGroup title={t('guide.category.source')}>
        <ListRow
          icon="book-open"
          title={t('guide.food.guideline')}
          subtitle={sourceNames.join(', ')}
          onPress={openSources}
        />
        {usdaId !== null && (
          <ListRow
            icon="scale"
            title={t('guide.food.usda')}
            subtitle={t('guide.food.usdaRecord', { id: usdaId })}
            onPress={openSources}
          />
        )}
      </ListGroup>
    </>
  );
}
