import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/AppContext';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';

/**
 * Paper pads the snackbar by the bottom inset. A nested provider measures that inset at the
 * snackbar's own position, where it is 0 above a footer or the tab bar.
 */
export function AppSnackbar(): ReactElement | null {
  const { message, dismiss } = useStore(useStores().snackbar);
  useVoiceOverAnnouncement(message?.text);
  if (message === null) {
    return null;
  }
  return (
    <SafeAreaProvider style={styles.anchor}>
      <Snackbar
        key={message.text}
        visible
        action={message.action}
        onDismiss={dismiss}
        wrapperStyle={styles.wrapper}
      >
        {message.text}
      </Snackbar>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', right: 0, bottom: 0, left: 0 },
  // Gives the provider its height. A view of zero height reports no insets.
  wrapper: { position: 'relative' },
});
