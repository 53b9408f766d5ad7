import { useTranslation } from 'react-i18next';

import { Card, EmptyState } from '../../design-system';
import { openNewFoodEditor } from './guideNavigation';

export function EmptyCategoryCard({
  categoryId,
  title,
  body,
}: {
  categoryId: string;
  title: string;
  body: string;
}) {
  const { t } = useTranslation();
  const action = { label: t('guide.addFood'), onPress: () => openNewFoodEditor({ categoryId }) };
  return (
    <Card>
      <EmptyState compact title={title} body={body} action={action} />
    </Card>
  );
}
