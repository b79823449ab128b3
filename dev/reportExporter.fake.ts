import { PAGE } from '../src/explanation/report/page';
import type { ReportExporter } from '../src/services/report/reportExporter';

const SCREEN_STYLE = `<style>
  @media screen { body { max-width: ${PAGE.width - 2 * PAGE.margin}pt; margin: auto; padding: 16pt; } }
</style>`;

/** Opens the report in a new tab, from which the browser can print it. expo-print makes no file there. */
export function createBrowserReportExporter(): ReportExporter {
  return {
    async exportReport({ html }) {
      const url = URL.createObjectURL(new Blob([html, SCREEN_STYLE], { type: 'text/html' }));
      if (window.open(url) === null) throw new Error('window.open was blocked');
    },
  };
}
