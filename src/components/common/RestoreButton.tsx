import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button, fontScaleCaps, IconButton, spacing } from '../../design-system';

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
  const icon = status === 'hidden' ? 'eye' : 'archive-restore';
  const { fontScale } = useWindowDimensions();

  if (placement === 'field') {
    return <Button variant="tonal" size="small" icon={icon} label={fullLabel} onPress={onPress} />;
  }
  // At the largest text sizes the row's title needs the width of the label.
  if (fontScale > fontScaleCaps.control) {
    return <IconButton variant="tonal" icon={icon} label={fullLabel} onPress={onPress} />;
  }
  return (
    <Button
      variant="text"
      size="small"
      label={t(`categories.restore.${status}`)}
      aria-label={fullLabel}
      onPress={onPress}
      style={styles.rowButton}
    />
  );
}

const styles = StyleSheet.create({
  // The negative margin takes over the end padding of the row beside it.
  rowButton: { marginStart: -spacing[3], paddingHorizontal: spacing[2] },
});
