import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Persister } from '@tanstack/react-query-persist-client';
import { shallow } from 'zustand/shallow';

const KEY = 'server-data';

/** Writes whenever kept data has changed. TanStack's own persister waits by the clock, and stops when that is set back. */
export function createPersister(): Persister {
  let written: unknown[] | null = null;

  return {
    async persistClient(client) {
      const data = client.clientState.queries.map(({ state }) => state.data);
      if (shallow(data, written)) return;
      written = data;
      await AsyncStorage.setItem(KEY, JSON.stringify(client)).catch(() => (written = null));
    },
    restoreClient: async () => JSON.parse((await AsyncStorage.getItem(KEY)) ?? 'null') ?? undefined,
    removeClient: () => AsyncStorage.removeItem(KEY),
  };
}
