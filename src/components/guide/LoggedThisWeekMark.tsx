import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, spacing, Text } from '../../design-system';

export function LoggedThisWeekMark() {
  const { t } = useTranslation();
  return (
    <View style={styles.mark}>
      <Icon name="check" size={14} strokeWidth={2.5} color="primary" />
      <Text variant="caption" color="primary" scaleRole="control">
        {t('guide.loggedThisWeek')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing[0.5] },
});
