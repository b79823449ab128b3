import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { FakeBilling } from '../../dev/billing.fake';
import { openTab, pressButton } from '../support/actions';
import { calculateTermination } from '../support/calculators';
import { renderApp } from '../support/renderApp';

const findProScreen = () => screen.findByRole('heading', { name: 'Acerto Certo Pro' });

test('acceptance check 7: Save opens the Pro screen and saves nothing', async () => {
  await renderApp();
  await calculateTermination();

  await pressButton('Salvar');

  expect(await findProScreen()).toBeVisible();
  expect(await AsyncStorage.getAllKeys()).toEqual(['entitlement']);
});

test('PDF report opens the Pro screen and exports nothing', async () => {
  const exportReport = jest.fn();
  await renderApp({ reportExporter: { exportReport } });
  await calculateTermination();

  await pressButton('Relatório PDF');

  expect(await findProScreen()).toBeVisible();
  expect(exportReport).not.toHaveBeenCalled();
});

test('History is locked and leads to the Pro screen', async () => {
  await renderApp();
  await openTab('Histórico');
  expect(screen.getByText('Guarde seus cálculos')).toBeVisible();

  await pressButton('Conheça o Pro');

  expect(await findProScreen()).toBeVisible();
});

describe('returning from the Pro screen', () => {
  async function buyPro() {
    await pressButton(/^Comprar/);
    await pressButton('Continuar');
  }

  test('with Pro resumes Save on the same result', async () => {
    await renderApp();
    await calculateTermination();
    await pressButton('Salvar');

    await buyPro();

    expect(screen.getByText('R$ 10.337,64')).toBeVisible();
    expect(screen.getByText('Salvar no histórico')).toBeVisible();
  });

  test('with Pro exports the report once', async () => {
    const exportReport = jest.fn();
    await renderApp({ reportExporter: { exportReport } });
    await calculateTermination();
    await pressButton('Relatório PDF');

    await buyPro();

    expect(exportReport).toHaveBeenCalledTimes(1);
  });

  test('with Pro opens the document check', async () => {
    await renderApp();
    await calculateTermination();
    await pressButton(/^Conferir/);

    await buyPro();

    expect(await screen.findByRole('button', { name: /Abrir PDF/ })).toBeVisible();
  });

  test('without Pro drops the action, even if Pro arrives later', async () => {
    const billing = new FakeBilling();
    const exportReport = jest.fn();
    await renderApp({ billing, reportExporter: { exportReport } });
    await calculateTermination();
    await pressButton('Relatório PDF');

    await pressButton('Fechar');
    await act(() => billing.completePurchase());
    await pressButton(/^Conferir/);
    await pressButton('Voltar');

    expect(screen.getByText('R$ 10.337,64')).toBeVisible();
    expect(exportReport).not.toHaveBeenCalled();
  });
});
