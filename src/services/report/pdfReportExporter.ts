import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAGE } from '../../explanation/report/page';
import type { ReportExporter } from './reportExporter';

/**
 * Prints a report to a PDF and opens the share sheet. Create it once per launch: it deletes the
 * previous launch's reports, since a receiving app can still be reading one when the sheet closes.
 */
export function createPdfReportExporter(): ReportExporter {
  const reportDirectory = new Directory(Paths.cache, 'reports');
  try {
    if (reportDirectory.exists) reportDirectory.delete();
  } catch {
    // A failed cleanup must not stop the launch. The next launch retries it.
  }

  return {
    async exportReport({ html, fileName, title }) {
      const { width, height, margin } = PAGE;
      const { uri } = await printToFileAsync({
        html,
        width,
        height,
        // iOS reads `margins`, and Android reads the @page rule of the HTML.
        margins: { top: margin, right: margin, bottom: margin, left: margin },
        // Android would otherwise scale the text by the system font size.
        textZoom: 100,
      });

      // The printed file has a random name, which the recipient would see.
      const reportFile = new File(reportDirectory, fileName);
      reportDirectory.create({ idempotent: true });
      await new File(uri).move(reportFile, { overwrite: true });

      await shareAsync(reportFile.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle: title,
      });
    },
  };
}
