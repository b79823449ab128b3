import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getHistoryErrorCode } from '../services/storage/historyError';

/** Returns the function that explains a rejected history action in the user's words. */
export function useHistoryErrorText(): (error: unknown) => string {
  const { t } = useTranslation('history');
  return useCallback((error) => t(`errors.${getHistoryErrorCode(error)}`), [t]);
}
