/** Runs expo-iap's own JavaScript over a mock of its native module, on both platforms. */
import { getNetworkStateAsync } from 'expo-network';
import { Platform } from 'react-native';

import { PRO_PRODUCT_ID, StoreBilling } from './storeBilling';

type NativeListener = (payload: object) => void;

const mockListeners = new Set<{ eventName: string; listener: NativeListener }>();
const mockFinish = jest.fn();
const mockNativeModule = {
  addListener(eventName: string, listener: NativeListener) {
    const registration = { eventName, listener };
    mockListeners.add(registration);
    return { remove: () => mockListeners.delete(registration) };
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  requestPurchase: jest.fn(),
  getAvailableItems: jest.fn(),
  syncIOS: jest.fn(),
  finishTransaction: mockFinish,
  acknowledgePurchaseAndroid: mockFinish,
};

jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  return {
    ...actual,
    requireNativeModule: (name: string) =>
      name === 'ExpoIap' ? mockNativeModule : actual.requireNativeModule(name),
  };
});
jest.mock('expo-network', () => ({ getNetworkStateAsync: jest.fn() }));

const isIos = Platform.OS === 'ios';
const SUCCESS = { status: 'success', purchase: { purchaseToken: 'token-1' } };

let transactionCount = 0;

function createNativePurchase(overrides: object = {}) {
  const id = `transaction-${(transactionCount += 1)}`;
  return {
    id,
    transactionId: id,
    productId: PRO_PRODUCT_ID,
    purchaseState: 'purchased',
    purchaseToken: 'token-1',
    transactionDate: 1_781_000_000_000,
    quantity: 1,
    isAutoRenewing: false,
    ...(isIos ? { store: 'apple' } : { store: 'google', isAcknowledgedAndroid: false }),
    ...overrides,
  };
}

/** StoreKit answers with one purchase and Play Billing with a list. */
const toRequestResult = (purchase: object) => (isIos ? purchase : [purchase]);

/** Both native modules reject with the error as a JSON envelope inside the message. */
function createNativeError(code: string) {
  const envelope = JSON.stringify({ code, message: 'Store message', platform: Platform.OS });
  return Object.assign(new Error(`Call rejected. Caused by: OPENIAP_ERROR_JSON:${envelope}`), {
    code,
  });
}

function emitNativeEvent(name: 'purchase-updated' | 'purchase-error', payload: object) {
  for (const { eventName, listener } of [...mockListeners]) {
    if (eventName === name) listener(payload);
  }
}

function setOnline(isOnline: boolean) {
  jest
    .mocked(getNetworkStateAsync)
    .mockResolvedValue({ isConnected: isOnline, isInternetReachable: isOnline });
}

const flushPromises = () => new Promise((resolve) => setTimeout(resolve, 0));

const persistPurchase = jest.fn();
let billing: StoreBilling;

beforeEach(() => {
  mockListeners.clear();
  setOnline(true);
  mockNativeModule.initConnection.mockReset().mockResolvedValue(true);
  mockNativeModule.syncIOS.mockReset().mockResolvedValue(true);
  mockNativeModule.getAvailableItems.mockReset().mockResolvedValue([]);
  mockNativeModule.fetchProducts.mockReset().mockResolvedValue([]);
  mockNativeModule.requestPurchase.mockReset();
  mockFinish.mockReset().mockResolvedValue(true);
  persistPurchase.mockReset().mockResolvedValue(undefined);
  billing = new StoreBilling();
  billing.subscribeToPurchases(persistPurchase);
});

describe('getProduct', () => {
  test('returns the localized price', async () => {
    mockNativeModule.fetchProducts.mockResolvedValue([
      { id: PRO_PRODUCT_ID, platform: Platform.OS, type: 'in-app', displayPrice: 'R$ 24,90' },
    ]);

    expect(await billing.getProduct()).toEqual({ status: 'available', displayPrice: 'R$ 24,90' });
  });

  test('reports an empty product list as an error', async () => {
    expect(await billing.getProduct()).toEqual({ status: 'error' });
  });

  test('reports offline', async () => {
    setOnline(false);

    expect(await billing.getProduct()).toEqual({ status: 'offline' });
  });
});

describe('connection', () => {
  test('is reopened for a purchase after the store dropped it', async () => {
    let isConnected = false;
    mockNativeModule.initConnection.mockImplementation(async () => (isConnected = true));
    mockNativeModule.requestPurchase.mockImplementation(async () => {
      if (!isConnected) throw createNativeError('not-prepared');
      return toRequestResult(createNativePurchase());
    });
    await billing.restore({ isSilent: true });
    isConnected = false;

    expect(await billing.buy()).toEqual(SUCCESS);
  });

  test('is reported as an error when Play Billing is unavailable', async () => {
    mockNativeModule.initConnection.mockRejectedValue({ code: 'init-connection' });

    expect(await billing.restore({ isSilent: true })).toEqual({ status: 'error' });
  });

  test('is retried after initConnection returns false', async () => {
    mockNativeModule.initConnection.mockResolvedValueOnce(false);

    expect(await billing.restore({ isSilent: true })).toEqual({ status: 'error' });
    expect(await billing.restore({ isSilent: true })).toEqual({ status: 'notOwned' });
  });
});

describe('buy', () => {
  test('succeeds when only the promise carries the purchase', async () => {
    mockNativeModule.requestPurchase.mockResolvedValue(toRequestResult(createNativePurchase()));

    expect(await billing.buy()).toEqual(SUCCESS);
  });

  test('succeeds when only a later event carries the purchase', async () => {
    mockNativeModule.requestPurchase.mockResolvedValue(isIos ? null : []);
    const outcome = billing.buy();
    await flushPromises();

    emitNativeEvent('purchase-updated', createNativePurchase());

    expect(await outcome).toEqual(SUCCESS);
  });

  test('finishes once when the event and the promise both carry the purchase', async () => {
    const purchase = createNativePurchase();
    persistPurchase.mockImplementation(flushPromises);
    mockNativeModule.requestPurchase.mockImplementation(async () => {
      emitNativeEvent('purchase-updated', purchase);
      return toRequestResult(purchase);
    });

    await billing.buy();

    expect(mockFinish).toHaveBeenCalledTimes(1);
  });

  test('leaves the transaction open when persisting fails', async () => {
    persistPurchase.mockRejectedValue(new Error('disk full'));
    mockNativeModule.requestPurchase.mockResolvedValue(toRequestResult(createNativePurchase()));

    expect(await billing.buy()).toEqual(SUCCESS);
    expect(mockFinish).not.toHaveBeenCalled();
  });

  test('succeeds when finishing the transaction fails', async () => {
    mockFinish.mockRejectedValue(createNativeError('service-error'));
    mockNativeModule.requestPurchase.mockResolvedValue(toRequestResult(createNativePurchase()));

    expect(await billing.buy()).toEqual(SUCCESS);
  });

  test('grants nothing for a purchase in the pending state', async () => {
    const purchase = createNativePurchase({ purchaseState: 'pending' });
    mockNativeModule.requestPurchase.mockResolvedValue(toRequestResult(purchase));

    expect(await billing.buy()).toEqual({ status: 'pending' });
    expect(persistPurchase).not.toHaveBeenCalled();
    expect(mockFinish).not.toHaveBeenCalled();
  });

  const ERROR_CASES = [
    ['user-cancelled', 'cancelled'],
    ['deferred-payment', 'pending'],
    ['network-error', 'offline'],
    ['billing-unavailable', 'error'],
    ['item-unavailable', 'error'],
  ];

  test.each(ERROR_CASES)('maps the rejection %s to %s', async (code, status) => {
    mockNativeModule.requestPurchase.mockRejectedValue(createNativeError(code));

    expect(await billing.buy()).toEqual({ status });
  });

  test.each(ERROR_CASES)('maps the error event %s to %s', async (code, status) => {
    mockNativeModule.requestPurchase.mockImplementation(async () => {
      emitNativeEvent('purchase-error', { code, message: 'Store message' });
      return [];
    });

    expect(await billing.buy()).toEqual({ status });
  });

  test('restores a product that the account already owns', async () => {
    mockNativeModule.requestPurchase.mockRejectedValue(createNativeError('already-owned'));
    mockNativeModule.getAvailableItems.mockResolvedValue([createNativePurchase()]);

    expect(await billing.buy()).toEqual(SUCCESS);
  });

  test('does not reach the store while offline', async () => {
    setOnline(false);

    expect(await billing.buy()).toEqual({ status: 'offline' });
    expect(mockNativeModule.requestPurchase).not.toHaveBeenCalled();
  });

  test('removes its event listeners once settled', async () => {
    const listenerCount = mockListeners.size;
    mockNativeModule.requestPurchase.mockRejectedValue(createNativeError('user-cancelled'));

    await billing.buy();

    expect(mockListeners.size).toBe(listenerCount);
  });
});

describe('restore', () => {
  test('returns and finishes an unacknowledged purchase', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([createNativePurchase()]);

    expect(await billing.restore({ isSilent: true })).toEqual(SUCCESS);
    expect(mockFinish).toHaveBeenCalledTimes(1);
  });

  test('ignores another product', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([
      createNativePurchase({ productId: 'another_product' }),
    ]);

    expect(await billing.restore({ isSilent: false })).toEqual({ status: 'notOwned' });
  });

  test('reports a failed query as an error and not as notOwned', async () => {
    mockNativeModule.getAvailableItems.mockRejectedValue(createNativeError('service-error'));

    expect(await billing.restore({ isSilent: true })).toEqual({ status: 'error' });
  });

  test('does not finish an acknowledged purchase again', async () => {
    mockNativeModule.getAvailableItems.mockResolvedValue([
      createNativePurchase({ isAcknowledgedAndroid: true }),
    ]);

    expect(await billing.restore({ isSilent: true })).toEqual(SUCCESS);
    expect(mockFinish).not.toHaveBeenCalled();
  });

  test('never syncs the account when silent', async () => {
    await billing.restore({ isSilent: true });

    expect(mockNativeModule.syncIOS).not.toHaveBeenCalled();
  });

  test('syncs the account on iOS when the user asks', async () => {
    await billing.restore({ isSilent: false });

    expect(mockNativeModule.syncIOS).toHaveBeenCalledTimes(isIos ? 1 : 0);
  });
});

describe('subscribeToPurchases', () => {
  test('reports a purchase that completes outside buy', async () => {
    emitNativeEvent('purchase-updated', createNativePurchase());
    await flushPromises();

    expect(persistPurchase).toHaveBeenCalledWith({ purchaseToken: 'token-1' });
    expect(mockFinish).toHaveBeenCalledTimes(1);
  });

  test.each([
    { purchaseState: 'pending' },
    { purchaseState: 'unknown' },
    { productId: 'another_product' },
    { revocationDateIOS: 1_781_000_000_001 },
  ])('ignores an event with %o', async (overrides) => {
    emitNativeEvent('purchase-updated', createNativePurchase(overrides));
    await flushPromises();

    expect(persistPurchase).not.toHaveBeenCalled();
  });
});
