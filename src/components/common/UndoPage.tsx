import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FooterBar, Screen, usePageContentStyle } from '../../design-system';
import { SNACKBAR_CLEARANCE, UndoSnackbar } from './UndoSnackbar';

interface UndoPageProps {
  header: ReactNode;
  footer: ReactNode;
  avoidsRowButtons?: boolean;
  children: ReactNode;
}

/** A scrolling page whose Undo snackbar floats above the footer, so that a second tap there cannot land on it. */
export function UndoPage({ header, footer, avoidsRowButtons, children }: UndoPageProps) {
  const contentStyle = usePageContentStyle(true);

  return (
    <Screen>
      {header}
      <View style={styles.body}>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>{children}</ScrollView>
        <UndoSnackbar avoidsRowButtons={avoidsRowButtons} />
      </View>
      <FooterBar>{footer}</FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
