import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { createThemedStyles, Icon, PressableSurface, spacing, Text } from '../../design-system';
import { TABS } from './tabs';

/** iOS has no trait for a tab, so VoiceOver would give it no role. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, emitter, navigateToTab, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();

  function selectTab(routeKey: string, isSelected: boolean): void {
    emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected) {
      navigateToTab(routeKey);
    }
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing[2]) }]}>
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ routeName }) => routeName === route.name);
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          tab && (
            <PressableSurface
              key={route.key}
              role={TAB_ROLE}
              aria-label={t(tab.labelKey)}
              aria-selected={isSelected}
              onPress={() => selectTab(route.key, isSelected)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon name={tab.icon} size={22} color={color} />
              </View>
              <Text variant="microStrong" color={color} scaleRole="compact" numberOfLines={1}>
                {t(tab.labelKey)}
              </Text>
            </PressableSurface>
          )
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing[2],
    borderTopWidth: 1,
    borderTopColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing[0.5], paddingTop: spacing[2] },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 56,
    height: 30,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
