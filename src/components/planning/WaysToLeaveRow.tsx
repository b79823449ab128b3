import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StackParams } from '../../constants/routes';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { FlatCard } from '../layouts/FlatCard';
import { ListRow } from '../lists/ListRow';

export function WaysToLeaveRow(params: StackParams['WaysToLeave']): ReactElement {
  const { t } = useTranslation('planning');
  const navigation = useAppNavigation();
  return (
    <FlatCard>
      <ListRow
        icon="compare-horizontal"
        title={t('ways.entryTitle')}
        description={t('ways.entryDescription')}
        onPress={() => navigation.navigate('WaysToLeave', params)}
      />
    </FlatCard>
  );
}
