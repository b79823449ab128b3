import { fireEventAsync, screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';
import { ScreenStackItem } from 'react-native-screens';

import { openTab, pressButton, pressControl } from '../support/actions';
import { getField, openCalculator, pasteInField } from '../support/calculators';
import { renderApp } from '../support/renderApp';

const HOME_HEADLINE = 'Quanto você tem a receber?';

it('hides a covered screen from screen readers', async () => {
  await renderApp();
  await openCalculator('Férias');

  expect(screen.queryByText(HOME_HEADLINE)).toBeNull();
  expect(screen.getByText(HOME_HEADLINE, { includeHiddenElements: true })).toBeOnTheScreen();
});

it('pops the route when the native stack dismisses a screen', async () => {
  await renderApp();
  await openCalculator('Férias');

  await fireEventAsync(getField('Dias de férias'), 'dismissed', {
    nativeEvent: { dismissCount: 1 },
  });

  expect(screen.getByText(HOME_HEADLINE)).toBeOnTheScreen();
});

it('leaves a swipe that starts away from the edge to the screen', async () => {
  await renderApp();
  await openCalculator('Férias');

  const topScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(topScreen?.props.fullScreenSwipeEnabled).toBe(false);
});

it('shows the table version on More', async () => {
  await renderApp();
  await openTab('Mais');

  expect(screen.getByText(/Tabelas 2026, v1/)).toBeOnTheScreen();
});

it('says so when an official source cannot be opened', async () => {
  await renderApp();
  await openTab('Mais');
  await pressButton('Fontes oficiais e avisos');
  jest.mocked(openBrowserAsync).mockRejectedValueOnce(new Error('no browser'));

  await pressControl('link', /^Constituição/);

  expect(screen.getByText('Não foi possível abrir o navegador.')).toBeOnTheScreen();
});

it('offers a way back from a crash, and keeps what was typed', async () => {
  const getCurrentDate = jest.fn(() => new Date(2026, 5, 16));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ getCurrentDate });
  await openCalculator('Férias');
  await pasteInField('Salário bruto', '3000');
  await pressButton('Voltar');
  getCurrentDate.mockReturnValue(new Date(NaN));
  await openCalculator('Férias');
  getCurrentDate.mockReturnValue(new Date(2026, 5, 16));
  consoleError.mockRestore();

  await pressButton('Voltar ao início');
  await openCalculator('Férias');

  expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3.000,00');
});
