import { pressButton, pressControl } from '../support/actions';
import {
  getField,
  getItemRow,
  openCalculator,
  pasteInField,
  pasteInFields,
} from '../support/calculators';
import { renderApp } from '../support/renderApp';

async function chooseMonth(month: string) {
  await pressButton(/^Mês:/);
  await pressControl('radio', month);
}

beforeEach(async () => {
  await renderApp({ getCurrentDate: () => new Date(2027, 0, 10) });
  await openCalculator('Horas extras');
});

it('counts weekends and holidays as rest days from 16 December 2026', () => {
  // January 2027: 5 Saturdays, 5 Sundays and New Year's Day, a Friday.
  expect(getField('Dias úteis')).toHaveDisplayValue('20');
  expect(getField('Dias de descanso')).toHaveDisplayValue('11');
});

it('refills the days from the chosen month', async () => {
  await chooseMonth('Setembro de 2026');

  // 4 Sundays and Independence Day, a Monday.
  expect(getField('Dias úteis')).toHaveDisplayValue('25');
  expect(getField('Dias de descanso')).toHaveDisplayValue('5');
});

it('refills the days from the weekly days off', async () => {
  await pressControl('radio', '1 folga');

  expect(getField('Dias de descanso')).toHaveDisplayValue('6');
});

it('changes the divisor with the date', async () => {
  expect(getField('Horas por mês')).toHaveDisplayValue('210');

  await pasteInField('Data de referência', '15/12/2026');

  expect(getField('Horas por mês')).toHaveDisplayValue('220');
});

it('keeps a divisor that the user chose', async () => {
  await pressControl('radio', '36h');
  await chooseMonth('Setembro de 2026');

  expect(getField('Horas por mês')).toHaveDisplayValue('180');
});

it('keeps edited days after going back to Home', async () => {
  await pasteInField('Dias úteis', '19');
  await pressButton('Voltar');
  await openCalculator('Horas extras');

  expect(getField('Dias úteis')).toHaveDisplayValue('19');
});

it.each(['10:30', '10,5'])('pays %s as ten and a half hours', async (hours) => {
  await pasteInFields({ 'Salário bruto': '2100', 'Horas a 100%': hours });
  await pressButton('Calcular');

  // 2.100 ÷ 210 × 2 × 10,5
  expect(getItemRow(/^Horas extras.*100%/)).toHaveTextContent(/\+ R\$ 210,00/);
});
