import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useStores } from '../../contexts/AppContext';
import type { Calculation } from '../../explanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useHistoryEntry } from '../../hooks/useHistoryEntry';
import { useProGate } from '../../hooks/useProGate';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSuggestedLabel } from '../../hooks/useSuggestedLabel';
import { ActionButton } from '../layouts/ActionButton';
import { LabelDialog } from './LabelDialog';

export function SaveButton({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation('history');
  const { history } = useStores();
  const navigation = useAppNavigation();
  const runIfPro = useProGate();
  const showSnackbar = useSnackbar();
  const suggestedLabel = useSuggestedLabel(calculation.input);
  const isSaved = useHistoryEntry(calculation.id) !== undefined;
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function showHistoryShortcut(text: string): void {
    const openHistory = (): void => navigation.popTo('Tabs', { screen: 'History' });
    showSnackbar({ text, action: { label: t('save.view'), onPress: openHistory } });
  }

  async function saveCalculation(label: string): Promise<void> {
    await history.getState().saveCalculation(calculation, label);
    showHistoryShortcut(t('save.success'));
  }

  return (
    <>
      <ActionButton
        mode="outlined"
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        label={isSaved ? t('save.done') : t('save.action')}
        onPress={() =>
          runIfPro(() =>
            isSaved ? showHistoryShortcut(t('save.alreadySaved')) : setIsDialogOpen(true),
          )
        }
      />
      {isDialogOpen && (
        <LabelDialog
          title={t('save.title')}
          initialLabel={suggestedLabel}
          onSubmit={saveCalculation}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
