import { useEffect, useEffectEvent, useState } from 'react';
import { useAdapters } from '../../context/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Loads the app store's products, yearly first. `products` is null until they arrive. */
export function useProducts() {
  const { billing } = useAdapters();
  const [products, setProducts] = useState(null);
  const load = useAsyncAction(async () => {
    const storeProducts = await billing.getProducts();
    setProducts(
      ['year', 'month'].flatMap(period =>
        storeProducts.filter(product => product.period === period),
      ),
    );
  });

  const loadOnMount = useEffectEvent(load.run);
  useEffect(() => {
    loadOnMount();
  }, []);

  return { products, hasFailed: load.error !== null, reload: load.run };
}
