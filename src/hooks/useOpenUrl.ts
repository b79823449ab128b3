import { openBrowserAsync } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './useSnackbar';

/** Returns the function that opens an official page in the browser. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => {
    openBrowserAsync(url).catch(() => showSnackbar({ text: t('linkFailed') }));
  };
}
