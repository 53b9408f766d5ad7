import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { FooterBar, Screen, spacing, usePageContentStyle } from '../../design-system';
import { BackHeader } from '../common/BackHeader';
import { UndoSnackbar } from '../common/UndoSnackbar';

interface UndoPageProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

/** A scrolling page whose Undo snackbar floats above the footer. */
export function UndoPage({ title, footer, children }: UndoPageProps) {
  const contentStyle = usePageContentStyle(true);

  return (
    <Screen>
      <BackHeader title={title} />
      <View style={styles.body}>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>{children}</ScrollView>
        <UndoSnackbar />
      </View>
      <FooterBar>{footer}</FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  // Lets the last row scroll clear of a one-line snackbar.
  content: { paddingBottom: spacing[12] + spacing[6] },
});
