import { create } from 'zustand';
import { onSignOut } from './auth';

export const useConnectionStore = create<{ isOnline: boolean }>()(() => ({ isOnline: true }));

/** A phone can be online and get no answer, as on a weak signal or during an outage. */
export const useServerStore = create<{ isAnswering: boolean }>()(() => ({ isAnswering: true }));

// The sign-in screens load nothing that would set it back.
onSignOut(() => useServerStore.setState({ isAnswering: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
