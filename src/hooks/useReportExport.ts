import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/AppContext';
import type { Comparison } from '../documents';
import type { Calculation } from '../explanation';
import { buildReport } from '../explanation/report/buildReport';
import { toLocalIsoDate } from '../services/localDate';
import { useHistoryEntry } from './useHistoryEntry';
import { useSnackbar } from './useSnackbar';

interface ReportExport {
  isExporting: boolean;
  /** Opens the share sheet with the PDF, or reports the failure in the snackbar. */
  exportReport: () => Promise<void>;
}

export function useReportExport(calculation: Calculation, comparison?: Comparison): ReportExport {
  const { t } = useTranslation('report');
  const { reportExporter, getCurrentDate } = useServices();
  const entry = useHistoryEntry(calculation.id);
  const showSnackbar = useSnackbar();
  const [isExporting, setIsExporting] = useState(false);
  // expo-sharing throws on a concurrent call, and a second tap can come before the next render.
  const isRunning = useRef(false);

  async function exportReport(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsExporting(true);
    try {
      const report = buildReport({
        type: calculation.input.type,
        result: calculation.result,
        label: entry?.label,
        comparison,
        computedDate: toLocalIsoDate(new Date(calculation.result.computedAt)),
        issueDate: toLocalIsoDate(getCurrentDate()),
      });
      await reportExporter.exportReport(report);
    } catch {
      showSnackbar({ text: t('failed') });
    }
    isRunning.current = false;
    setIsExporting(false);
  }

  return { isExporting, exportReport };
}
