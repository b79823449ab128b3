import type { ReactElement } from 'react';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useStores } from '../../contexts/AppContext';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';

export function AppSnackbar(): ReactElement | null {
  const { message, dismiss } = useStore(useStores().snackbar);
  useVoiceOverAnnouncement(message?.text);
  if (message === null) {
    return null;
  }
  return (
    <Snackbar key={message.text} visible action={message.action} onDismiss={dismiss}>
      {message.text}
    </Snackbar>
  );
}
