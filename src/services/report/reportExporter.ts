import type { ReportDocument } from '../../explanation/report/buildReport';

export interface ReportExporter {
  /** Resolves when the share sheet closes, whether or not the user shared. Rejects on failure. */
  exportReport(report: ReportDocument): Promise<void>;
}
