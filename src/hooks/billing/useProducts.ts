/** The plans at the app store's prices. A failed load is tried again when she is back online. */
import { useCallback, useEffect, useState } from 'react';

import { SLOW_AFTER_MS } from './useBillingRequest';
import type { Product } from '../../types/billing';
import { useDevice } from '../device/useDevice';

interface Products {
  /** Empty until they have loaded. */
  products: Product[];
  failed: boolean;
  retry: () => void;
}

export function useProducts(): Products {
  const { billing, online } = useDevice();
  const [products, setProducts] = useState<Product[]>([]);
  const [failed, setFailed] = useState(false);
  const loaded = products.length > 0;
  const retry = useCallback(() => setFailed(false), []);

  useEffect(() => {
    if (loaded) {
      return;
    }
    if (failed) {
      return online.subscribe(retry);
    }
    const timer = setTimeout(() => setFailed(true), SLOW_AFTER_MS);
    billing.getProducts().then(setProducts, () => setFailed(true));
    return () => clearTimeout(timer);
  }, [billing, online, loaded, failed, retry]);

  return { products, failed: failed && !loaded, retry };
}
