import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProProduct } from '../../hooks/useProProduct';
import { usePurchaseRequest } from '../../hooks/usePurchaseRequest';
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

  return (
    <>
      {status !== null && <PurchaseNotice status={status} />}
      {status === null && product.status !== 'available' && (
        <PriceStatus status={product.status} onRetry={reloadProduct} />
      )}
      <ActionButton
        label={runningRequest === 'buy' ? t('buying') : buyLabel}
        isLoading={runningRequest === 'buy'}
        onPress={() => void sendRequest('buy')}
      />
      <ActionButton
        mode="text"
        label={t('restore')}
        isLoading={runningRequest === 'restore'}
        onPress={() => void sendRequest('restore')}
      />
    </>
  );
}
