import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';
import { AppDialog } from './AppDialog';

interface ConfirmDialogProps {
  title: string;
  description: string;
  confirmLabel: string;
  onConfirm: () => void;
  onDismiss: () => void;
}

export function ConfirmDialog({
  title,
  description,
  confirmLabel,
  onConfirm,
  onDismiss,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={
        <>
          <ActionButton mode="text" label={t('cancel')} onPress={onDismiss} />
          <ActionButton mode="text" label={confirmLabel} onPress={onConfirm} />
        </>
      }
    >
      <AppText variant="bodyLarge" color="secondaryText">
        {description}
      </AppText>
    </AppDialog>
  );
}
