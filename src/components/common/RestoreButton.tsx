import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, spacing } from '../../design-system';

interface RestoreButtonProps {
  /** The name of the category or food. */
  name: string;
  status: 'hidden' | 'archived';
  /** `row` shows only the verb; `field` also shows `name`, under a duplicate-name error. */
  placement: 'row' | 'field';
  onPress: () => void;
}

export function RestoreButton({ name, status, placement, onPress }: RestoreButtonProps) {
  const { t } = useTranslation();
  const fullLabel = t(`categories.restore.${status}Name`, { name });

  return placement === 'row' ? (
    <Button
      variant="text"
      size="small"
      label={t(`categories.restore.${status}`)}
      aria-label={fullLabel}
      onPress={onPress}
      style={styles.rowButton}
    />
  ) : (
    <Button
      variant="tonal"
      size="small"
      icon={status === 'hidden' ? 'eye' : 'archive-restore'}
      label={fullLabel}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ rowButton: { paddingHorizontal: spacing[2] } });
