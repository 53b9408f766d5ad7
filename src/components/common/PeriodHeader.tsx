import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  createThemedStyles,
  Icon,
  IconButton,
  PageHeader,
  PressableSurface,
  Text,
  type Action,
} from '../../design-system';

interface PeriodHeaderProps {
  /** The formatted day or week. */
  periodText: string;
  isCurrentPeriod: boolean;
  /** The title of the current period, such as "Today". */
  currentTitle: string;
  previousAction: Action;
  nextAction: Action;
  returnAction: Action;
}

/** Steps through days or weeks, never into the future. It includes the top safe area, and is tinted for a past period. */
export function PeriodHeader({
  periodText,
  isCurrentPeriod,
  currentTitle,
  previousAction,
  nextAction,
  returnAction,
}: PeriodHeaderProps) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;

  const returnLink = (
    <PressableSurface aria-label={returnAction.label} onPress={returnAction.onPress} style={styles.link}>
      <Text variant="captionBold" color="onInfoContainer" scaleRole="control">
        {returnAction.label}
      </Text>
      <Icon name="arrow-right" size={14} color="onInfoContainer" />
    </PressableSurface>
  );

  return (
    <View style={[styles.header, { paddingTop }, !isCurrentPeriod && styles.pastPeriod]}>
      <PageHeader
        title={isCurrentPeriod ? currentTitle : periodText.charAt(0).toUpperCase() + periodText.slice(1)}
        subtitle={isCurrentPeriod ? periodText : returnLink}
        leadingAction={previousAction}
        trailing={<IconButton icon="chevron-right" disabled={isCurrentPeriod} {...nextAction} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing, typography }) => ({
  header: { borderBottomStartRadius: radii.card, borderBottomEndRadius: radii.card },
  pastPeriod: { backgroundColor: colors.infoContainer },
  // The link extends over the title to make a 44-point target without changing the header's height.
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[1],
    marginTop: -typography.heading.lineHeight,
    paddingTop: typography.heading.lineHeight,
    marginBottom: -spacing[1],
    paddingBottom: spacing[1],
  },
}));
