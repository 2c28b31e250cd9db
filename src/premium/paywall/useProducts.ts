import { useEffect, useState } from 'react';

import type { Product } from '../../services/billing';
import { useServices } from '../../services/ServicesContext';
import { loadProducts, type StoreFailure } from '../storeRequests';

type ProductsState =
  | { status: 'loading' }
  | { status: 'error'; failure: StoreFailure; retry(): void }
  | { status: 'ready'; products: Product[] };

export function useProducts(): ProductsState {
  const { billing } = useServices();
  const [result, setResult] = useState<Product[] | StoreFailure | null>(null);

  useEffect(() => {
    if (result === null) void loadProducts(billing).then(setResult);
  }, [billing, result]);

  if (result === null) return { status: 'loading' };
  if (Array.isArray(result)) return { status: 'ready', products: result };
  return { status: 'error', failure: result, retry: () => setResult(null) };
}
