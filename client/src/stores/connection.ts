import { create } from 'zustand';

export const useConnectionStore = create<{ isOnline: boolean }>()(() => ({ isOnline: true }));

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.isOnline);
}
