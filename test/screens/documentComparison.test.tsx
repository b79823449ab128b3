import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { SHORT_NOTICE_FORM_LINES } from '../fixtures/documentLines';
import { openTab, pressButton, pressControl } from '../support/actions';
import { getField, pasteInFields } from '../support/calculators';
import { getComparisonCard, openDocumentCheck, readPdf } from '../support/documentCheck';
import { renderProApp } from '../support/renderApp';
import { createFakeTextReader } from '../support/textReader.fake';

const HEADLINE = 'R$ 100,00 a menos';

/** The form with one more deduction of R$ 80.00. */
function addDeduction(label: string) {
  return [
    ...SHORT_NOTICE_FORM_LINES.slice(0, -2),
    `${label} 80,00`,
    'TOTAL DEDUÇÕES 325,68',
    'VALOR LÍQUIDO 7.757,65',
  ];
}

async function comparePdf(...parameters: Parameters<typeof readPdf>) {
  await readPdf(...parameters);
  await pressButton('Comparar');
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('acceptance check 10: a photographed notice R$ 100 short is lower, with a note', async () => {
  await openDocumentCheck();
  await pressButton(/^Tirar foto/);
  await pressButton('Ler foto');
  await pressButton('Comparar');
  const card = getComparisonCard('Aviso prévio indenizado');
  expect(card.getByText('Menor')).toBeOnTheScreen();
  expect(card.getByText('− R$ 100,00')).toBeOnTheScreen();
  expect(card.getByText(/equivale a 35 dias\. Com 2 anos completos, são 36/)).toBeOnTheScreen();
});

test('the FGTS fine is shown apart', async () => {
  await comparePdf();
  expect(screen.getByText(/FGTS.*R\$ 2\.400,00/)).toBeOnTheScreen();
  expect(screen.queryByText('Faltando')).toBeNull();
});

test('an acknowledged deduction leaves the headline', async () => {
  await comparePdf(addDeduction('115.1 Assistência Médica'));
  expect(screen.getByText('R$ 180,00 a menos')).toBeOnTheScreen();
  await pressButton('Reconheço este desconto');
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

test("recalculating with the document's advance makes it a match", async () => {
  await comparePdf(addDeduction('101 Adiantamento Salarial'));
  await pressButton('Recalcular com eles');
  expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
});

test('corrected inputs are compared with the same document', async () => {
  await comparePdf();
  await pressButton('Alterar os dados');
  await pasteInFields({ Admissão: '15/04/2024' });
  await pressButton('Calcular');
  expect(screen.getByText(/^No documento, a admissão.*informou 15\/04\/2024/)).toBeOnTheScreen();
});

test('the PDF report has the comparison', async () => {
  const exportReport = jest.fn();
  await comparePdf(undefined, { reportExporter: { exportReport } });
  await pressButton('Relatório PDF');
  expect(exportReport.mock.calls[0][0].html).toContain('equivale a 35 dias');
});

describe('a saved check', () => {
  beforeEach(async () => {
    await comparePdf();
    await pressButton('Salvar');
    await screen.findByRole('button', { name: 'Salvo' });
  });

  async function reopenHistory() {
    await screen.unmountAsync();
    await renderProApp();
    await openTab('Histórico');
  }

  test('stores no name or tax ID', async () => {
    expect(await readStorage()).not.toMatch(/JOANA|AURORA|123\.456|12\.345/);
  });

  test('opens from its History entry after a restart', async () => {
    await reopenHistory();
    await pressButton(/^Rescisão de/);
    await pressButton(/^Conferência de 16\/06\/2026/);
    expect(getComparisonCard('Aviso prévio indenizado').getByText('− R$ 100,00')).toBeOnTheScreen();
  });

  test('is deleted with its History entry', async () => {
    expect(await readStorage()).toContain(HEADLINE);
    await reopenHistory();
    await pressButton(/^Opções de/);
    await pressControl('menuitem', 'Excluir');
    await pressButton('Excluir');
    await screen.findByText('Nenhum cálculo salvo ainda');
    expect(await readStorage()).not.toContain(HEADLINE);
  });
});

describe('a check that starts from the document', () => {
  beforeEach(async () => {
    await renderProApp({ textReader: createFakeTextReader(SHORT_NOTICE_FORM_LINES) });
    await pressButton(/^Recebeu o termo de rescisão/);
    await pressButton(/^Abrir PDF/);
    await pressButton('Continuar');
  });

  test('prefills the form with its reason, dates and pay', () => {
    expect(screen.getByRole('button', { name: /^Motivo:.*sem justa causa/ })).toBeOnTheScreen();
    expect(getField('Admissão')).toHaveDisplayValue('15/03/2024');
    expect(getField('Último dia')).toHaveDisplayValue('15/06/2026');
    expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3.000,00');
  });

  test('compares once the form is confirmed', async () => {
    await pressButton('Calcular');
    expect(screen.getByText(HEADLINE)).toBeOnTheScreen();
  });

  test('leads to its explained result', async () => {
    await pressButton('Calcular');
    await pressButton(/^Ver o cálculo/);
    expect(screen.getByRole('heading', { name: 'Sua rescisão' })).toBeOnTheScreen();
  });
});
