import { type Content, formatCentavos, getNet, isUsed, type Item, sumItems } from './content';
import { createBorder } from './pageStyle';
import type { Random } from './random';

const IDENTIFICATION_ROWS = [
  ['IDENTIFICAÇÃO DO EMPREGADOR'],
  ['01 CNPJ/CEI<br>11.222.333/0001-00', '02 Razão Social/Nome<br>COMÉRCIO IMAGINÁRIO LTDA'],
  ['05 Município<br>VILA MODELO', '06 UF<br>MG', '07 CEP<br>30000-000', '08 CNAE<br>4711302'],
  ['IDENTIFICAÇÃO DO TRABALHADOR'],
  ['10 PIS/PASEP<br>111.22222.33-4', '11 Nome<br>FULANA FICTÍCIA'],
  ['17 CTPS<br>12345', '18 CPF<br>111.222.333-00', '19 Data de Nascimento<br>02/03/1991'],
];
const CONTRACT_ROWS = [
  ['DADOS DO CONTRATO'],
  ['22 Causa do Afastamento<br>Despedida sem justa causa, pelo empregador'],
  [
    '23 Remuneração Mês Ant.<br>2.850,00',
    '24 Data de Admissão<br>10/02/2022',
    '25 Data do Aviso Prévio<br>12/08/2026',
    '26 Data de Afastamento<br>12/08/2026',
  ],
  ['28 Pensão Alim. (%) TRCT<br>0,00', '29 Pensão Alim. (%) FGTS<br>0,00'],
];

function renderFields(rows: string[][]): string {
  const renderCell = (text: string): string =>
    text.includes('<br>') ? `<td>${text}</td>` : `<td class="shaded" align="center">${text}</td>`;
  return rows.map((row) => `<table><tr>${row.map(renderCell).join('')}</tr></table>`).join('');
}

/** A ruled termination form (TRCT), with or without its second page. */
export function renderForm(random: Random, content: Content): string {
  const pairCount = random.pickOne([3, 3, 3, 2]);
  const currency = random.pickOne(['', '', 'R$ ']);
  const separator = random.pickOne([' ', ' ', ' - ']);
  const unusedStyle = random.pickOne(['zero', 'blank', 'omitted']);
  const valueWidth = random.getNumber(0.36, 0.44) * (100 / pairCount);
  const formatValue = (centavos: number): string =>
    centavos === 0 && unusedStyle === 'blank' ? '' : currency + formatCentavos(centavos);
  const renderPair = (label: string, value: string, className = ''): string =>
    `<td class="${className}">${label}</td><td class="amount ${className}">${value}</td>`;
  const emptyPair = renderPair('', '');

  function renderTable(
    title: string,
    columnTitle: string,
    items: Item[],
    totals: [string, number][],
  ): string {
    const pairs = items
      .filter((item) => isUsed(item) || unusedStyle !== 'omitted')
      .map((item) => renderPair(item.code + separator + item.label, formatValue(item.centavos)));
    const itemRows = Array.from({ length: Math.ceil(pairs.length / pairCount) }, (_, row) =>
      Array.from(
        { length: pairCount },
        (__, column) => pairs[row * pairCount + column] ?? emptyPair,
      ).join(''),
    );
    const rows = [
      `<td class="shaded" colspan="${2 * pairCount}">${title}</td>`,
      `<td>${columnTitle}</td><td>Valor</td>`.repeat(pairCount),
      ...itemRows,
      ...totals.map(
        ([label, total]) =>
          emptyPair.repeat(pairCount - 1) + renderPair(label, formatValue(total), 'shaded'),
      ),
    ];
    const columns = `<col><col style="width: ${valueWidth}%">`.repeat(pairCount);
    return `<table class="money">${columns}${rows.map((row) => `<tr>${row}</tr>`).join('')}</table>`;
  }

  const [grossLabel, deductionsLabel, netLabel] = random.pickOne([
    ['TOTAL BRUTO', 'TOTAL DEDUÇÕES', 'VALOR LÍQUIDO'],
    ['TOTAL RESCISÓRIO BRUTO', 'TOTAL DAS DEDUÇÕES', 'VALOR RESCISÓRIO LÍQUIDO'],
  ] as const);
  const receipt = `<div class="page"><h1>TERMO DE QUITAÇÃO DE RESCISÃO DO CONTRATO DE TRABALHO</h1>
    ${renderFields(CONTRACT_ROWS)}
    <p>Foi realizado o efetivo pagamento das verbas rescisórias, no valor líquido de
    R$ ${formatCentavos(getNet(content))}, o qual, devidamente rubricado pelas partes, é parte
    integrante do presente Termo de Quitação.</p></div>`;
  return `<style>
      td { border: ${createBorder(random)}; vertical-align: ${random.pickOne(['top', 'middle'])} }
      table { margin-top: -1px }
      .money { table-layout: fixed; margin-top: ${random.pickOne([-1, 8])}px }
      .amount { vertical-align: ${random.pickOne(['top', 'middle', 'bottom'])};
        text-align: ${random.pickOne(['right', 'right', 'right', 'center', 'left'])} }
    </style>
    <div class="page"><h1>TERMO DE RESCISÃO DO CONTRATO DE TRABALHO</h1>
      ${renderFields([...IDENTIFICATION_ROWS, ...CONTRACT_ROWS, ['DISCRIMINAÇÃO DAS VERBAS RESCISÓRIAS']])}
      ${renderTable('VERBAS RESCISÓRIAS', 'Rubrica', content.earnings, [[grossLabel, sumItems(content.earnings)]])}
      ${renderTable('DEDUÇÕES', 'Desconto', content.deductions, [
        [deductionsLabel, sumItems(content.deductions)],
        [netLabel, getNet(content)],
      ])}
    </div>${random.getBoolean(0.4) ? receipt : ''}`;
}
