import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getLegalDocument, LEGAL_DOCUMENT_IDS } from '../../content/legal';
import { Button, CheckboxRow, IconBadge, ListGroup, spacing } from '../../design-system';
import { useLocale } from '../../providers/LocaleProvider';
import { DailyReminderRow } from '../reminders/DailyReminderRow';
import { ReminderAlerts } from '../reminders/ReminderAlerts';
import { OnboardingSlide } from './OnboardingSlide';

interface NoticeSlideProps {
  isAccepted: boolean;
  onAcceptedChange: (isAccepted: boolean) => void;
}

export function NoticeSlide({ isAccepted, onAcceptedChange }: NoticeSlideProps) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const badgeSize = Math.round(useWindowDimensions().height / 7);

  return (
    <OnboardingSlide
      title={t('onboarding.notice.title')}
      body={t('onboarding.notice.body')}
      artwork={
        <View style={styles.badge}>
          <IconBadge icon="heart-pulse" shape="circle" size={badgeSize} />
        </View>
      }
    >
      <ListGroup style={styles.options}>
        <CheckboxRow
          title={t('onboarding.notice.accept')}
          checked={isAccepted}
          onCheckedChange={onAcceptedChange}
        />
        <DailyReminderRow />
      </ListGroup>
      <ReminderAlerts />
      <View style={styles.links}>
        {LEGAL_DOCUMENT_IDS.map((documentId) => (
          <Button
            key={documentId}
            role="link"
            variant="text"
            size="small"
            label={getLegalDocument(documentId, language).title}
            onPress={() => router.navigate({ pathname: '/legal/[documentId]', params: { documentId } })}
          />
        ))}
      </View>
    </OnboardingSlide>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center' },
  options: { marginTop: spacing[1] },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
