import { formatDate, formatMoney, formatTableVersion } from '../format';
import { html, type Html } from './html';
import type { ReportContent, ReportTranslator } from './reportContent';

function renderFigure(caption: string, value: string, className = ''): Html {
  return html`<div class="${className}"><small>${caption}</small><b>${value}</b></div>`;
}

/** The letterhead, the dates and table version, and the three totals. */
export function renderHeader(title: string, content: ReportContent, t: ReportTranslator): Html {
  const { type, result, label, computedDate, issueDate } = content;
  return html`<header>
    <div class="letterhead">
      <b>${t('common:appName')}</b><span>${t('common:disclaimer')}</span>
    </div>
    <h1>${title}</h1>
    ${label !== undefined && html`<p class="subtitle">${label}</p>`}
    <p class="muted">
      ${t('computedAt')} ${formatDate(computedDate)} · ${t('issuedAt')} ${formatDate(issueDate)} ·
      ${formatTableVersion(result.tableVersion, result.language)}
    </p>
    <div class="totals">
      ${[
        renderFigure(t('result:gross'), formatMoney(result.gross)),
        renderFigure(t('result:sections.deduction'), formatMoney(result.deductions)),
        renderFigure(t(`result:${type}.total`), formatMoney(result.net), 'net'),
      ]}
    </div>
  </header>`;
}
