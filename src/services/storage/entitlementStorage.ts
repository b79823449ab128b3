import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

import { timestampSchema } from './schemas/primitives';
import { parseRecord, serializeRecord } from './storedRecord';

const ENTITLEMENT_KEY = 'entitlement';

const entitlementSchema = v.object({
  isPro: v.boolean(),
  purchaseToken: v.nullable(v.string()),
  lastVerifiedAt: timestampSchema,
});

type Entitlement = v.InferOutput<typeof entitlementSchema>;

/** Resolves with `undefined` when nothing valid is cached or the read fails. */
export async function readEntitlement(): Promise<Entitlement | undefined> {
  const text = await AsyncStorage.getItem(ENTITLEMENT_KEY).catch(() => null);
  return parseRecord(text, entitlementSchema);
}

export function writeEntitlement(entitlement: Entitlement): Promise<void> {
  return AsyncStorage.setItem(ENTITLEMENT_KEY, serializeRecord(entitlement));
}
