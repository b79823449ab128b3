import { LIGHT_PALETTE as COLORS } from '../../constants/palette';
import { html } from './html';
import { PAGE } from './page';

// prettier-ignore
export const REPORT_STYLE = html`<style>
  @page {
    size: A4;
    margin: ${`${PAGE.margin}pt`};
    @bottom-right {
      content: counter(page) ' / ' counter(pages);
      font: 8pt sans-serif;
      color: ${COLORS.secondaryText};
    }
  }
  * { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body {
    font: 9.5pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif;
    color: ${COLORS.text};
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    counter-reset: section;
  }
  h1, h2 { font-family: Georgia, 'Noto Serif', serif; }
  h1 { margin-top: 16pt; font-size: 19pt; }
  h2 { margin-bottom: 5pt; padding-top: 16pt; font-size: 12pt; }
  h2::before { counter-increment: section; content: counter(section) '. '; }
  h3 { display: flex; justify-content: space-between; gap: 12pt; font-size: 10pt; }
  a { color: ${COLORS.primary}; text-decoration: none; }
  .block, tr { break-inside: avoid; page-break-inside: avoid; }
  .muted, small, dt { font-size: 8.5pt; font-weight: normal; color: ${COLORS.secondaryText}; }
  .amount { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }

  .letterhead {
    display: flex; justify-content: space-between; align-items: baseline;
    padding-bottom: 5pt; border-bottom: 1.5pt solid ${COLORS.primary};
    font-size: 8.5pt; color: ${COLORS.secondaryText};
  }
  .letterhead b { font-size: 12pt; color: ${COLORS.primary}; }
  .subtitle { font-size: 12pt; }
  .totals { display: flex; margin-top: 12pt; border: 0.75pt solid ${COLORS.divider}; }
  .totals div { flex: 1; padding: 8pt 10pt; }
  .totals b { display: block; font-size: 14pt; white-space: nowrap; }
  .totals .net, .totals .net small { background: ${COLORS.primary}; color: ${COLORS.onPrimary}; }
  .warning { margin-top: 6pt; padding: 6pt 10pt; background: ${COLORS.warningContainer}; color: ${COLORS.warning}; }

  dl { display: grid; grid-template-columns: repeat(3, 1fr); column-gap: 12pt; }
  dl div { padding: 3pt 0; border-top: 0.5pt solid ${COLORS.divider}; }
  dd { font-weight: bold; }

  /* The statement may continue on the next page, between two rows. */
  .block:has(table) { break-inside: auto; page-break-inside: auto; }
  table { width: 100%; border-collapse: collapse; }
  th, td, .line, .columns { padding: 3pt 6pt; border-bottom: 0.5pt solid ${COLORS.divider}; }
  th, .columns { text-align: left; font-size: 8.5pt; font-weight: bold; border-bottom: 0.75pt solid ${COLORS.text}; }
  th.amount { width: 88pt; }
  td .muted, h3 .muted { margin-left: 4pt; }
  .total td { font-weight: bold; border-top: 0.75pt solid ${COLORS.text}; }
  .total.net td { background: ${COLORS.background}; }
  tr.muted td:first-child { padding-left: 16pt; }

  .item { padding: 7pt 0; border-top: 0.5pt solid ${COLORS.divider}; }
  .formula { margin: 4pt 0; padding: 4pt 8pt; background: ${COLORS.background}; font-size: 9pt; }

  .headline { font-size: 11pt; }
  .headline + p { text-align: right; }
  .cells { display: grid; grid-template-columns: 1fr repeat(3, 84pt) 56pt; column-gap: 4pt; }
  .columns { margin-top: 6pt; }
  .status { white-space: normal; }
  .loss .status { color: ${COLORS.error}; }
  .review .status { color: ${COLORS.warning}; }
  .settled .status { color: ${COLORS.success}; }

  .step { position: relative; margin-left: 3pt; padding: 0 0 7pt 14pt; border-left: 1pt solid ${COLORS.divider}; }
  .block:last-child > .step { border-color: transparent; }
  .step::before {
    content: ''; position: absolute; top: 3pt; left: -4pt;
    width: 7pt; height: 7pt; border-radius: 50%; background: ${COLORS.primary};
  }
  .note { padding-top: 4pt; }
  .source { padding-bottom: 4pt; font-size: 8.5pt; }
  .source a { display: block; font-size: 8pt; }
  footer { margin-top: 14pt; padding-top: 6pt; border-top: 0.75pt solid ${COLORS.text}; }
</style>`;
