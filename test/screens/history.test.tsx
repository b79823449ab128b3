import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { MAX_ENTRY_COUNT } from '../../src/services/storage/historyStorage';
import { openTab, pressButton, pressControl } from '../support/actions';
import {
  calculateTermination,
  calculateTerminationWithAdvance,
  getField,
  getItemRow,
} from '../support/calculators';
import {
  createSummaryRecords,
  findFormatOneKey,
  FORMAT_ONE_RECORDS,
} from '../support/historyRecords';
import { renderApp, renderProApp } from '../support/renderApp';

const TERMINATION_LABEL = 'Saída da loja';

async function openHistory(records: Record<string, string> = {}) {
  await AsyncStorage.multiSet(Object.entries(records));
  await renderProApp();
  await openTab('Histórico');
}

async function reopenHistory() {
  await screen.unmountAsync();
  await openHistory();
}

async function chooseMenuItem(entryLabel: string, item: 'Renomear' | 'Excluir') {
  await pressButton(`Opções de ${entryLabel}`);
  await pressControl('menuitem', item);
}

const openEntry = async (label: string) => fireEventAsync.press(await screen.findByText(label));
const typeLabel = (label: string) => fireEventAsync.changeText(getField('Nome do cálculo'), label);
const typeQuery = (query: string) =>
  fireEventAsync.changeText(screen.getByPlaceholderText('Buscar pelo nome'), query);

/** The dialog's button, which has the same name as the one on Result. */
function confirmSave() {
  const [, dialogButton] = screen.getAllByRole('button', { name: 'Salvar' });
  return dialogButton ? fireEventAsync.press(dialogButton) : pressButton('Salvar');
}

async function openSaveDialog() {
  await renderProApp();
  await calculateTermination();
  await pressButton('Salvar');
}

test('acceptance check 8: a saved entry survives a relaunch and is deleted on confirmation', async () => {
  await openSaveDialog();
  await confirmSave();
  await reopenHistory();
  expect(await screen.findByText('Rescisão de 15/06/2026')).toBeVisible();

  await chooseMenuItem('Rescisão de 15/06/2026', 'Excluir');
  await pressButton('Excluir');

  expect(await screen.findByText('Nenhum cálculo salvo ainda')).toBeVisible();
  await reopenHistory();
  expect(await screen.findByText('Nenhum cálculo salvo ainda')).toBeVisible();
});

describe('saving', () => {
  test('treats a second calculation of the same inputs as a new one', async () => {
    await openSaveDialog();
    await confirmSave();
    await pressButton('Alterar os dados');

    await pressButton('Calcular');

    expect(screen.getByRole('button', { name: 'Salvar' })).toBeVisible();
  });

  test('uses the typed label and leads to History', async () => {
    await openSaveDialog();
    await typeLabel('  Padaria ');
    await confirmSave();
    expect(screen.getByRole('button', { name: 'Salvo' })).toBeVisible();

    await pressButton('Ver');

    expect(await screen.findByText('Padaria')).toBeVisible();
  });

  test('asks for a label when it is blank', async () => {
    await openSaveDialog();
    await typeLabel('  ');

    await confirmSave();

    expect(screen.getByText(/Escreva um nome/)).toBeVisible();
  });

  test('reports a full disk and keeps the typed label', async () => {
    await openSaveDialog();
    await typeLabel('Padaria');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

    await confirmSave();

    expect(await screen.findByText(/falta espaço no celular/)).toBeVisible();
    expect(getField('Nome do cálculo')).toHaveDisplayValue('Padaria');
  });

  test('refuses when History is full', async () => {
    await AsyncStorage.multiSet(Object.entries(createSummaryRecords(MAX_ENTRY_COUNT)));
    await openSaveDialog();

    await confirmSave();

    expect(await screen.findByText(/chegou a 1.000 cálculos/)).toBeVisible();
  });
});

describe('the list', () => {
  test('has a section per month, newest first', async () => {
    await openHistory(FORMAT_ONE_RECORDS);

    const headings = await screen.findAllByRole('heading', { name: /de 2026$/ });

    expect(headings[0]).toHaveTextContent('Junho de 2026');
    expect(headings[1]).toHaveTextContent('Maio de 2026');
  });

  test('shows the type, date, net total and checks of an entry', async () => {
    await openHistory(FORMAT_ONE_RECORDS);

    const card = within(await screen.findByRole('button', { name: /^Saída da loja/ }));

    expect(card.getByText('Rescisão · 16/06')).toBeVisible();
    expect(card.getByText('R$ 10.337,64')).toBeVisible();
    expect(card.getByText('1 conferência')).toBeVisible();
  });

  test('mounts only the first rows of a full history', async () => {
    await openHistory(createSummaryRecords(MAX_ENTRY_COUNT));

    expect((await screen.findAllByText(/^Cálculo \d+$/)).length).toBeLessThan(30);
  });

  test('is searched ignoring case and accents', async () => {
    await openHistory(FORMAT_ONE_RECORDS);

    await typeQuery('CONCEICAO');

    expect(screen.getByText('Seguro da Conceição')).toBeVisible();
    expect(screen.queryByText(TERMINATION_LABEL)).toBeNull();
  });

  test('has a button to clear the search only while there is a query', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await typeQuery('padaria');

    await pressButton('Limpar busca');

    expect(screen.getByText(TERMINATION_LABEL)).toBeVisible();
    expect(screen.queryByRole('button', { name: /busca/i })).toBeNull();
  });

  test('opens the entry that a search has moved to the first card', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await typeQuery('extras');

    await openEntry('Extras de maio');

    expect(await screen.findByRole('heading', { name: 'R$ 180,00' })).toBeVisible();
  });

  test('offers the whole list when nothing matches', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await typeQuery('padaria');

    await pressButton('Ver todos');

    expect(screen.getByText(TERMINATION_LABEL)).toBeVisible();
  });

  test('shows that it is loading', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockReturnValueOnce(new Promise(() => {}));

    await openHistory();

    expect(screen.getByLabelText('Abrindo o histórico')).toBeVisible();
  });

  test('can be retried after a failed read', async () => {
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('Database Error'));
    await openHistory(FORMAT_ONE_RECORDS);

    await pressButton('Tentar de novo');

    expect(await screen.findByText(TERMINATION_LABEL)).toBeVisible();
  });

  test('reports a corrupt entry beside the others', async () => {
    await openHistory({
      ...FORMAT_ONE_RECORDS,
      [findFormatOneKey('Extras de maio', 'summary')]: '{',
    });

    expect(await screen.findByText(/1 cálculo salvo não pôde ser lido/)).toBeVisible();
    expect(screen.getByText(TERMINATION_LABEL)).toBeVisible();
  });

  test('is kept through a refund', async () => {
    await AsyncStorage.multiSet(Object.entries(FORMAT_ONE_RECORDS));
    await renderApp();
    await openTab('Histórico');
    await pressButton('Conheça o Pro');

    await pressButton(/^Comprar/);
    await pressButton('Continuar');

    expect(await screen.findByText(TERMINATION_LABEL)).toBeVisible();
  });
});

describe('an entry', () => {
  test('keeps its new label after a relaunch', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await chooseMenuItem(TERMINATION_LABEL, 'Renomear');
    await typeLabel('Padaria');

    await pressButton('Salvar');

    expect(await screen.findByText('Padaria')).toBeVisible();
    await reopenHistory();
    expect(await screen.findByText('Padaria')).toBeVisible();
  });

  test('offers deletion as a screen reader action', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    const card = await screen.findByRole('button', { name: /^Saída da loja/ });

    await fireEventAsync(card, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

    expect(screen.getByText(/e suas conferências de documento serão apagados/)).toBeVisible();
  });

  test('stays when its deletion is cancelled', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await chooseMenuItem(TERMINATION_LABEL, 'Excluir');

    await pressButton('Cancelar');

    expect(screen.getByText(TERMINATION_LABEL)).toBeVisible();
  });

  test('stays, with a message, when its deletion fails', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await chooseMenuItem(TERMINATION_LABEL, 'Excluir');
    jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce([new Error('Database Error')]);

    await pressButton('Excluir');

    expect(await screen.findByText(/continua no histórico/)).toBeOnTheScreen();
    expect(screen.getByText(TERMINATION_LABEL)).toBeVisible();
  });

  test('reopens with its stored amounts and table version, not recalculated', async () => {
    const key = findFormatOneKey(TERMINATION_LABEL, 'calculation');
    const olderRecord = (FORMAT_ONE_RECORDS[key] ?? '')
      .replaceAll('"3600.00"', '"3333.00"')
      .replaceAll('"2026.1"', '"2025.2"');
    await openHistory({ ...FORMAT_ONE_RECORDS, [key]: olderRecord });

    await openEntry(TERMINATION_LABEL);

    expect(await screen.findByText('Salvo em 16/06/2026 · Tabelas 2025, v2')).toBeVisible();
    expect(getItemRow('Aviso prévio indenizado')).toHaveTextContent(/R\$ 3\.333,00/);
  });

  test('starts a new calculation from its inputs', async () => {
    await openHistory(FORMAT_ONE_RECORDS);
    await openEntry(TERMINATION_LABEL);

    await pressButton('Novo cálculo com estes dados');

    expect(getField('Admissão')).toHaveDisplayValue('15/03/2024');
    expect(getField('Saldo do FGTS')).toHaveDisplayValue('R$ 6.000,00');
  });

  test('keeps the inputs of the collapsed group through a relaunch', async () => {
    await renderProApp();
    await calculateTerminationWithAdvance('417,35');
    await pressButton('Salvar');
    await confirmSave();
    await reopenHistory();
    await openEntry('Rescisão de 15/06/2026');

    await pressButton('Novo cálculo com estes dados');
    await pressButton('Adicionais, médias e descontos');

    expect(getField('Vale já recebido')).toHaveDisplayValue('R$ 417,35');
  });

  test('that is damaged says so and does not open', async () => {
    const key = findFormatOneKey(TERMINATION_LABEL, 'calculation');
    await openHistory({ ...FORMAT_ONE_RECORDS, [key]: '{' });

    await openEntry(TERMINATION_LABEL);

    expect(await screen.findByText(/está danificado/)).toBeOnTheScreen();
  });
});
