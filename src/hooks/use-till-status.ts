import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getTillStatus, type TillStatus } from '@/api/generated';

import { useConnectionState, useIsOnline, useRuntime } from './use-runtime';

/** No event announces that a till's heartbeats have stopped. */
const POLL_INTERVAL_MS = 30_000;

export function useTillStatus(): UseQueryResult<TillStatus> {
  const runtime = useRuntime();
  const version = useConnectionState((state) => state.tillStatusVersion);
  return useQuery({
    queryKey: ['tillStatus', version],
    queryFn: async () => (await getTillStatus({ client: runtime.getClient('device') })).data,
    enabled: useIsOnline(),
    placeholderData: keepPreviousData,
    refetchInterval: POLL_INTERVAL_MS,
  });
}
