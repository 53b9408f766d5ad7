import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Callout, createThemedStyles, useFontScale } from '../../design-system';
import { useDiaryActions, useDiaryState } from '../../providers/DiaryProvider';

const PAGE_HEADER_HEIGHT = 56;

/**
 * Shows the write-failed and data-recovered banners above `children`. On Today they are an overlay
 * under the header, so that no + moves; elsewhere they take their own space and cover no control.
 */
export function StorageBannerLayout({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const headerHeight = PAGE_HEADER_HEIGHT * useFontScale('compact');
  const isOverlay = usePathname() === '/';
  const hasWriteFailed = useDiaryState((state) => state.hasWriteFailed);
  const hasRecoveredData = useDiaryState((state) => state.recoveredKeys.length > 0);
  const { flushWrites, dismissRecoveryNotice } = useDiaryActions();
  const hasBanner = hasWriteFailed || hasRecoveredData;
  const calloutStyle = isOverlay && styles.floating;

  return (
    <View style={styles.page}>
      {hasBanner && (
        <View
          style={[
            styles.banners,
            isOverlay ? [styles.overlay, { top: insets.top + headerHeight }] : { marginTop: insets.top },
          ]}
        >
          {hasWriteFailed && (
            <Callout
              tone="error"
              scaleRole="control"
              message={t('common.storage.writeFailed')}
              action={{ label: t('common.retry'), onPress: () => void flushWrites() }}
              style={calloutStyle}
            />
          )}
          {hasRecoveredData && (
            <Callout
              tone="error"
              icon="archive-restore"
              scaleRole="control"
              message={t('common.storage.recovered')}
              action={{ label: t('common.dismiss'), onPress: dismissRecoveryNotice }}
              style={calloutStyle}
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={hasBanner && !isOverlay ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows, sizes, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  banners: { gap: spacing[2], paddingVertical: spacing[1], paddingHorizontal: sizes.pageMargin },
  overlay: { position: 'absolute', start: 0, end: 0, zIndex: 1, pointerEvents: 'box-none' },
  floating: { boxShadow: shadows.floating },
}));
