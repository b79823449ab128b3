import type { CalcResult, ResultItem } from '../calcResult';
import { formatMoney } from '../format';
import { formatItemAmount } from '../formatItemAmount';
import { html, type Html } from './html';
import { renderLegalBasis } from './legalSections';
import type { ReportContent, ReportTranslator } from './reportContent';
import { renderSection } from './sections';

function formatUnsignedAmount({ amount, amountText }: ResultItem): string {
  return amountText ?? formatMoney(amount);
}

function renderStatementRow(item: ResultItem): Html {
  return html`<tr>
    <td>${item.label} <span class="muted">${item.caption}</span></td>
    <td class="amount">${item.kind === 'earning' && formatUnsignedAmount(item)}</td>
    <td class="amount">${item.kind === 'deduction' && formatUnsignedAmount(item)}</td>
  </tr>`;
}

/** The earnings and deductions in two columns, as on a pay stub. */
export function renderStatement(
  { type, result }: ReportContent,
  t: ReportTranslator,
): Html | false {
  const rows = result.items.filter(({ kind }) => kind !== 'info').map(renderStatementRow);
  // Only a termination's distribution splits the net. The others repeat the rows above.
  const netParts = type === 'termination' ? result.distribution?.segments : undefined;
  const netPartRows = netParts?.map(
    ({ label, amount }) =>
      html`<tr class="muted">
        <td colspan="2">${label}</td>
        <td class="amount">${formatMoney(amount)}</td>
      </tr>`,
  );
  const table = html`<table>
    <thead>
      <tr>
        <th>${t('statement.item')}</th>
        <th class="amount">${t('statement.earning')}</th>
        <th class="amount">${t('result:sections.deduction')}</th>
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
    <tbody class="block">
      <tr class="total">
        <td>${t('statement.totals')}</td>
        <td class="amount">${formatMoney(result.gross)}</td>
        <td class="amount">${formatMoney(result.deductions)}</td>
      </tr>
      <tr class="total net">
        <td colspan="2">${t(`result:${type}.total`)}</td>
        <td class="amount">${formatMoney(result.net)}</td>
      </tr>
      ${netPartRows}
    </tbody>
  </table>`;
  return renderSection(t('statement.title'), rows.length > 0 ? [table] : []);
}

function renderItem(item: ResultItem, t: ReportTranslator): Html {
  const steps = item.formulaText.split('\n').map((step) => html`<p>${step}</p>`);
  return html`<article class="item">
    <h3>
      <span>${item.label} <span class="muted">${t(`details.kinds.${item.kind}`)}</span></span>
      <span class="amount">${formatItemAmount(item)}</span>
    </h3>
    <p>${item.rationale}</p>
    ${item.formulaText !== '' && html`<div class="formula">${steps}</div>`}
    ${item.tableText !== undefined && html`<p class="muted">${item.tableText}</p>`}
    ${renderLegalBasis(item.legalLinks, t)}
  </article>`;
}

export function renderDetails({ items }: CalcResult, t: ReportTranslator): Html | false {
  return renderSection(
    t('details.title'),
    items.map((item) => renderItem(item, t)),
  );
}
