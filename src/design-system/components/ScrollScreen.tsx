import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

import { FooterBar } from './FooterBar';
import { Screen } from './Screen';
import { usePageContentStyle } from './usePageContentStyle';

export interface PageProps extends ScrollViewProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** The content of a `FooterBar`, which stays below the scrolling content. */
  footer?: ReactNode;
}

/** A scrolling page with the page margin and a gap between its children. */
export function ScrollScreen({
  header,
  footer,
  hasTabBar = false,
  contentContainerStyle,
  ...scrollProps
}: PageProps & { hasTabBar?: boolean }) {
  const contentStyle = usePageContentStyle(hasTabBar || !!footer);

  return (
    <Screen>
      {header}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        {...scrollProps}
      />
      {!!footer && <FooterBar>{footer}</FooterBar>}
    </Screen>
  );
}
