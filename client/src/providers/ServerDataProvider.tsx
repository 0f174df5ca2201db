import { focusManager, QueryCache, QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider, type PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { failureCode, isPassing } from '../core/failure';
import { onSignOut } from '../stores/auth';
import { useServerStore } from '../stores/connection';
import { createPersister } from './persister';

function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onSuccess: () => useServerStore.setState({ isAnswering: true }),
      onError(error) {
        if (failureCode(error) !== 'offline') useServerStore.setState({ isAnswering: !isPassing(error) });
      },
    }),
    defaultOptions: {
      // Offline, a call fails at once and says so. By default it would wait unseen, and book hours later.
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: (failures, error) => failures < 1 && failureCode(error) === 'unreachable',
      },
    },
  });
}

const KEEPING: Omit<PersistQueryClientOptions, 'queryClient' | 'persister'> = {
  // A ticket must open however long the phone has been offline.
  maxAge: Infinity,
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  dehydrateOptions: {
    shouldDehydrateQuery: ({ meta, state }) => meta?.keepOffline === true && state.data !== undefined,
  },
};

export function ServerDataProvider({ children }: { children: ReactNode }): ReactNode {
  const [client] = useState(createQueryClient);
  const [persister] = useState(createPersister);

  useEffect(() => onSignOut(() => client.clear()), [client]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
    return () => subscription.remove();
  }, []);

  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={{ ...KEEPING, persister }}
      // After the clock was set back, stored data would pass for fresh.
      onSuccess={() => client.invalidateQueries({ refetchType: 'none' })}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
