import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProProduct } from '../../hooks/useProProduct';
import { type RequestType, usePurchaseRequest } from '../../hooks/usePurchaseRequest';
import { ActionButton } from '../layouts/ActionButton';
import { PriceStatus } from './PriceStatus';
import { PurchaseNotice } from './PurchaseNotice';

/** Buy and Restore, under the outcome of the last request. Buy works without a known price too. */
export function PurchaseActions(): ReactElement {
  const { t } = useTranslation('pro');
  const { product, reloadProduct } = useProProduct();
  const { runningRequest, status, sendRequest } = usePurchaseRequest();
  const buyLabel =
    product.status === 'available' ? t('buyFor', { price: product.displayPrice }) : t('buy');

  function startRequest(type: RequestType): void {
    // The outcome replaces the price's retry button, so each request retries the price too.
    if (product.status !== 'available') reloadProduct();
    void sendRequest(type);
  }

  return (
    <>
      {status !== null && <PurchaseNotice status={status} />}
      {status === null && product.status !== 'available' && (
        <PriceStatus status={product.status} onRetry={reloadProduct} />
      )}
      <ActionButton
        label={runningRequest === 'buy' ? t('buying') : buyLabel}
        isLoading={runningRequest === 'buy'}
        onPress={() => startRequest('buy')}
      />
      <ActionButton
        mode="text"
        label={t('restore')}
        isLoading={runningRequest === 'restore'}
        onPress={() => startRequest('restore')}
      />
    </>
  );
}
