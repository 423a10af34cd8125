import { useEffect, useState } from 'react';

import type { Product } from '@/domain/ports/billing';
import { useObservable } from '@/features/common/use-observable';
import type { PurchaseService } from '@/services/purchase-service';

interface Products {
  /** Null while loading, and empty when the store is unavailable. */
  readonly products: readonly Product[] | null;
  readonly reloadProducts: () => void;
}

/** Loads the products, and again whenever the connection drops or returns. */
export function useProducts(purchases: PurchaseService): Products {
  const isOffline = useObservable(purchases.isOffline);
  const [products, setProducts] = useState<readonly Product[] | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void purchases.loadProducts().then((loadedProducts) => {
      if (isCurrent) setProducts(loadedProducts);
    });
    return () => {
      isCurrent = false;
    };
  }, [purchases, isOffline, retryCount]);

  const reloadProducts = (): void => {
    setProducts(null);
    setRetryCount(retryCount + 1);
  };
  return { products, reloadProducts };
}
