import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import { isAxiosError } from 'axios';

import type { Runtime } from '@/runtime/runtime';

export const LOCAL_QUERY_KEY = 'local';

/** Queries read the local database, so none waits for the network, and each reruns when records change. */
export function createQueryClient({ stores, services }: Runtime): QueryClient {
  const onError = (error: Error): void => {
    if (!isAxiosError(error)) services.reportError(error);
  };
  const queryClient = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // A mutation's variables can hold a PIN or password, so the cache drops them at once.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  stores.device.subscribe((snapshot, previous) => {
    if (snapshot.deviceId !== previous.deviceId) queryClient.removeQueries();
    else if (snapshot.dataVersion !== previous.dataVersion)
      void queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
  });
  return queryClient;
}
