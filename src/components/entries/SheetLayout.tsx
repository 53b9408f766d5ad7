import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';

import { createThemedStyles, FooterBar, IconButton, sizes, spacing, Text } from '../../design-system';
import { navigateBack } from '../common/navigateBack';

interface SheetLayoutProps<Item> extends FlatListProps<Item> {
  leading: ReactNode;
  title: string;
  subtitle: string;
  footer?: ReactNode;
  listRef?: Ref<FlatList<Item>>;
}

/**
 * The content of a `formSheet` route. react-native-screens sizes a sheet's scroll view only when it
 * is the first of at most two children, so the header and the footer share one overlay.
 */
export function SheetLayout<Item>({
  leading,
  title,
  subtitle,
  footer,
  listRef,
  ...listProps
}: SheetLayoutProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [headerHeight, setHeaderHeight] = useState(sizes.touchTarget + spacing[8]);
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <FlatList
        ref={listRef}
        nestedScrollEnabled
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={[
          styles.content,
          { paddingTop: headerHeight, paddingBottom: footerHeight + spacing[4] },
        ]}
        {...listProps}
      />
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.overlay]}>
        <View style={styles.header} onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          {leading}
          <View style={styles.titles}>
            <Text role="heading" variant="heading" scaleRole="control">
              {title}
            </Text>
            <Text variant="caption" color="textSecondary" scaleRole="control">
              {subtitle}
            </Text>
          </View>
          <IconButton icon="x" label={t('common.close')} onPress={navigateBack} />
        </View>
        {!!footer && (
          <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </FooterBar>
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: sizes.pageMargin },
  overlay: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[3],
    paddingTop: spacing[5],
    paddingBottom: spacing[3],
    paddingHorizontal: sizes.pageMargin,
    backgroundColor: colors.background,
  },
  titles: { flex: 1 },
}));
