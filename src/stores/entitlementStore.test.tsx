import AsyncStorage from '@react-native-async-storage/async-storage';

import { type BillingScript, FAKE_PURCHASE_TOKEN, FakeBilling } from '../../dev/billing.fake';
import type { RestoreOutcome } from '../services/billing/billing';
import { readEntitlement } from '../services/storage/entitlementStorage';
import { createEntitlementStore } from './entitlementStore';

const CURRENT_DATE = new Date('2026-06-16T12:00:00.000Z');

async function launchStore(script: Partial<BillingScript> = {}) {
  const billing = new FakeBilling(script);
  const store = createEntitlementStore({ billing, getCurrentDate: () => CURRENT_DATE });
  await store.getState().refreshEntitlement();
  return { billing, store };
}

test('a purchase is cached with its token and verification time', async () => {
  const { store } = await launchStore();

  await store.getState().buyPro();

  expect(await readEntitlement()).toEqual({
    isPro: true,
    purchaseToken: FAKE_PURCHASE_TOKEN,
    lastVerifiedAt: '2026-06-16T12:00:00.000Z',
  });
});

test('the token never enters the state', async () => {
  const { store } = await launchStore({ ownership: 'owned' });

  expect(JSON.stringify(store.getState())).not.toContain(FAKE_PURCHASE_TOKEN);
});

test.each(['offline', 'error'] as const)(
  'cached Pro survives a launch with %s',
  async (outcome) => {
    await launchStore({ ownership: 'owned' });

    const { store } = await launchStore({ outcome });

    expect(store.getState().isPro).toBe(true);
  },
);

test('a refund revokes Pro in the state and in the cache', async () => {
  await launchStore({ ownership: 'owned' });

  const { store } = await launchStore({ ownership: 'notOwned' });

  expect(store.getState().isPro).toBe(false);
  expect(await readEntitlement()).toMatchObject({ isPro: false, purchaseToken: null });
});

test('a pending purchase that clears unlocks Pro', async () => {
  const { billing, store } = await launchStore({ outcome: 'pending' });
  await store.getState().buyPro();
  expect(store.getState()).toMatchObject({ isPro: false, isPurchasePending: true });

  await billing.completePurchase();

  expect(store.getState()).toMatchObject({ isPro: true, isPurchasePending: false });
});

test('a refresh that started before a purchase does not revoke it', async () => {
  const { billing, store } = await launchStore();
  let resolveRestore: (outcome: RestoreOutcome) => void = () => {};
  jest
    .spyOn(billing, 'restore')
    .mockReturnValue(new Promise((resolve) => (resolveRestore = resolve)));
  const refresh = store.getState().refreshEntitlement();
  await store.getState().buyPro();

  resolveRestore({ status: 'notOwned' });
  await refresh;

  expect(store.getState().isPro).toBe(true);
});

test('a purchase unlocks Pro even when the cache write fails', async () => {
  const { store } = await launchStore();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  expect(await store.getState().buyPro()).toBe('success');
  expect(store.getState().isPro).toBe(true);
});

test('a corrupt cache loads as free', async () => {
  await AsyncStorage.setItem('entitlement', '{"formatVersion":1,"data":{"isPro":"yes"');

  const { store } = await launchStore({ outcome: 'offline' });

  expect(store.getState()).toMatchObject({ isLoaded: true, isPro: false });
});
