import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import type { Comparison } from '../../documents';
import type { Calculation } from '../../explanation';
import { useProGate } from '../../hooks/useProGate';
import { useReportExport } from '../../hooks/useReportExport';
import { ActionButton } from '../layouts/ActionButton';

/** On a narrower window, the full label would wrap in half of the footer. */
const FULL_LABEL_MIN_WIDTH = 380;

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
  const { width } = useWindowDimensions();
  const runIfPro = useProGate();
  const { isExporting, exportReport } = useReportExport(calculation, comparison);
  return (
    <ActionButton
      mode={mode}
      icon="file-pdf-box"
      label={width < FULL_LABEL_MIN_WIDTH ? t('shortAction') : t('action')}
      isLoading={isExporting}
      onPress={() => runIfPro(exportReport)}
    />
  );
}
