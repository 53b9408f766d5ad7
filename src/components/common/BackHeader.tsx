import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '../../design-system';
import { navigateBack } from './navigateBack';

/** The header of a pushed page. */
export function BackHeader(headerProps: Omit<ComponentProps<typeof PageHeader>, 'leadingAction'>) {
  const { t } = useTranslation();
  return <PageHeader leadingAction={{ label: t('common.back'), onPress: navigateBack }} {...headerProps} />;
}
