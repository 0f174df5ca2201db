import { create } from 'zustand';

export const useAuthStore = create<{ token: string | null }>()(() => ({ token: null }));

/** For whatever holds one person's data on the phone. Gives a function that stops listening. */
export function onSignOut(forget: () => void): () => void {
  return useAuthStore.subscribe((state, before) => {
    if (before.token && !state.token) forget();
  });
}
