import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/actions';
import {
  CHECK_ONE_FIELDS,
  chooseReason,
  getItemRow,
  openCalculator,
  pasteInFields,
} from '../support/calculators';
import { renderApp } from '../support/renderApp';

const RARE_GROUP = 'Adicionais, médias e descontos';

beforeEach(async () => {
  await renderApp({ getCurrentDate: () => new Date(2027, 0, 10) });
  await openCalculator('Rescisão');
  await pasteInFields(CHECK_ONE_FIELDS);
});

it('adds average extras and danger pay to the pay behind the notice', async () => {
  await pressButton(RARE_GROUP);
  await pasteInFields({ 'Média de extras': '600' });
  await pressControl('checkbox', 'Recebo periculosidade');
  await pressButton('Calcular');

  // (3.000 + 900 + 600) ÷ 30 × 36
  expect(getItemRow('Aviso prévio indenizado')).toHaveTextContent(/\+ R\$ 5\.400,00/);
});

it('counts the filled fields of the collapsed group', async () => {
  await pressButton(RARE_GROUP);
  await pasteInFields({ 'Vale já recebido': '500' });
  await pressControl('radio', '20%');
  await pressButton(RARE_GROUP);

  expect(screen.getByText('2 preenchidos')).toBeOnTheScreen();
});

it('deducts only the notice days that a resigning worker did not serve', async () => {
  await chooseReason('Pedi demissão');
  await pressButton(RARE_GROUP);
  await pasteInFields({ 'Aviso cumprido': '12' });
  await pressButton('Calcular');

  // 3.000 ÷ 30 × 18
  expect(getItemRow(/^Aviso prévio/)).toHaveTextContent(/− R\$ 1\.800,00/);
});

it('deducts no notice when the employer does not charge it', async () => {
  await chooseReason('Pedi demissão');
  await pressControl('checkbox', 'A empresa vai descontar o aviso');
  await pressButton('Calcular');

  expect(getItemRow('Saldo de salário')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Aviso prévio/ })).toBeNull();
});

it('hides the notice for a reason that has none', async () => {
  await chooseReason('Acabou a experiência');

  expect(screen.queryByText('Aviso prévio')).toBeNull();
});

it('asks for the planned end of a term that ends early', async () => {
  await chooseReason('Fui dispensado antes do prazo');

  expect(screen.getByText('Falta preencher: Fim previsto')).toBeOnTheScreen();
});

it('asks about the paid 13th only in December', async () => {
  const name = 'Já recebi o 13º inteiro deste ano';
  expect(screen.queryByRole('checkbox', { name })).toBeNull();

  await pasteInFields({ 'Último dia': '28/12/2026' });

  expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
});

it('shows the dates of the vacation periods that it asks about', () => {
  expect(screen.getByText(/15\/03\/2025 a 14\/03\/2026/)).toBeOnTheScreen();
});

it('pays the accrued vacation that the user marks', async () => {
  await pressButton('Aumentar: Férias vencidas');
  await pressButton('Calcular');

  expect(getItemRow('Férias vencidas')).toHaveTextContent(/\+ R\$ 3\.000,00/);
});

it('warns that the tables may be outdated for a date after the last ones', async () => {
  await pasteInFields({ 'Último dia': '08/01/2027' });
  await pressButton('Calcular');

  expect(screen.getByText(/tabelas.*31\/12\/2026/i)).toBeOnTheScreen();
});
