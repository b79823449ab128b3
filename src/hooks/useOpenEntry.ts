import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import { useAppNavigation } from './useAppNavigation';
import { useHistoryErrorText } from './useHistoryErrorText';
import { useSnackbar } from './useSnackbar';

/** Returns the function that opens the stored result of a History entry. */
export function useOpenEntry(): (entryId: string) => Promise<void> {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const navigation = useAppNavigation();
  const showSnackbar = useSnackbar();
  const getErrorText = useHistoryErrorText();

  return useCallback(
    async (entryId) => {
      try {
        const { calculation, unreadableCheckCount } = await history.getState().openEntry(entryId);
        navigation.navigate('Result', { calculation, isStored: true });
        if (unreadableCheckCount > 0) showSnackbar({ text: t('unreadableChecks') });
      } catch (error) {
        showSnackbar({ text: getErrorText(error) });
      }
    },
    [t, history, navigation, showSnackbar, getErrorText],
  );
}
