import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../layouts/ActionBar';
import { ScreenLayout } from '../layouts/ScreenLayout';
import { AppBar } from '../navigation/AppBar';

interface DocumentCheckLayoutProps {
  children: ReactNode;
  /** The buttons of the footer. */
  actions?: ReactNode;
  /** Adds the button that changes the inputs of the calculation. */
  onEdit?: () => void;
}

export function DocumentCheckLayout({
  children,
  actions,
  onEdit,
}: DocumentCheckLayoutProps): ReactElement {
  const { t } = useTranslation(['documentCheck', 'result']);
  return (
    <ScreenLayout
      appBar={
        <AppBar
          title={t('title')}
          actions={onEdit && [{ icon: 'pencil-outline', label: t('result:edit'), onPress: onEdit }]}
        />
      }
      footer={actions && <ActionBar>{actions}</ActionBar>}
    >
      {children}
    </ScreenLayout>
  );
}
