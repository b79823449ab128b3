import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { getSummaryKey } from '../../src/services/storage/historyKeys';
import { openTab, pressButton } from '../support/actions';
import { renderProApp } from '../support/renderApp';

const CORRUPT_KEY = getSummaryKey('corrupt');
const NOTICE_TEXT = /1 cálculo salvo não pôde ser lido/;

beforeEach(async () => {
  await AsyncStorage.setItem(CORRUPT_KEY, '{');
  await renderProApp();
  await openTab('Histórico');
  await pressButton('Excluir esse cálculo');
});

test('confirming deletes the entry and its notice', async () => {
  await pressButton('Excluir');

  expect(await screen.findByText('Cálculo excluído.')).toBeOnTheScreen();
  expect(screen.queryByText(NOTICE_TEXT)).toBeNull();
  expect(await AsyncStorage.getItem(CORRUPT_KEY)).toBeNull();
});

test('cancelling keeps the entry', async () => {
  await pressButton('Cancelar');

  expect(await AsyncStorage.getItem(CORRUPT_KEY)).toBe('{');
});

test('a failed deletion is reported and keeps the notice', async () => {
  jest.mocked(AsyncStorage.multiRemove).mockRejectedValueOnce(new Error('Database Error'));

  await pressButton('Excluir');

  expect(await screen.findByText(/^Não deu certo/)).toBeOnTheScreen();
  expect(screen.getByText(NOTICE_TEXT)).toBeVisible();
});
