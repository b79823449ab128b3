import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { pressButton, pressControl } from '../support/actions';
import {
  calculateTermination,
  chooseReason,
  getItemRow,
  openCalculator,
  pasteInFields,
  typeInField,
} from '../support/calculators';
import { renderApp } from '../support/renderApp';

/** Types acceptance check 1 on the numeric keypad, one key at a time. */
async function typeTermination(reason: string) {
  await renderApp();
  await openCalculator('Rescisão');
  await chooseReason(reason);
  await typeInField('Admissão', '15032024');
  await typeInField('Último dia', '15062026');
  await typeInField('Salário bruto', '300000');
  await typeInField('Saldo do FGTS', '600000');
  await pressButton('Calcular');
}

it('check 1: dismissal without cause pays 36 days of notice and the 40% fine', async () => {
  await typeTermination('Fui demitido sem justa causa');
  await pressButton('Aviso prévio indenizado');

  expect(getItemRow('Aviso prévio indenizado')).toHaveTextContent(/36 dias\+ R\$ 3\.600,00/);
  expect(screen.getByText('R$ 3.000,00 ÷ 30 × 36 dias = R$ 3.600,00')).toBeOnTheScreen();
  expect(getItemRow('Multa do FGTS')).toHaveTextContent(/\+ R\$ 2\.400,00/);
});

it('check 2: an agreement pays half of both and gives no unemployment insurance', async () => {
  await typeTermination('Fiz acordo com a empresa');

  expect(getItemRow('Aviso prévio indenizado')).toHaveTextContent(/\+ R\$ 1\.800,00/);
  expect(getItemRow('Multa do FGTS')).toHaveTextContent(/\+ R\$ 1\.200,00/);
  expect(getItemRow('Seguro-desemprego')).toHaveTextContent(/Sem direito/);
});

it('check 3: just cause pays no notice, proportional item or fine', async () => {
  await typeTermination('Fui demitido por justa causa');

  expect(getItemRow('Saldo de salário')).toHaveTextContent(/\+ R\$ 1\.500,00/);
  expect(screen.queryAllByRole('button', { name: /Aviso prévio|proporciona|Multa/ })).toEqual([]);
});

it('check 4: ten hours at 50% pay R$ 150 and R$ 30 of weekly rest', async () => {
  await renderApp();
  await openCalculator('Horas extras');
  await typeInField('Salário bruto', '220000');
  await typeInField('Horas a 50%', '10');
  await pasteInFields({ 'Horas por mês': '220', 'Dias úteis': '25', 'Dias de descanso': '5' });
  await pressButton('Calcular');

  expect(getItemRow(/^Horas extras.*50%/)).toHaveTextContent(/\+ R\$ 150,00/);
  expect(getItemRow(/DSR/)).toHaveTextContent(/\+ R\$ 30,00/);
});

it('check 5: selling ten days limits the vacation to 20 and leaves the bonus untaxed', async () => {
  await renderApp();
  await openCalculator('Férias');
  await typeInField('Salário bruto', '300000');
  await pasteInFields({ 'Dias de férias': '30' });
  await pressControl('checkbox', 'Vender 10 dias');
  await pressButton('Calcular');

  expect(getItemRow('Férias')).toHaveTextContent(/20 dias\+ R\$ 2\.000,00/);
  expect(getItemRow(/^Abono/)).toHaveTextContent(/sem descontos\+ R\$ 1\.333,33/i);
  // INSS on R$ 2.666,67 alone: 1.621,00 × 7,5% + 1.045,67 × 9%.
  expect(getItemRow(/^INSS/)).toHaveTextContent(/− R\$ 215,69/);
});

it('check 6: an item expands to its formula and its legal reference', async () => {
  await renderApp();
  await calculateTermination();
  expect(screen.queryByText(/÷ 30 × 15 dias/)).toBeNull();

  await pressButton('Saldo de salário');

  expect(screen.getByText('R$ 3.000,00 ÷ 30 × 15 dias = R$ 1.500,00')).toBeOnTheScreen();
  expect(screen.getByRole('link', { name: 'CLT, art. 64' })).toBeOnTheScreen();
});

it('opens the official page of a legal reference', async () => {
  await renderApp();
  await calculateTermination();
  await pressButton('Saldo de salário');

  await pressControl('link', 'CLT, art. 64');

  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringContaining('planalto.gov.br/ccivil_03/decreto-lei/del5452compilado.htm'),
    { presentationStyle: 'pageSheet' },
  );
});
