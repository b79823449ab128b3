import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { type BillingScript, FAKE_PURCHASE_TOKEN, FakeBilling } from '../../dev/billing.fake';
import { ProBanner } from '../../src/components/pro/ProBanner';
import { openTab, pressButton } from '../support/actions';
import { renderApp, renderProApp } from '../support/renderApp';

async function openProScreen(script: Partial<BillingScript> = {}) {
  const billing = new FakeBilling(script);
  await renderApp({ billing });
  await openTab('Mais');
  await pressButton(/Acerto Certo Pro/);
  return billing;
}

function returnToForeground() {
  return act(async () => {
    for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
      if (eventName === 'change') listener('active');
    }
  });
}

beforeEach(() => jest.mocked(AppState.addEventListener).mockClear());

describe('price', () => {
  test('comes from the store', async () => {
    await openProScreen();

    expect(await screen.findByRole('button', { name: 'Comprar por R$ 19,90' })).toBeVisible();
  });

  test('shows that it is loading', async () => {
    const billing = new FakeBilling();
    jest.spyOn(billing, 'getProduct').mockReturnValue(new Promise(() => {}));
    await renderApp({ billing });
    await openTab('Mais');

    await pressButton(/Acerto Certo Pro/);

    expect(screen.getByText('Buscando o preço…')).toBeVisible();
  });

  test('can be retried when unavailable', async () => {
    const billing = await openProScreen({ outcome: 'error' });
    await screen.findByText('A loja não informou o preço.');
    billing.updateScript({ outcome: 'success' });

    await pressButton('Tentar de novo');

    expect(await screen.findByRole('button', { name: 'Comprar por R$ 19,90' })).toBeVisible();
  });
});

describe('buying', () => {
  test('unlocks Pro without showing the token', async () => {
    await openProScreen();

    await pressButton(/Comprar/);

    expect(await screen.findByText('Pro liberado!')).toBeVisible();
    expect(screen.queryByText(FAKE_PURCHASE_TOKEN, { exact: false })).toBeNull();
  });

  test.each([
    ['cancelled', 'Você cancelou'],
    ['pending', 'Aguardando o pagamento'],
    ['error', 'A loja não concluiu o pedido'],
  ] as const)('reports %s and stays free', async (outcome, message) => {
    await openProScreen({ outcome });

    await pressButton(/Comprar/);

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.getByRole('button', { name: /Comprar/ })).toBeEnabled();
  });

  test('acceptance check 9: offline, asks to connect', async () => {
    await openProScreen({ outcome: 'offline' });

    await pressButton('Comprar');

    expect(await screen.findByText('Conecte-se para comprar ou restaurar')).toBeVisible();
  });

  test('unlocks Pro when a pending payment clears', async () => {
    const billing = await openProScreen({ outcome: 'pending' });
    await pressButton(/Comprar/);
    await screen.findByText('Aguardando o pagamento');

    await act(() => billing.completePurchase());

    expect(screen.getByText('Pro liberado!')).toBeVisible();
  });

  test('still shows a pending payment after a relaunch', async () => {
    await openProScreen({ ownership: 'pending' });

    expect(await screen.findByText('Aguardando o pagamento')).toBeVisible();
  });

  test('sends no second request while the store is answering', async () => {
    const billing = await openProScreen();
    jest.spyOn(billing, 'buy').mockReturnValue(new Promise(() => {}));
    const restore = jest.spyOn(billing, 'restore');
    await pressButton(/Comprar/);

    await pressButton('Aguardando a loja…');
    await pressButton('Restaurar compra');

    expect(billing.buy).toHaveBeenCalledTimes(1);
    expect(restore).not.toHaveBeenCalled();
  });
});

describe('restoring', () => {
  test('unlocks Pro for an account that owns it', async () => {
    const billing = await openProScreen();
    billing.updateScript({ ownership: 'owned' });

    await pressButton('Restaurar compra');

    expect(await screen.findByText('Pro liberado!')).toBeVisible();
  });

  test.each([
    ['success', 'Nenhuma compra encontrada'],
    ['offline', 'Conecte-se para comprar ou restaurar'],
    ['error', 'A loja não concluiu o pedido'],
  ] as const)('with no purchase and the store outcome %s says "%s"', async (outcome, message) => {
    await openProScreen({ outcome });

    await pressButton('Restaurar compra');

    expect(await screen.findByText(message)).toBeVisible();
  });
});

test('a Pro user is told so and cannot buy again', async () => {
  await openProScreen({ ownership: 'owned' });

  expect(screen.getByText('Você já tem o Pro')).toBeVisible();
  expect(screen.queryByRole('button', { name: /Comprar/ })).toBeNull();
});

describe('ad', () => {
  test('shows on Home for a free user', async () => {
    await renderApp();

    expect(screen.getByText('Anúncio')).toBeVisible();
  });

  test('is absent for a Pro user who reopens the app offline', async () => {
    await renderProApp();
    await screen.unmountAsync();

    await renderApp({ billing: new FakeBilling({ outcome: 'offline' }) });

    expect(screen.queryByText('Anúncio')).toBeNull();
  });

  test('returns when the app comes to the foreground after a refund', async () => {
    const billing = new FakeBilling({ ownership: 'owned' });
    await renderApp({ billing });
    expect(screen.queryByText('Anúncio')).toBeNull();
    billing.updateScript({ ownership: 'notOwned' });

    await returnToForeground();

    expect(screen.getByText('Anúncio')).toBeVisible();
  });

  test('of the release opens the Pro screen', async () => {
    await renderApp({ AdSlot: ProBanner });

    await pressButton(/Confira e guarde com o Pro/);

    expect(await screen.findByRole('button', { name: 'Restaurar compra' })).toBeVisible();
  });
});
