import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  Button,
  Callout,
  createThemedStyles,
  FormScreen,
  Icon,
  ListGroup,
  ListRow,
  Text,
  TextField,
} from '../../design-system';
import { matchesConfirmationWord } from '../../domain/confirmationWord';
import { useDiaryActions } from '../../providers/DiaryProvider';
import { BackHeader } from '../common/BackHeader';

const ERASED_ITEMS = [
  { id: 'entries', icon: 'calendar-days' },
  { id: 'customItems', icon: 'apple' },
  { id: 'settings', icon: 'target' },
  { id: 'reminders', icon: 'bell' },
] as const;

/** After a successful erase, the route guard replaces this page with onboarding. */
export function EraseScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { eraseDataAndNotifications } = useDiaryActions();
  const [typedText, setTypedText] = useState('');
  const [showsMismatch, setShowsMismatch] = useState(false);
  const [status, setStatus] = useState<'idle' | 'erasing' | 'failed'>('idle');
  const word = t('settings.erase.word');
  const isConfirmed = matchesConfirmationWord(typedText, word);

  function eraseData(): void {
    Keyboard.dismiss();
    setStatus('erasing');
    eraseDataAndNotifications().catch(() => setStatus('failed'));
  }

  const footer = (
    <>
      {status === 'failed' && (
        <Callout tone="error" scaleRole="control" message={t('settings.erase.failed')} />
      )}
      <Button
        variant="destructive"
        label={t('settings.erase.confirm')}
        disabled={!isConfirmed}
        busy={status === 'erasing'}
        onPress={eraseData}
      />
    </>
  );

  return (
    <FormScreen header={<BackHeader title={t('settings.erase.title')} />} footer={footer}>
      <View style={styles.summary}>
        <View style={styles.badge}>
          <Icon name="trash" size={30} color="onErrorContainer" />
        </View>
        <Text role="heading" variant="heading" align="center">
          {t('settings.erase.heading')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('settings.erase.body')}
        </Text>
      </View>
      <ListGroup title={t('settings.erase.listTitle')}>
        {ERASED_ITEMS.map(({ id, icon }) => (
          <ListRow key={id} icon={icon} title={t(`settings.erase.items.${id}`)} />
        ))}
      </ListGroup>
      <TextField
        label={t('settings.erase.prompt', { word })}
        value={typedText}
        placeholder={word}
        error={showsMismatch ? t('settings.erase.mismatch', { word }) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onChangeText={(text) => {
          setTypedText(text);
          setShowsMismatch(false);
        }}
        onBlur={() => setShowsMismatch(typedText !== '' && !isConfirmed)}
      />
    </FormScreen>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  summary: { alignItems: 'center', gap: spacing[1], padding: spacing[2] },
  badge: {
    marginBottom: spacing[2],
    padding: spacing[4],
    borderRadius: radii.pill,
    backgroundColor: colors.errorContainer,
  },
}));
