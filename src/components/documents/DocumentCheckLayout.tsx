import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../layouts/ActionBar';
import { ScreenLayout } from '../layouts/ScreenLayout';
import { AppBar } from '../navigation/AppBar';

interface DocumentCheckLayoutProps {
  children: ReactNode;
  /** The buttons of the footer. */
  actions?: ReactNode;
}

export function DocumentCheckLayout({ children, actions }: DocumentCheckLayoutProps): ReactElement {
  const { t } = useTranslation('documentCheck');
  return (
    <ScreenLayout
      appBar={<AppBar title={t('title')} />}
      footer={actions && <ActionBar>{actions}</ActionBar>}
    >
      {children}
    </ScreenLayout>
  );
}
