import { useEffect, useState } from 'react';

import { useServices } from '../contexts/AppContext';
import type { ProductOutcome } from '../services/billing/billing';

type ProProduct = ProductOutcome | { status: 'loading' };

/** Loads the store's price on mount, and again after `reloadProduct`. */
export function useProProduct(): { product: ProProduct; reloadProduct: () => void } {
  const { billing } = useServices();
  const [product, setProduct] = useState<ProProduct>({ status: 'loading' });
  const isLoading = product.status === 'loading';

  useEffect(() => {
    if (isLoading) void billing.getProduct().then(setProduct);
  }, [billing, isLoading]);

  return { product, reloadProduct: () => setProduct({ status: 'loading' }) };
}
