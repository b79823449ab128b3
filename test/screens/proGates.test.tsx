import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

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

test('after buying, the user is back on the same result and can save it', async () => {
  await renderApp();
  await calculateTermination();
  await pressButton('Salvar');

  await pressButton(/^Comprar/);
  await pressButton('Continuar');

  expect(screen.getByText('R$ 10.337,64')).toBeVisible();
  await pressButton('Salvar');
  expect(screen.getByText('Salvar no histórico')).toBeVisible();
});
