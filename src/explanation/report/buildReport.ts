import { i18n } from '../../locales/i18n';
import { renderComparison } from './comparisonSection';
import { renderHeader } from './header';
import { html } from './html';
import { renderDetails, renderStatement } from './itemSections';
import { renderDisclaimer, renderNextSteps, renderSources } from './legalSections';
import type { ReportContent, ReportTranslator } from './reportContent';
import { renderInputs, renderNotes, renderWarnings } from './sections';
import { REPORT_STYLE } from './style';

export interface ReportDocument {
  /** A complete HTML document that loads no other resource. */
  html: string;
  /** Ends with ".pdf". */
  fileName: string;
  title: string;
}

/** Builds the printable report of a finished result. It calculates nothing. */
export function buildReport(content: ReportContent): ReportDocument {
  const { type, result, comparison, issueDate } = content;
  const t: ReportTranslator = i18n.getFixedT(result.language, [
    'report',
    'common',
    'more',
    'result',
  ]);
  const title = `${t('title')}: ${t(`common:calculators.${type}.title`)}`;

  const document = html`<!doctype html>
    <html lang="${result.language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${REPORT_STYLE}
      </head>
      <body>
        ${[
          renderHeader(title, content, t),
          renderWarnings(result.warnings, t),
          renderInputs(result, t),
          renderStatement(content, t),
          comparison && renderComparison(comparison, t),
          renderDetails(result, t),
          renderNextSteps(result, t),
          renderNotes(result, t),
          renderSources(result, t),
          renderDisclaimer(t),
        ]}
      </body>
    </html>`;

  const fileName = `acerto-certo-${t(`fileNames.${type}`)}-${issueDate}.pdf`;
  return { html: document.markup, fileName, title };
}
