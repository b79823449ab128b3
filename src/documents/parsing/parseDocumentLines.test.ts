import {
  SHORT_NOTICE_FORM_LINES,
  SHORT_NOTICE_STATEMENT_LINES,
} from '../../../test/fixtures/documentLines';
import { parseDocumentLines } from './parseDocumentLines';

const parseLines = (...lines: string[]) => parseDocumentLines(lines).lines;
const parseValues = (...lines: string[]) => parseLines(...lines).map(({ value }) => value);
const parseItemIds = (...lines: string[]) => parseLines(...lines).map((line) => line.mappedItemId);

describe.each([
  ['the official form', SHORT_NOTICE_FORM_LINES],
  ['a payroll statement', SHORT_NOTICE_STATEMENT_LINES],
])('%s', (_, textLines) => {
  const { lines, totals, contract } = parseDocumentLines(textLines);

  test('has one line per amount paid or deducted', () => {
    expect(lines.map(({ mappedItemId, value }) => `${mappedItemId} ${value}`).sort()).toEqual([
      'inss 112.50',
      'inssOnThirteenth 133.18',
      'noticePay 3500.00',
      'proportionalVacation 750.00',
      'salaryBalance 1500.00',
      'thirteenthOnNotice 250.00',
      'thirteenthSalary 1500.00',
      'vacationOnNotice 250.00',
      'vacationThird 333.33',
    ]);
  });

  test('has its three totals', () => {
    expect(totals).toEqual({ gross: '8083.33', deductions: '245.68', net: '7837.65' });
  });

  test('has its dates and pay', () => {
    expect(contract).toMatchObject({
      hireDate: '2024-03-15',
      endDate: '2026-06-15',
      monthlyPay: '3000.00',
    });
  });

  test('counts a repeated page once', () => {
    expect(parseDocumentLines([...textLines, ...textLines])).toEqual({ lines, totals, contract });
  });

  test('ignores the discharge page', () => {
    const dischargePage = [
      'TERMO DE QUITAÇÃO DE RESCISÃO DO CONTRATO DE TRABALHO',
      'Foi realizado o pagamento das verbas rescisórias, no valor líquido de R$ 7.837,65, o qual',
    ];
    expect(parseDocumentLines([...textLines, ...dischargePage])).toEqual({
      lines,
      totals,
      contract,
    });
  });
});

describe('labels', () => {
  test.each([
    ['Saldo de Salário 13 dias', 'salaryBalance'],
    ['Saldo de 13/dias Salário', 'salaryBalance'],
    ['DIAS TRABALHADOS', 'salaryBalance'],
    ['0001 SALARIO BASE', 'salaryBalance'],
    ['Décimo-Terceiro Proporcional', 'thirteenthSalary'],
    ['13o. SALARIO RESCISAO', 'thirteenthSalary'],
    ['Gratificação Natalina', 'thirteenthSalary'],
    ['13º Indenizado', 'thirteenthOnNotice'],
    ['Média 13º s/ Av. Prévio', 'thirteenthOnNotice'],
    ['Férias Proporc', 'proportionalVacation'],
    ['Férias proporcionais + 1/3', 'proportionalVacation'],
    ['Férias Venc. Per. Aquis. 13/03/2025 a 12/03/2026', 'accruedVacation'],
    ['Férias em dobro', 'overdueVacation'],
    ['1/3 s/ férias vencidas', 'vacationThird'],
    ['FERIAS 1/3 AVISO', 'vacationThird'],
    ['69 - Aviso-Prévio', 'noticePay'],
    ['95 Lei 12.506', 'noticePay'],
    ['Adic. Periculosidade 30%', 'extraPayBalance'],
    ['H. EXTRAS 50%', 'finalMonthExtras'],
    ['H. EXTRAS 13,50 HS 50%', 'finalMonthExtras'],
    ['Desc. Semanal Remunerado', 'finalMonthExtras'],
    ['Salário-Família', 'familyAllowance'],
    ['Multa Art. 477, § 8º/CLT', 'latePaymentFine'],
    ['Multa Art. 479/CLT', 'earlyTerminationIndemnity'],
    ['Multa 40% FGTS', 'fgtsFine'],
    ['64.1 13º Salário-Exerc. 2025', null],
    ['95.1 Reembolso VT', null],
    ['Restituição de INSS', null],
    ['SLD SALARIO', 'salaryBalance'],
    ['Médias s/13º', 'thirteenthSalary'],
    ['1/12 Férias Indenizadas', 'vacationOnNotice'],
    ['Adicional de Férias', 'vacationThird'],
    ['A.P. Indenizado', 'noticePay'],
    ['Ind. Término Contrato', 'earlyTerminationIndemnity'],
    ['Horas Sobre Aviso', 'finalMonthExtras'],
    ['Saldo Banco de Horas', 'finalMonthExtras'],
    ['Desc.Sem.Rem.', 'finalMonthExtras'],
    ['FERLAS PR0PORCIONAIS', 'proportionalVacation'],
  ])('maps the earning "%s" to %s', (label, itemId) => {
    expect(parseLines('PROVENTOS', `${label} 100,00`)).toMatchObject([
      { mappedItemId: itemId, value: '100.00', section: 'earning' },
    ]);
  });

  test.each([
    ['I.N.S.S.', 'inss'],
    ['1NSS s/ 13º', 'inssOnThirteenth'],
    ['INSS S/13.SAL', 'inssOnThirteenth'],
    ['113 Contribuição Previdência Complementar', null],
    ['DESC. EMP. CRED. TRAB', 'payrollLoan'],
    ['Pensão Alim. 30% Líquido', 'alimony'],
    ['DSR Descontado', 'otherDeductions'],
    ['IRPF', 'incomeTax'],
    ['Imposto de Renda Décimo Terceiro', 'incomeTaxOnThirteenth'],
    ['Pensão Alimentícia 30%', 'alimony'],
    ['Adiantamento 13º Salário', 'thirteenthAdvance'],
    ['ADTO SALARIAL', 'salaryAdvance'],
    ['Empréstimo em Consignação', 'payrollLoan'],
    ['Aviso Prévio Indenizado', 'noticeDeduction'],
    ['Vale-Transporte', 'otherDeductions'],
    ['Plano de Saúde Dependente', 'otherDeductions'],
    ['Transporte', 'otherDeductions'],
    ['IRRF 1 dependente', 'incomeTax'],
    ['115.4 Outros Descontos (Adiantamento)', 'salaryAdvance'],
    ['116 Valor líquido de TRCT quitado', null],
    ['Previdência Privada', null],
    ['104 Indenização Art. 480 CLT', null],
    ['115.2 Quebra de material', 'otherDeductions'],
  ])('maps the deduction "%s" to %s', (label, itemId) => {
    expect(parseLines('DESCONTOS', `${label} 100,00`)).toMatchObject([
      { mappedItemId: itemId, value: '100.00', section: 'deduction' },
    ]);
  });
});

describe('codes', () => {
  test.each([
    ['115,1 Assistência Médica', '115.1'],
    ['1121 Previdência Social', '112.1'],
    ['112 2 Prev. Social - 13º Salário', '112.2'],
    ['66 1 - Férias Vencidas', '66.1'],
    ['114 1IRRF', '114.1'],
    ['SO Saldo de Salário', '50'],
    ['6313º Salário Proporcional', '63'],
    ['5O Saldo de Salário', '50'],
    ['| 69.Aviso Prévio', '69'],
    ['13 SALARIO PROPORCIONAL', null],
    ['1/3 de férias', null],
    ['116 Desconto de Valor Líquido de TRCT Quitado', '116'],
  ])('reads the code of "%s" as %s', (label, code) => {
    expect(parseLines(`${label} 100,00`)).toMatchObject([{ code }]);
  });

  test('tells notice paid from notice deducted by the code alone', () => {
    expect(
      parseItemIds('69 Aviso Prévio Indenizado 100,00', '103 Aviso Prévio Indenizado 50,00'),
    ).toEqual(['noticePay', 'noticeDeduction']);
  });

  test('prefers a clear label to a reused slot number', () => {
    expect(parseItemIds('50 Saldo de Salário 10,00', '62 Quebra de caixa 20,00')).toEqual([
      'salaryBalance',
      null,
    ]);
  });

  test('uses the code when the label is illegible', () => {
    expect(parseItemIds('68 Txrqv Cmnstxt 333,33')).toEqual(['vacationThird']);
  });

  test('uses the code to complete a label that was cut short', () => {
    expect(parseItemIds('112.2 Prev. Social 133,18')).toEqual(['inssOnThirteenth']);
  });

  test("does not take a statement's own codes for those of the form", () => {
    const lines = parseLines('101 SALDO DE SALARIO 10,00', '102 FERIAS 5,00', '103 PRODUCAO 1,00');
    expect(lines[2]).toMatchObject({ mappedItemId: null, section: 'earning' });
  });
});

describe('amounts', () => {
  test.each([
    '1.500,00',
    'R$ 1.500,00',
    'R$1500,00',
    'RS 1 500,00',
    '1.500.00',
    '1,500,00',
    '1. 500, 00',
    'l.5O0,00',
    '1.500,00 C',
    '........ 1.500,00 |',
  ])('reads "%s"', (amount) => {
    expect(parseValues(`50 Saldo de Salário ${amount}`)).toEqual(['1500.00']);
  });

  test.each([
    '56.1 Horas Extras 10,50 horas a 50%',
    '55 Adic. Noturno 12,00 Horas a 20% 0,00',
    '53 Adic. de Insalubridade 20,00 %',
    '63 13º Salário Proporcional 6/12',
    '66.1 Férias Venc. 01/03/2025 a 28/02/2026',
    '95 Lei 12.506',
    '23 Remuneração Mês Ant. 3.000,00',
    '28 Pensão Alim. (%) TRCT 30,00',
    'Base de cálculo IRRF 1.387,50',
    'FGTS do mês 120,00',
  ])('finds no amount in "%s"', (line) => {
    expect(parseLines('PROVENTOS', line)).toEqual([]);
  });

  test.each(['3.5?0,00', '3.500,0', '350000', '?'])('lists "%s" as unreadable', (amount) => {
    expect(parseLines(`69 Aviso Prévio Indenizado ${amount}`)).toMatchObject([
      { code: '69', value: null, mappedItemId: null },
    ]);
  });

  test('does not take an amount before a misread "Horas Extras" for hours', () => {
    expect(parseValues('Saldo de salário 1.500,00 H0RAS EXTRAS 200,00')).toEqual([
      '1500.00',
      '200.00',
    ]);
  });

  test('does not take a salary balance with a misread code and "faltas" for the net', () => {
    expect(parseValues('5o Saldo de Salário (líquido de Q/falas) 900,00')).toEqual(['900.00']);
  });

  test('takes "Desconto DSR remunerado" for a deduction', () => {
    expect(parseLines('Desconto DSR remunerado 100,00')).toMatchObject([{ section: 'deduction' }]);
  });

  test('does not take a bare total above the tables for the gross', () => {
    const lines = ['Total 3.200,00', 'Saldo de salário 900,00', 'Total de vencimentos 900,00'];
    expect(parseDocumentLines(lines).totals).toEqual({ gross: '900.00' });
  });

  test('takes a minus sign for a deduction', () => {
    expect(parseItemIds('Aviso prévio 3.000,00-')).toEqual(['noticeDeduction']);
  });

  test('reads a statement that prints a zero in the unused column', () => {
    expect(
      parseLines(
        'Descrição Ref. Vencimentos Descontos',
        'Produção 1,00 200,00 0,00',
        'Aviso prévio 30,00 0,00 900,00',
      ),
    ).toMatchObject([
      { value: '200.00', section: 'earning' },
      { value: '900.00', section: 'deduction' },
    ]);
  });

  test('keeps two equal rows of one table', () => {
    expect(parseValues('Férias vencidas 900,00', 'Férias vencidas 900,00')).toHaveLength(2);
  });
});

describe('full-width lines', () => {
  test('splits three pairs', () => {
    expect(
      parseLines(
        '55 Adic. Noturno 12,00 Horas 239,38 56.1 Horas Extras 311,07 63 13º Salário 5,35',
      ),
    ).toMatchObject([
      { code: '55', value: '239.38' },
      { code: '56.1', value: '311.07' },
      { code: '63', value: '5.35' },
    ]);
  });

  test('skips blank cells', () => {
    expect(
      parseLines('100 Pensão Alimentícia 101 Adiantamento Salarial R$ 753,07 102 Adiantamento 13º'),
    ).toMatchObject([{ code: '101', value: '753.07' }]);
  });

  test('pairs labels with the amounts on the next line', () => {
    const lines = ['Total de Vencimentos Total de Descontos', '900,00 50,00', 'LÍQUIDO', '850,00'];
    expect(parseDocumentLines(lines).totals).toEqual({
      gross: '900.00',
      deductions: '50.00',
      net: '850.00',
    });
  });

  test('pairs contract fields with the values on the next line', () => {
    const { contract } = parseDocumentLines([
      '23 Remuneração Mês Ant. 24 Data de Admissão 25 Data do Aviso Prévio 26 Data de Afastamento 27 Cód. Afastamento',
      '3.000,00 01/03/2024 16/05/2026 15/06/2026 SJ2',
    ]);
    expect(contract).toEqual({
      reason: 'withoutCause',
      monthlyPay: '3000.00',
      hireDate: '2024-03-01',
      noticeDate: '2026-05-16',
      endDate: '2026-06-15',
    });
  });
});

test('reads totals that are labelled by their section alone', () => {
  const lines = ['Férias 900,00', 'PROVENTOS 900,00', 'DESCONTOS 50,00', 'A RECEBER 850,00'];
  expect(parseDocumentLines(lines).totals).toEqual({
    gross: '900.00',
    deductions: '50.00',
    net: '850.00',
  });
});

test("takes the only subtotal of a section for that section's total", () => {
  const lines = ['Créditos', 'Férias 900,00', 'Subtotal 900,00', 'Débitos', 'Subtotal 50,00'];
  expect(parseDocumentLines(lines).totals).toEqual({ gross: '900.00', deductions: '50.00' });
});

test('ignores several subtotals of one section', () => {
  const lines = ['Créditos', 'Férias 900,00', 'Subtotal 900,00', '13º 50,00', 'Subtotal 50,00'];
  expect(parseDocumentLines(lines).totals).toEqual({});
});

test('leaves out an FGTS fine that the totals do not include', () => {
  expect(
    parseItemIds('Férias 900,00', 'Multa 40% FGTS 400,00', 'Total bruto 900,00', 'Líquido 900,00'),
  ).toEqual(['proportionalVacation']);
});

describe('contract fields', () => {
  test.each([
    ['Despedida sem justa causa, pelo empregador', 'withoutCause'],
    ['Despedida por justa causa, pelo empregador', 'justCause'],
    ['Rescisão contratual a pedido do empregado', 'resignation'],
    ['Rescisão por acordo entre as partes', 'agreement'],
    ['Rescisão indireta', 'indirectDismissal'],
    ['Término do contrato de experiência', 'probationEnd'],
    ['Extinção normal do contrato de trabalho por prazo determinado', 'fixedTermEnd'],
    ['Rescisão antecipada, pelo empregador, do contrato', 'fixedTermEarlyByEmployer'],
    ['Rescisão antecipada, pelo empregado, do contrato', 'fixedTermEarlyByEmployee'],
  ])('prefers the cause "%s" to the cause code', (cause, reason) => {
    const lines = [`22 Causa do Afastamento ${cause}`, '27 Cód. Afastamento SJ2'];
    expect(parseDocumentLines(lines).contract.reason).toBe(reason);
  });

  test('leaves out a date that does not exist', () => {
    expect(parseDocumentLines(['24 Data de Admissão 31/02/2024']).contract).toEqual({});
  });
});

describe('personal data', () => {
  test.each([
    ['the form', SHORT_NOTICE_FORM_LINES],
    ['a statement', SHORT_NOTICE_STATEMENT_LINES],
    ['a line with the salary', ['Nome: JOANA QUINTELA CPF 123.456.789-09 Salário 3.000,00']],
    ['an unlabelled line', ['000123 JOANA QUINTELA Balconista 3.000,00']],
    ['a registration line', ['PROVENTOS', 'JOANA QUINTELA Matrícula 12345']],
    ['a repeated header', ['JOANA QUINTELA 3.000,00', 'Férias 10,00', 'JOANA QUINTELA 3.000,00']],
    ['a receipt', ['PROVENTOS', 'Eu, JOANA QUINTELA, recebi R$ 7.837,65']],
    ['an alimony line', ['100 Pensão Alimentícia - JOANA QUINTELA 300,00']],
    ["a dependent's plan", ['115.1 Plano de saúde dep. JOANA QUINTELA 89,90']],
    ['a spaced tax ID', ['DESCONTOS', 'Empréstimo 123 456 789 09 300,00']],
    ['a loan line', ['DESCONTOS', 'Empréstimo CPF 123.456.789-09 300,00']],
    ['an advance line', ['Nome: JOANA QUINTELA', 'DESCONTOS', 'Adiantamento Joana 300,00']],
  ])('does not survive from %s', (_, lines) => {
    expect(JSON.stringify(parseDocumentLines(lines))).not.toMatch(
      /joana|quintela|aurora|acácias|123.45|345\.678/i,
    );
  });
});
