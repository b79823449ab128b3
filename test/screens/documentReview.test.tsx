import { fireEvent, screen } from '@testing-library/react-native';

import { SHORT_NOTICE_FORM_LINES } from '../fixtures/documentLines';
import { pressButton, pressControl } from '../support/actions';
import { getField, pasteInField, typeInField } from '../support/calculators';
import { getComparisonCard, openDocumentCheck, readPdf } from '../support/documentCheck';

const NOTICE_LINE = '69 Aviso Prévio Indenizado 35/dias';
const NOTICE_FIELD = `Valor de ${NOTICE_LINE}`;
const CONFIRMATION = /^As linhas batem com os totais/;
const MISMATCH = 'As linhas não batem com o total';

function misread(text: string, misreadText: string) {
  return SHORT_NOTICE_FORM_LINES.map((line) => line.replace(text, misreadText));
}

describe("the document's totals", () => {
  test('confirm a right reading', async () => {
    await readPdf();
    expect(screen.getByText(CONFIRMATION)).toHaveTextContent(/R\$ 7\.837,65/);
  });

  test('ask for a review before a misread line is compared', async () => {
    await readPdf(misread('3.500,00', '3.000,00'));
    await pressButton('Comparar');
    expect(screen.getByText('Continuar sem revisar?')).toBeOnTheScreen();
  });

  test('confirm a misread line once it is corrected', async () => {
    await readPdf(misread('3.500,00', '3.000,00'));
    await pasteInField(NOTICE_FIELD, '3500');
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('wait while a value is being typed', async () => {
    await readPdf();
    fireEvent(getField(NOTICE_FIELD), 'focus');
    fireEvent.changeText(getField(NOTICE_FIELD), '350');
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();

    fireEvent(getField(NOTICE_FIELD), 'blur');
    expect(screen.getByText(MISMATCH)).toBeOnTheScreen();
  });

  test('can be set aside when they were misread', async () => {
    await readPdf(misread('8.083,33', '8.088,33'));
    await pressButton('O total foi lido errado');
    expect(screen.queryByText(MISMATCH)).toBeNull();
    expect(screen.queryByText(CONFIRMATION)).toBeNull();
  });
});

describe('a line', () => {
  test('stays unmapped when its value is unreadable', async () => {
    await readPdf(misread('3.500,00', '?'));
    expect(
      screen.getByRole('button', { name: `${NOTICE_LINE}: Pagamento sem item` }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Não deu para ler. Digite o valor.')).toBeOnTheScreen();
  });

  test('takes the item of its label once its unreadable value is typed', async () => {
    await readPdf(misread('3.500,00', '?'));
    await pasteInField(NOTICE_FIELD, '3500');
    expect(
      screen.getByRole('button', { name: `${NOTICE_LINE}: Aviso prévio indenizado` }),
    ).toBeOnTheScreen();
  });

  test('asks for a value that the user cleared, without blaming the reader', async () => {
    await readPdf();
    await pasteInField(NOTICE_FIELD, '');
    expect(screen.getByText('Digite o valor.')).toBeOnTheScreen();
  });

  test('takes another item from the sheet', async () => {
    await readPdf();
    await pressButton(new RegExp(`^${NOTICE_LINE}`));
    await pressControl('radio', 'Saldo de salário');
    expect(
      screen.getByRole('button', { name: `${NOTICE_LINE}: Saldo de salário` }),
    ).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await readPdf();
    await pressButton(new RegExp(`^${NOTICE_LINE}`));
    await pressButton('Remover linha');
    expect(screen.queryByLabelText(NOTICE_FIELD)).toBeNull();
  });

  test('comes back when its removal is undone', async () => {
    await readPdf();
    await pressButton(new RegExp(`^${NOTICE_LINE}`));
    await pressButton('Remover linha');
    await pressButton('Desfazer');
    expect(getField(NOTICE_FIELD)).toHaveDisplayValue('R$ 3.500,00');
  });

  test('blocks the comparison while its value is not an amount', async () => {
    await readPdf();
    await pasteInField(NOTICE_FIELD, 'R$ 3 mil');
    expect(screen.getByText(/^Digite só números/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Comparar' })).toBeDisabled();
  });
});

describe('typed values', () => {
  beforeEach(async () => {
    await openDocumentCheck();
    await pressButton(/^Digitar os valores/);
  });

  async function typeNotice() {
    await pressButton('Adicionar linha');
    await pressControl('radio', 'Aviso prévio indenizado');
    await typeInField('Valor de Aviso prévio indenizado', '300000');
  }

  test('are compared', async () => {
    await typeNotice();
    await pressButton('Comparar');
    expect(getComparisonCard('Aviso prévio indenizado').getByText('− R$ 600,00')).toBeOnTheScreen();
  });

  test("can start from the calculation's items, left blank", async () => {
    await pressButton('Listar os itens do cálculo');
    expect(getField('Valor de Saldo de salário')).toHaveDisplayValue('');
  });

  test('survive a back press that is then cancelled', async () => {
    await typeNotice();
    await pressButton('Voltar');
    await pressButton('Cancelar');
    expect(getField('Valor de Aviso prévio indenizado')).toHaveDisplayValue('R$ 3.000,00');
  });

  test('are discarded after a confirmation', async () => {
    await typeNotice();
    await pressButton('Voltar');
    await pressButton('Descartar');
    expect(screen.getByText('Onde está o seu termo?')).toBeOnTheScreen();
  });

  test('are still there after going back from the comparison', async () => {
    await typeNotice();
    await pressButton('Comparar');
    await pressButton('Voltar');
    expect(getField('Valor de Aviso prévio indenizado')).toHaveDisplayValue('R$ 3.000,00');
  });
});
