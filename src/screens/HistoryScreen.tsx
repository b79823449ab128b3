import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryContent } from '../components/history/HistoryContent';
import { ActionButton } from '../components/layouts/ActionButton';
import { ScreenLayout } from '../components/layouts/ScreenLayout';
import { StateMessage } from '../components/layouts/StateMessage';
import { AppBar } from '../components/navigation/AppBar';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useIsPro } from '../hooks/useIsPro';

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['history', 'common', 'pro']);
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <ScreenLayout appBar={<AppBar leading="menu" title={t('common:tabs.History')} />}>
      {isPro ? (
        <HistoryContent />
      ) : (
        <StateMessage
          icon="lock-outline"
          title={t('locked.title')}
          description={t('locked.description')}
        >
          <ActionButton
            icon="star-four-points"
            label={t('pro:discover')}
            onPress={() => navigation.navigate('Pro')}
          />
        </StateMessage>
      )}
    </ScreenLayout>
  );
}
