import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '../layouts/ActionButton';
import { AppText } from '../layouts/AppText';
import { AppDialog } from './AppDialog';

interface HelpDialogProps {
  title: string;
  text: string;
  onDismiss: () => void;
}

export function HelpDialog({ title, text, onDismiss }: HelpDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <AppDialog
      title={title}
      onDismiss={onDismiss}
      actions={<ActionButton mode="text" label={t('understood')} onPress={onDismiss} />}
    >
      <AppText variant="bodyLarge">{text}</AppText>
    </AppDialog>
  );
}
