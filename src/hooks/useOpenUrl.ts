import { openBrowserAsync, WebBrowserPresentationStyle } from 'expo-web-browser';
import { useTranslation } from 'react-i18next';

import { useSnackbar } from './useSnackbar';

/** Returns the function that opens an official page in the browser. */
export function useOpenUrl(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => {
    // At full screen, iOS would draw the app's white status bar over Safari's white toolbar.
    openBrowserAsync(url, { presentationStyle: WebBrowserPresentationStyle.PAGE_SHEET }).catch(() =>
      showSnackbar({ text: t('linkFailed') }),
    );
  };
}
