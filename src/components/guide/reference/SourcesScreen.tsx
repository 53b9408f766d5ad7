import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getSources } from '../../../content/sources';
import { Card, IconBadge, ListGroup, ListRow, ScrollScreen, spacing, Text } from '../../../design-system';
import { useLocale } from '../../../providers/LocaleProvider';
import { BackHeader } from '../../common/BackHeader';
import { ReferenceLinks } from '../ReferenceLinks';

export function SourcesScreen() {
  const { t } = useTranslation();
  const { introduction, sections } = getSources(useLocale().language);

  return (
    <ScrollScreen header={<BackHeader title={t('guide.links.sources')} />}>
      <Card style={styles.introduction}>
        <IconBadge icon="book-open" shape="circle" size={64} />
        <Text>{introduction}</Text>
      </Card>
      {sections.map(({ heading, entries }) => (
        <ListGroup key={heading} title={heading}>
          {entries.map(({ name, description }) => (
            <View key={name} style={styles.entry}>
              <ListRow title={name} subtitle={description} />
            </View>
          ))}
        </ListGroup>
      ))}
      <ReferenceLinks currentPage="sources" />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: spacing[3], padding: spacing[5] },
  entry: { paddingVertical: spacing[1] },
});
