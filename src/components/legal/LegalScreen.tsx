import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { getLegalDocument, LEGAL_DOCUMENT_IDS } from '../../content/legal';
import { Card, IconBadge, ScrollScreen, spacing, Text } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { BackHeader } from '../common/BackHeader';
import { NotFoundScreen } from '../common/NotFoundScreen';
import { LEGAL_DOCUMENT_ICONS } from './legalDocumentIcons';

export function LegalScreen() {
  const params = useLocalSearchParams<{ documentId: string }>();
  const { language } = useLocale();
  const documentId = LEGAL_DOCUMENT_IDS.find((id) => id === params.documentId);
  if (!documentId) {
    return <NotFoundScreen />;
  }

  const { title, summary, sections } = getLegalDocument(documentId, language);
  return (
    <ScrollScreen header={<BackHeader title={title} />}>
      <Card style={styles.summary}>
        <IconBadge icon={LEGAL_DOCUMENT_ICONS[documentId]} shape="circle" size={64} />
        <Text variant="bodyLarge" align="center">
          {summary}
        </Text>
      </Card>
      <Card style={styles.sections}>
        {sections.map(({ heading, body }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="bodyStrong">
              {heading}
            </Text>
            <Text color="textSecondary">{body}</Text>
          </View>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing[3], padding: spacing[6] },
  sections: { gap: spacing[5], padding: spacing[5] },
  section: { gap: spacing[1] },
});
