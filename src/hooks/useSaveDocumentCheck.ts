import { useTranslation } from 'react-i18next';

import { useStores } from '../contexts/AppContext';
import type { DocumentCheck } from '../documents';
import type { Calculation } from '../explanation';
import { useHistoryErrorText } from './useHistoryErrorText';
import { useSnackbar } from './useSnackbar';
import { useSuggestedLabel } from './useSuggestedLabel';

/**
 * Returns the function that saves a check of `calculation`, and `calculation` too if it is not yet
 * saved. It replaces a check of the same id, and reports success or failure in the snackbar.
 */
export function useSaveDocumentCheck(
  calculation: Calculation,
): (check: DocumentCheck) => Promise<void> {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const label = useSuggestedLabel(calculation.input);
  const showSnackbar = useSnackbar();
  const getErrorText = useHistoryErrorText();

  return async (check) => {
    try {
      await history.getState().saveDocumentCheck(calculation, label, check);
      showSnackbar({ text: t('save.success') });
    } catch (error) {
      showSnackbar({ text: getErrorText(error) });
    }
  };
}
