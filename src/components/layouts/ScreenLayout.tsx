import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColorStyles } from '../../hooks/useColorStyles';
import { AppSnackbar } from '../modals/AppSnackbar';

interface ScreenLayoutProps {
  appBar: ReactNode;
  /** A `ScrollContent`, a list or a `StateMessage`. */
  children: ReactNode;
  /** Stays at the bottom, below the snackbar. Usually an `ActionBar`. */
  footer?: ReactNode;
}

export function ScreenLayout({ appBar, children, footer }: ScreenLayoutProps): ReactElement {
  const { fills } = useColorStyles();
  return (
    <View style={[styles.fill, fills.background]}>
      {appBar}
      <View style={styles.fill}>
        {children}
        <FocusedSnackbar />
      </View>
      {footer}
    </View>
  );
}

/** Only the focused screen draws the snackbar, so that it never covers that screen's footer. */
function FocusedSnackbar(): ReactElement | null {
  return useIsFocused() ? <AppSnackbar /> : null;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
