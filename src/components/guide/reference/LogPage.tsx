import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, FooterBar, Screen, usePageContentStyle, type Action } from '../../../design-system';
import { SNACKBAR_CLEARANCE, UndoSnackbar } from '../../common/UndoSnackbar';
import { LoggingUnavailableNotice } from '../LoggingUnavailableNotice';
import { useCurrentMonthStatus } from '../useCurrentDateLogging';

interface LogPageProps {
  header: ReactNode;
  logAction: Action & { disabled?: boolean };
  children: ReactNode;
}

/** A page whose main button logs. Undo appears above that button, so a second tap cannot land on it. */
export function LogPage({ header, logAction, children }: LogPageProps) {
  const contentStyle = usePageContentStyle(true);
  const canLog = useCurrentMonthStatus().loadStatus === 'ready';

  return (
    <Screen>
      {header}
      <View style={styles.body}>
        <ScrollView contentContainerStyle={[contentStyle, styles.content]}>
          <LoggingUnavailableNotice />
          {children}
        </ScrollView>
        <UndoSnackbar />
      </View>
      <FooterBar>
        <Button icon="plus" {...logAction} disabled={logAction.disabled || !canLog} />
      </FooterBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { paddingBottom: SNACKBAR_CLEARANCE },
});
