import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Calculation, formatDate, formatTableVersion } from '../../explanation';
import { toLocalIsoDate } from '../../services/localDate';
import { useEditCalculation } from '../../hooks/useEditCalculation';
import { useHistoryEntry } from '../../hooks/useHistoryEntry';
import { useLanguage } from '../../hooks/useLanguage';
import { ListRow } from '../lists/ListRow';
import { RowList } from '../lists/RowList';

/** Heads a result that was reopened from History: its label, date and table version. */
export function StoredEntryCard({
  calculation,
}: {
  calculation: Calculation;
}): ReactElement | null {
  const { t } = useTranslation('history');
  const language = useLanguage();
  const entry = useHistoryEntry(calculation.id);
  const openPrefilledForm = useEditCalculation(calculation.input);
  if (entry === undefined) return null;

  return (
    <RowList>
      <ListRow
        icon="bookmark-check"
        title={entry.label}
        description={t('stored.text', {
          date: formatDate(toLocalIsoDate(new Date(entry.createdAt))),
          tableVersion: formatTableVersion(calculation.result.tableVersion, language),
        })}
      />
      <ListRow
        icon="calculator-variant-outline"
        title={t('stored.reuse')}
        onPress={openPrefilledForm}
      />
    </RowList>
  );
}
