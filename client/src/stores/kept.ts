import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './auth';

const loaders: (() => Promise<void> | void)[] = [];

/** A store that outlives the app's process. One that belongs to the `account` is emptied at sign-out. */
export function createKeptStore<State extends object>(
  name: string,
  belongsTo: 'account' | 'phone',
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(persist(() => initial, { name, storage, skipHydration: true }));
  loaders.push(store.persist.rehydrate);
  if (belongsTo === 'account') onSignOut(() => store.setState(initial, true));
  return store;
}

/** The app waits for this before it draws, so that no screen sees a store half loaded. */
export async function loadKeptStores(): Promise<void> {
  await Promise.all(loaders.map((load) => load()));
}
