export interface ReportDocument {
  /** A complete HTML document that loads no other resource. */
  html: string;
  /** Ends with ".pdf". */
  fileName: string;
  /** The heading of the share sheet. */
  title: string;
}

export interface ReportExporter {
  /** Resolves when the share sheet closes, whether or not the user shared. Rejects on failure. */
  exportReport(report: ReportDocument): Promise<void>;
}
