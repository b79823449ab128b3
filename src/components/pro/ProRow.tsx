import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsPro } from '../../hooks/useIsPro';
import { ListRow } from '../lists/ListRow';

export function ProRow(): ReactElement {
  const { t } = useTranslation('pro');
  const isPro = useIsPro();
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon={isPro ? 'check-decagram' : 'star-four-points'}
      title={t('title')}
      description={isPro ? t('activeSummary') : t('summary')}
      onPress={() => navigation.navigate('Pro')}
    />
  );
}
