import { useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '../contexts/AppContext';
import type { PurchaseStatus } from '../stores/entitlementStore';

export type RequestType = 'buy' | 'restore';
export type UnsuccessfulStatus = Exclude<PurchaseStatus, 'success'>;

interface PurchaseRequest {
  runningRequest: RequestType | null;
  /** The outcome of the last request, or `pending` while the store holds an unpaid purchase. */
  status: UnsuccessfulStatus | null;
  sendRequest: (type: RequestType) => Promise<void>;
}

export function usePurchaseRequest(): PurchaseRequest {
  const { buyPro, restorePro, isPurchasePending } = useStore(useStores().entitlement);
  const [runningRequest, setRunningRequest] = useState<RequestType | null>(null);
  const [lastStatus, setLastStatus] = useState<UnsuccessfulStatus | null>(null);

  async function sendRequest(type: RequestType): Promise<void> {
    if (runningRequest !== null) return;
    setRunningRequest(type);
    setLastStatus(null);
    const status = await (type === 'buy' ? buyPro() : restorePro());
    setLastStatus(status === 'success' ? null : status);
    setRunningRequest(null);
  }

  return {
    runningRequest,
    status: lastStatus ?? (isPurchasePending ? 'pending' : null),
    sendRequest,
  };
}
