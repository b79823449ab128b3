import { type Content, formatCentavos, getNet, type Item, sumItems } from './content';
import { createBorder } from './pageStyle';
import type { Random } from './random';

interface Titles {
  earnings: string;
  deductions: string;
  net: string;
}

const HEADER = `<h1>RECIBO DE RESCISÃO CONTRATUAL</h1>
  <p>COMÉRCIO IMAGINÁRIO LTDA &emsp; CNPJ 11.222.333/0001-00<br>
  Funcionário: FULANA FICTÍCIA &emsp; CPF 111.222.333-00<br>
  Admissão: 10/02/2022 &emsp; Demissão: 12/08/2026 &emsp; Salário base: 2.850,00</p>`;
const FOOTER = '<p>Base INSS: 2.850,00 &emsp; Base FGTS: 4.120,55 &emsp; FGTS do mês: 329,64</p>';

function renderRow(textCells: string[], amountCells: string[], className = ''): string {
  const cells = [
    ...textCells.map((text) => `<td>${text}</td>`),
    ...amountCells.map((text) => `<td class="amount">${text}</td>`),
  ];
  return `<tr class="${className}">${cells.join('')}</tr>`;
}

/** One table, with a column for earnings and a column for deductions. */
function renderColumns(random: Random, content: Content, titles: Titles): string {
  const getReference = (): string => random.pickOne(['', '12,00', '7,50', '30', '9/12', '220:00']);
  const renderItem = (item: Item, amounts: string[]): string =>
    renderRow([item.code, item.label], [getReference(), ...amounts]);
  const totals = [content.earnings, content.deductions].map(sumItems).map(formatCentavos);
  return `<table>
    ${renderRow(['Cód.', 'Descrição'], [random.pickOne(['Ref.', 'Referência', 'Qtde']), titles.earnings, titles.deductions], 'shaded')}
    ${content.earnings.map((item) => renderItem(item, [formatCentavos(item.centavos), ''])).join('')}
    ${content.deductions.map((item) => renderItem(item, ['', formatCentavos(item.centavos)])).join('')}
    ${renderRow(['', 'Totais'], ['', ...totals], 'shaded')}
    ${renderRow(['', titles.net], ['', '', formatCentavos(getNet(content))], 'shaded')}
  </table>`;
}

function renderSection(title: string, items: Item[]): string {
  return `<table>
    ${renderRow([title], ['Valor'], 'shaded')}
    ${items.map((item) => renderRow([`${item.code} ${item.label}`], [formatCentavos(item.centavos)])).join('')}
    ${renderRow([`Total de ${title}`], [formatCentavos(sumItems(items))], 'shaded')}
  </table>`;
}

/** A table for each section, with `separator` between them. */
function renderSections(content: Content, titles: Titles, style: string, separator = ''): string {
  return `<div style="${style}">${renderSection(titles.earnings, content.earnings)}${separator}
    ${renderSection(titles.deductions, content.deductions)}</div>
    <p><b>${titles.net}: R$ ${formatCentavos(getNet(content))}</b></p>`;
}

/** A payroll statement: unruled, striped or partly ruled, on one page or two. */
export function renderStatement(random: Random, content: Content): string {
  const [earnings, deductions] = random.pickOne([
    ['Proventos', 'Descontos'],
    ['Vencimentos', 'Descontos'],
    ['CRÉDITOS', 'DÉBITOS'],
  ] as const);
  const titles = {
    earnings,
    deductions,
    net: random.pickOne(['Líquido a receber', 'Valor Líquido', 'TOTAL LÍQUIDO']),
  };
  const border = createBorder(random);
  const ruling = random.pickOne([
    '',
    '',
    'tr:nth-child(even):not(.shaded) { background: #eee }',
    `td { border-bottom: ${border} }`,
    `td { border-inline: ${border} } .shaded { border: ${border} }`,
    `td { border: ${border} }`,
  ]);
  const body = random.pickOne([
    () => renderColumns(random, content, titles),
    () => renderColumns(random, content, titles),
    () => renderSections(content, titles, 'display: flex; gap: 24px; align-items: start'),
    () => renderSections(content, titles, '', '<br>'),
    () => renderSections(content, titles, '', `<div style="break-after: page"></div>${HEADER}`),
  ])();
  return `<style>${ruling}</style><div class="page">${HEADER}${body}${FOOTER}</div>`;
}
