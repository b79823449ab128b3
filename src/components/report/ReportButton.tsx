import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Comparison } from '../../documents';
import type { Calculation } from '../../explanation';
import { useProGate } from '../../hooks/useProGate';
import { useReportExport } from '../../hooks/useReportExport';
import { ActionButton } from '../layouts/ActionButton';

interface ReportButtonProps {
  calculation: Calculation;
  /** Adds the document check to the report. */
  comparison?: Comparison;
  mode?: 'contained' | 'outlined';
}

export function ReportButton({
  calculation,
  comparison,
  mode = 'outlined',
}: ReportButtonProps): ReactElement {
  const { t } = useTranslation('report');
  const runIfPro = useProGate();
  const { isExporting, exportReport } = useReportExport(calculation, comparison);
  return (
    <ActionButton
      mode={mode}
      icon="file-pdf-box"
      label={t('action')}
      isLoading={isExporting}
      onPress={() => runIfPro(exportReport)}
    />
  );
}
