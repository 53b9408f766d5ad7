import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ListGroup, ListRow, SegmentedControl, spacing } from '../../design-system';
import { THEME_PREFERENCES } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';

export function AppearanceSection() {
  const { t } = useTranslation();
  const { updateSettings } = useDiaryActions();
  const selectedTheme = useDiaryState((state) => state.settings.theme);

  return (
    <ListGroup title={t('settings.appearance')}>
      <SegmentedControl
        label={t('settings.theme')}
        options={THEME_PREFERENCES.map((value) => ({ value, label: t(`settings.themes.${value}`) }))}
        value={selectedTheme}
        onChange={(theme) => updateSettings({ theme })}
        style={styles.themeControl}
      />
      <ListRow
        icon="languages"
        title={t('settings.language')}
        subtitle={t('settings.languageSource')}
        value={t('settings.currentLanguage')}
      />
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  themeControl: { margin: spacing[3] },
});
