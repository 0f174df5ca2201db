import { useQuery } from '@tanstack/react-query';
import type { Locator } from '../ports/location';
import { usePorts } from '../providers/ports';
import type { Data } from './serverData';

const FRESH_FOR_MS = 5 * 60_000;

/** Where the phone is, held in memory alone. Unless it `mayAsk`, it gives only what is known already. */
export function usePosition({ mayAsk }: { mayAsk: boolean }): Data<Awaited<ReturnType<Locator['locate']>>> {
  const { locator } = usePorts();
  return useQuery({
    queryKey: ['position'],
    queryFn: () => locator.locate().catch(() => 'unavailable' as const),
    enabled: mayAsk,
    meta: { isSteady: true },
    // After a refusal, only the user asks again.
    staleTime: ({ state }) => (typeof state.data === 'string' ? Infinity : FRESH_FOR_MS),
  });
}
