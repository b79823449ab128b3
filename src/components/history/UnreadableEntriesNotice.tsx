import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { SPACING } from '../../constants/spacing';
import { useStores } from '../../contexts/AppContext';
import { useHistoryErrorText } from '../../hooks/useHistoryErrorText';
import { useSnackbar } from '../../hooks/useSnackbar';
import { ActionButton } from '../layouts/ActionButton';
import { ContentColumn } from '../layouts/ContentColumn';
import { Notice } from '../layouts/Notice';
import { ConfirmDialog } from '../modals/ConfirmDialog';

export function UnreadableEntriesNotice(): ReactElement | null {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const count = useStore(history, (state) => state.unreadableEntryCount);
  const showSnackbar = useSnackbar();
  const getErrorText = useHistoryErrorText();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  async function deleteEntries(): Promise<void> {
    setIsDialogOpen(false);
    try {
      await history.getState().deleteUnreadableEntries();
      showSnackbar({ text: t('deleteUnreadable.success', { count }) });
    } catch (error) {
      showSnackbar({ text: getErrorText(error) });
    }
  }

  if (count === 0) return null;
  return (
    <ContentColumn style={styles.column}>
      <Notice tone="warning" text={t('unreadableEntries', { count })}>
        <ActionButton
          mode="outlined"
          label={t('deleteUnreadable.action', { count })}
          onPress={() => setIsDialogOpen(true)}
        />
      </Notice>
      {isDialogOpen && (
        <ConfirmDialog
          title={t('deleteUnreadable.title', { count })}
          description={t('deleteUnreadable.description', { count })}
          confirmLabel={t('delete.action')}
          onConfirm={deleteEntries}
          onDismiss={() => setIsDialogOpen(false)}
        />
      )}
    </ContentColumn>
  );
}

const styles = StyleSheet.create({
  column: { paddingVertical: SPACING.sm },
});
