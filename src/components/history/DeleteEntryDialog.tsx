import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../contexts/AppContext';
import { useHistoryErrorText } from '../../hooks/useHistoryErrorText';
import { useSnackbar } from '../../hooks/useSnackbar';
import type { HistoryEntry } from '../../services/storage/historyStorage';
import { ConfirmDialog } from '../modals/ConfirmDialog';

interface DeleteEntryDialogProps {
  entry: HistoryEntry;
  onClose: () => void;
}

export function DeleteEntryDialog({ entry, onClose }: DeleteEntryDialogProps): ReactElement {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const showSnackbar = useSnackbar();
  const getErrorText = useHistoryErrorText();
  const descriptionKey = entry.checkCount > 0 ? 'descriptionWithChecks' : 'description';

  async function deleteEntry(): Promise<void> {
    onClose();
    try {
      await history.getState().deleteEntry(entry.id);
      showSnackbar({ text: t('delete.success') });
    } catch (error) {
      showSnackbar({ text: getErrorText(error) });
    }
  }

  return (
    <ConfirmDialog
      title={t('delete.title')}
      description={t(`delete.${descriptionKey}`, { label: entry.label })}
      confirmLabel={t('delete.action')}
      onConfirm={deleteEntry}
      onDismiss={onClose}
    />
  );
}
