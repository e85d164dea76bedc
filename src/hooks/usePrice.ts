import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApp } from './useApp';
import { useIsOnline } from './useIsOnline';

export function usePrice(productId: string): UseQueryResult<string> {
  const { billing } = useApp().services;
  return useQuery({
    queryKey: ['price', productId],
    queryFn: () => billing.getPrice(productId),
    enabled: useIsOnline(),
  });
}
