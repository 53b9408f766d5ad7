import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  Icon,
  IconButton,
  PageHeader,
  PressableSurface,
  Text,
} from '../../design-system';
import { addCalendarDays } from '../../domain/dates';
import type { LocalDate } from '../../domain/types';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';
import { useLocale } from '../../providers/LocaleProvider';

/** Extends the one-line link to a 44-point target without changing the header's height. */
const LINK_HIT_SLOP = { top: 18, bottom: 8 };

export function DayHeader({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatLongDate } = useLocale();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const { selectDate, selectCurrentDate } = useDiaryActions();
  const isCurrentDate = useDiaryState((state) => state.currentDate === date);

  const currentDateLink = (
    <PressableSurface
      aria-label={t('today.backToToday')}
      hitSlop={LINK_HIT_SLOP}
      onPress={selectCurrentDate}
      style={styles.link}
    >
      <Text variant="captionBold" color="onInfoContainer" scaleRole="control">
        {t('today.backToToday')}
      </Text>
      <Icon name="arrow-right" size={14} color="onInfoContainer" />
    </PressableSurface>
  );

  return (
    <View style={[{ paddingTop }, !isCurrentDate && styles.pastDay]}>
      <PageHeader
        title={isCurrentDate ? t('common.today') : formatLongDate(date)}
        subtitle={isCurrentDate ? formatLongDate(date) : currentDateLink}
        leadingAction={{
          label: t('today.previousDay'),
          onPress: () => selectDate(addCalendarDays(date, -1)),
        }}
        trailing={
          <IconButton
            icon="chevron-right"
            label={t('today.nextDay')}
            disabled={isCurrentDate}
            onPress={() => selectDate(addCalendarDays(date, 1))}
          />
        }
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  pastDay: {
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
    backgroundColor: colors.infoContainer,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: spacing[1] },
}));
