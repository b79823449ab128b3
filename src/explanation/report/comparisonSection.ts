import type { DecimalString } from '../../engine';
import { formatMoney } from '../format';
import { html, type Html } from './html';
import type { ReportComparison, ReportComparisonLine, ReportTranslator } from './reportContent';
import { renderSection, renderWarnings } from './sections';

function renderAmountCell(amount: DecimalString | null): Html {
  return html`<span class="amount">${amount === null ? '—' : formatMoney(amount)}</span>`;
}

function renderLine(line: ReportComparisonLine, t: ReportTranslator): Html {
  const notePrefix = line.severity !== 'settled' && html`<b>${t('comparison.note')}:</b> `;
  return html`<div class="line ${line.severity}">
    <div class="cells">
      <span>${line.label}</span>
      ${[line.appValue, line.value, line.difference].map(renderAmountCell)}
      <b class="amount status">${line.statusText}</b>
    </div>
    ${line.note !== '' && html`<p class="muted">${notePrefix}${line.note}</p>`}
  </div>`;
}

export function renderComparison(comparison: ReportComparison, t: ReportTranslator): Html | false {
  const { headline, lines, warnings, fgtsFine } = comparison;
  const [firstLine, ...otherLines] = lines.map((line) => renderLine(line, t));
  const columns = ['appValue', 'value', 'difference', 'status'] as const;
  const opening = html`<h3 class="headline">
      <span>${headline.title}</span><span>${headline.amountText}</span>
    </h3>
    <p class="muted">${headline.caption}</p>
    ${renderWarnings(warnings, t)}
    <div class="cells columns">
      <span>${t('statement.item')}</span>
      ${columns.map((column) => html`<span class="amount">${t(`comparison.${column}`)}</span>`)}
    </div>
    ${firstLine}`;
  const blocks = [opening, ...otherLines];
  if (fgtsFine) {
    const { label, amount, note } = fgtsFine;
    blocks.push(html`<p class="note"><b>${label}: ${formatMoney(amount)}.</b> ${note}</p>`);
  }
  return renderSection(t('comparison.title'), blocks);
}
