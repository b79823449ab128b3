import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentCheck } from '../../documents';
import type { Calculation } from '../../explanation';
import { useDocumentChecks } from '../../hooks/useDocumentChecks';
import { useProGate } from '../../hooks/useProGate';
import { useSaveDocumentCheck } from '../../hooks/useSaveDocumentCheck';
import { ActionButton } from '../layouts/ActionButton';
import { ButtonRow } from '../layouts/ButtonRow';
import { ReportButton } from '../report/ReportButton';

interface ComparisonActionsProps {
  calculation: Calculation;
  check: DocumentCheck;
}

export function ComparisonActions({ calculation, check }: ComparisonActionsProps): ReactElement {
  const { t } = useTranslation('history');
  const runIfPro = useProGate();
  const saveCheck = useSaveDocumentCheck(calculation);
  // Acknowledging a deduction changes the difference, and calls for another save.
  const isSaved = useDocumentChecks(calculation.id).some(
    ({ id, netDifference }) => id === check.id && netDifference === check.netDifference,
  );
  return (
    <ButtonRow>
      <ActionButton
        mode="outlined"
        icon={isSaved ? 'bookmark-check' : 'bookmark-outline'}
        label={t(isSaved ? 'save.done' : 'save.action')}
        onPress={() => runIfPro(() => saveCheck(check))}
      />
      <ReportButton mode="contained" calculation={calculation} comparison={check} />
    </ButtonRow>
  );
}
