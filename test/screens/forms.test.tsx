import { fireEventAsync, screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { pressButton } from '../support/actions';
import {
  calculateTermination,
  CHECK_ONE_FIELDS,
  getField,
  getItemRow,
  openCalculator,
  pasteInField,
  pasteInFields,
  typeInField,
} from '../support/calculators';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
});

describe('a termination form', () => {
  beforeEach(() => openCalculator('Rescisão'));

  it('disables Calcular and names the missing fields', async () => {
    await pasteInField('Admissão', '15/03/2024');

    expect(screen.getByRole('button', { name: 'Calcular' })).toBeDisabled();
    expect(screen.getByText('Falta preencher: Último dia, Salário bruto')).toBeOnTheScreen();
  });

  it('shows no error while a field is first being typed', async () => {
    await fireEventAsync(getField('Admissão'), 'focus');
    await fireEventAsync.changeText(getField('Admissão'), '15/0');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it.each([
    ['Admissão', 'Próximo'],
    ['Saldo do FGTS', 'OK'],
  ])('labels the button above the number pad of %s as %s', (fieldLabel, buttonLabel) => {
    expect(getField(fieldLabel)).toHaveProp('inputAccessoryViewButtonLabel', buttonLabel);
  });

  it('keeps refused text and says why', async () => {
    await pasteInField('Salário bruto', 'R$ 3 mil');

    expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3 mil');
    expect(screen.getByRole('alert')).toHaveTextContent(/só com números/);
  });

  it('reads a pasted whole number as reais', async () => {
    await pasteInField('Salário bruto', '3000');

    expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3.000,00');
  });

  it('reads keys as centavos when they arrive before the mask is applied', async () => {
    for (const nativeText of ['3', '30', '300']) {
      await fireEventAsync.changeText(getField('Salário bruto'), nativeText);
    }

    expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3,00');
  });

  it('spells out a short date on leaving its field', async () => {
    await typeInField('Admissão', '1/3/24');

    expect(getField('Admissão')).toHaveDisplayValue('01/03/2024');
  });

  it('reports an end date that a later change of the hire date made invalid', async () => {
    await pasteInFields({ 'Último dia': '15/06/2025', Admissão: '01/01/2026' });

    expect(screen.getByRole('alert')).toHaveTextContent(/não pode ser antes da admissão/);
  });

  it('shows the length of service', async () => {
    await pasteInFields(CHECK_ONE_FIELDS);

    expect(screen.getByText('2 anos e 3 meses de casa')).toBeOnTheScreen();
  });

  it('moves to the next field on the return key', async () => {
    await fireEventAsync(getField('Admissão'), 'submitEditing');

    expect(KeyboardController.setFocusTo).toHaveBeenCalledWith('next');
  });

  it('says where to find the FGTS balance', async () => {
    await pressButton('Ajuda: Saldo do FGTS');

    expect(screen.getByText(/valor para fins rescisórios/)).toBeOnTheScreen();
  });

  it('keeps its values after going back to Home', async () => {
    await pasteInField('Salário bruto', '3000');
    await pressButton('Voltar');
    await openCalculator('Rescisão');

    expect(getField('Salário bruto')).toHaveDisplayValue('R$ 3.000,00');
  });

  it('forgets its values when the app is reopened', async () => {
    await pasteInField('Salário bruto', '3000');
    await screen.unmountAsync();
    await renderApp();
    await openCalculator('Rescisão');

    expect(getField('Salário bruto')).toHaveDisplayValue('');
  });

  it('stays empty after "Novo cálculo" is confirmed', async () => {
    await pasteInField('Salário bruto', '3000');
    await pressButton('Novo cálculo');
    await pressButton('Apagar e começar');
    await pressButton('Voltar');
    await openCalculator('Rescisão');

    expect(getField('Salário bruto')).toHaveDisplayValue('');
  });
});

describe('a termination result', () => {
  it('warns about a salary below the minimum wage and still calculates', async () => {
    await calculateTermination({ 'Salário bruto': '1200' });

    expect(screen.getByText(/menor que o mínimo de R\$ 1\.621,00/)).toBeOnTheScreen();
    expect(getItemRow('Saldo de salário')).toHaveTextContent(/\+ R\$ 600,00/);
  });

  it('goes back to the filled form to edit', async () => {
    await calculateTermination();
    await pressButton('Alterar os dados');

    expect(getField('Saldo do FGTS')).toHaveDisplayValue('R$ 6.000,00');
  });

  it('is calculated again from an edited salary', async () => {
    await calculateTermination();
    await pressButton('Alterar os dados');
    await pasteInField('Salário bruto', '4000');

    await pressButton('Calcular');

    // 15 days of 30.
    expect(getItemRow('Saldo de salário')).toHaveTextContent(/\+ R\$ 2\.000,00/);
  });

  it('leads to the unemployment form, prefilled', async () => {
    await calculateTermination();
    await pressButton('Calcular parcelas');
    expect(getField('Último salário')).toHaveDisplayValue('R$ 3.000,00');
    expect(getField('Antepenúltimo salário')).toHaveDisplayValue('R$ 3.000,00');

    await pressButton('Calcular');

    // 5 × (1.777,74 + 50% × (3.000,00 − 2.222,17)), each installment rounded to 2.166,66.
    expect(screen.getByRole('heading', { name: 'R$ 10.833,30' })).toBeOnTheScreen();
  });
});
