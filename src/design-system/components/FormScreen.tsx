import { useState } from 'react';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FooterBar } from './FooterBar';
import { Screen } from './Screen';
import type { PageProps } from './ScrollScreen';
import { usePageContentStyle } from './usePageContentStyle';

/** Space under the caret for the rest of the focused field and its error. */
const CARET_CLEARANCE = 64;

/** A `ScrollScreen` that keeps the focused field and `footer` above the keyboard. Needs a `KeyboardProvider`. */
export function FormScreen({ header, footer, contentContainerStyle, ...scrollProps }: PageProps) {
  const insets = useSafeAreaInsets();
  const contentStyle = usePageContentStyle(!!footer);
  const [footerHeight, setFooterHeight] = useState(0);
  // The open keyboard covers the footer's safe-area padding.
  const visibleFooterHeight = Math.max(0, footerHeight - insets.bottom);

  return (
    <Screen>
      {header}
      <KeyboardAwareScrollView
        bottomOffset={visibleFooterHeight + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyle, contentContainerStyle]}
        {...scrollProps}
      />
      {!!footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <FooterBar onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
            {footer}
          </FooterBar>
        </KeyboardStickyView>
      )}
    </Screen>
  );
}
