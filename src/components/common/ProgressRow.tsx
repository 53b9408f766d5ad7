import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  AddButton,
  createThemedStyles,
  Icon,
  PressableSurface,
  Text,
  useFontScale,
  useSwatchColors,
} from '../../design-system';
import type { CategoryProgress } from '../../domain/dayProgress';
import { CategoryBadge } from './CategoryBadge';
import { CategoryProgressBar } from './CategoryProgressBar';
import { useProgressText } from './useProgressText';

/** Room for "10.5", so that a longer count cannot wrap the line and move the + buttons below. */
const COUNT_WIDTH = 32;

interface ProgressRowProps {
  progress: CategoryProgress;
  /** Without it, the row is not a button. */
  onPress?: () => void;
  onAdd: () => void;
  onLongPressAdd?: () => void;
}

/** A category's count and bar beside its + button. Its height does not depend on the count. */
export function ProgressRow({ progress, onPress, onAdd, onLongPressAdd }: ProgressRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { solid, onSolid } = useSwatchColors(progress.category.color);
  const { name, count, suffix, spoken } = useProgressText()(progress);
  const countWidth = COUNT_WIDTH * useFontScale('control');

  const content = (
    <>
      <View>
        <CategoryBadge category={progress.category} />
        {progress.isMet && (
          <View style={[styles.check, { backgroundColor: solid }]}>
            <Icon name="check" size={10} strokeWidth={4} tintColor={onSolid} />
          </View>
        )}
      </View>
      <View style={styles.body}>
        <View style={styles.texts}>
          <Text variant="bodyStrong" scaleRole="control" style={styles.name}>
            {name}
          </Text>
          <View style={styles.fraction}>
            <Text
              variant="bodyStrong"
              scaleRole="control"
              align="right"
              tabular
              style={{ minWidth: countWidth }}
            >
              {count}
            </Text>
            {suffix !== '' && (
              <Text variant="caption" color="textSecondary" scaleRole="control" tabular style={styles.suffix}>
                {`\u00a0${suffix}`}
              </Text>
            )}
          </View>
        </View>
        <CategoryProgressBar progress={progress} />
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <PressableSurface
          aria-label={spoken}
          accessibilityHint={t('today.openEntriesHint')}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </PressableSurface>
      ) : (
        <View accessible aria-label={spoken} style={styles.content}>
          {content}
        </View>
      )}
      <AddButton
        label={t('common.addOneServing', { name })}
        color={progress.category.color}
        onPress={onAdd}
        onLongPress={onLongPressAdd}
        longPressLabel={t('today.chooseDetails')}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: spacing[3] },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    minHeight: 62,
    paddingVertical: spacing[2],
    paddingHorizontal: spacing[3],
  },
  check: {
    position: 'absolute',
    end: -spacing[1],
    bottom: -spacing[1],
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
  },
  body: { flex: 1, gap: spacing[1] + spacing[0.5] },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  name: { maxWidth: '100%' },
  fraction: { flexDirection: 'row', alignItems: 'baseline', maxWidth: '100%', marginStart: 'auto' },
  suffix: { flexShrink: 1 },
}));
