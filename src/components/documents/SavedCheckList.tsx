import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDate, type Calculation } from '../../explanation';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { toLocalIsoDate } from '../../services/localDate';
import { useDocumentChecks } from '../../hooks/useDocumentChecks';
import { ListRow } from '../lists/ListRow';
import { RowList } from '../lists/RowList';

/** The saved document checks of `calculation`, if any. */
export function SavedCheckList({ calculation }: { calculation: Calculation }): ReactElement | null {
  const { t } = useTranslation('documentCheck');
  const navigation = useAppNavigation();
  const checks = useDocumentChecks(calculation.id);
  if (checks.length === 0) return null;
  return (
    <RowList>
      {checks.map((check) => (
        <ListRow
          key={check.id}
          icon="text-box-check-outline"
          title={t('saved.title', { date: formatDate(toLocalIsoDate(new Date(check.createdAt))) })}
          description={`${t(`saved.sources.${check.source}`)} · ${check.headline.amountText}`}
          onPress={() => navigation.navigate('SavedComparison', { calculation, check })}
        />
      ))}
    </RowList>
  );
}
