import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getLegalDocument, type LegalDocumentId } from '../../content/legal';
import { BrandMark, LargeTitle, ListGroup, ListRow, ScrollScreen, spacing, Text } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { LEGAL_DOCUMENT_ICONS } from '../legal/legalDocumentIcons';
import { AppearanceSection } from './AppearanceSection';
import { DiarySection } from './DiarySection';

const LEGAL_ROW_ORDER: LegalDocumentId[] = ['medical-notice', 'privacy', 'terms'];

export function SettingsScreen() {
  const { t } = useTranslation();
  const { language } = useLocale();

  return (
    <ScrollScreen hasTabBar>
      <LargeTitle>{t('common.tabs.settings')}</LargeTitle>
      <DiarySection />
      <AppearanceSection />
      <ListGroup title={t('settings.about')}>
        {LEGAL_ROW_ORDER.map((documentId) => (
          <ListRow
            key={documentId}
            icon={LEGAL_DOCUMENT_ICONS[documentId]}
            title={getLegalDocument(documentId, language).title}
            onPress={() => router.navigate({ pathname: '/legal/[documentId]', params: { documentId } })}
          />
        ))}
        <ListRow
          icon="book-open"
          title={t('settings.sources')}
          onPress={() => router.navigate('/reference/sources')}
        />
      </ListGroup>
      <ListGroup title={t('settings.data')}>
        <ListRow icon="smartphone" title={t('settings.storageTitle')} subtitle={t('settings.storageBody')} />
        <ListRow
          destructive
          icon="trash"
          title={t('settings.erase.title')}
          onPress={() => router.navigate('/erase')}
        />
      </ListGroup>
      <View style={styles.version}>
        <BrandMark size={32} />
        <Text variant="caption" color="textSecondary">
          {t('settings.version', { version: Constants.expoConfig?.version })}
        </Text>
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  version: { alignItems: 'center', gap: spacing[2], paddingTop: spacing[3] },
});
