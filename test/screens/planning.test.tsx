import { screen } from '@testing-library/react-native';

import { pressButton } from '../support/actions';
import {
  calculateTermination,
  getItemRow,
  openCalculator,
  pasteInFields,
} from '../support/calculators';
import { renderApp } from '../support/renderApp';

beforeEach(() => renderApp());

describe('ways to leave', () => {
  beforeEach(async () => {
    await calculateTermination();
    await pressButton('Ofereceram um acordo?');
  });

  it('totals each way for the same contract', () => {
    // 7.937,64 from the employer + 9.167,20 of FGTS + 5 × 2.166,66 of insurance
    expect(getItemRow('Demissão sem justa causa')).toHaveTextContent(/R\$ 27\.938,14/);
    // 5.908,33 from the employer + 6.128,64 of FGTS
    expect(getItemRow('Acordo')).toHaveTextContent(/R\$ 12\.036,97/);
    // 1.500 + 1.500 + 750 + 250 − 2 × 112,50
    expect(getItemRow('Pedido de demissão')).toHaveTextContent(/R\$ 3\.775,00/);
  });

  it('says what the agreement loses', () => {
    expect(screen.getByText('R$ 15.901,17 a menos')).toBeOnTheScreen();
  });

  it('opens the explained result of a way', async () => {
    await pressButton('Acordo');

    expect(getItemRow('Multa do FGTS')).toHaveTextContent(/\+ R\$ 1\.200,00/);
  });
});

describe('dates that change the amount', () => {
  it('names the day on which the notice reaches another twelfth of the 13th', async () => {
    await calculateTermination({ 'Último dia': '05/07/2026' });

    // With 36 days of notice, 10 July projects to 15 August: 3.000 ÷ 12.
    expect(screen.getByText('10/07/2026, 5 dias depois')).toBeOnTheScreen();
    expect(screen.getAllByText('Mais 1/12 de 13º')).not.toHaveLength(0);
  });

  it('is absent for an end date in the past', async () => {
    await calculateTermination();

    expect(screen.queryByText('Datas que mudam o valor')).toBeNull();
  });
});

describe('what to do next', () => {
  beforeEach(() => calculateTermination());

  it.each([
    ['the payment deadline', 'Até 25/06/2026'],
    ['the unemployment request window', /22\/06\/2026 a 13\/10\/2026/],
    ['the limit to claim', 'Até 15/06/2028'],
  ])('dates %s', (_step, text) => {
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('charts', () => {
  it('describes the months of a proportional item in words', async () => {
    await calculateTermination();
    await pressButton('13º proporcional');

    expect(
      screen.getByRole('img', { name: '6 meses contados, a partir de janeiro.' }),
    ).toBeOnTheScreen();
  });

  it('describes the INSS brackets in words', async () => {
    await calculateTermination();
    await pressButton('INSS sobre o 13º');

    expect(screen.getByRole('img', { name: /7,5%.*9%/ })).toBeOnTheScreen();
  });

  it('describes where a gross salary goes in words', async () => {
    await openCalculator('Salário líquido');
    await pasteInFields({ 'Salário bruto': '3000' });
    await pressButton('Calcular');

    // INSS: 121,575 + 115,3656 + 11,6592 = 248,60
    expect(screen.getByRole('img', { name: /R\$ 2\.751,40.*R\$ 248,60/ })).toBeOnTheScreen();
  });
});
