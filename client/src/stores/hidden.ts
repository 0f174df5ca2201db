import { create } from 'zustand';
import { onSignOut } from './auth';

const useHiddenStore = create<{ ids: string[] }>()(() => ({ ids: [] }));
onSignOut(() => useHiddenStore.setState({ ids: [] }));

/** What was reported or blocked since the app started. The server leaves it out too, but the feed doesn't reload. */
export function useHiddenIds(): string[] {
  return useHiddenStore((state) => state.ids);
}

export function hide(id: string): void {
  useHiddenStore.setState(({ ids }) => ({ ids: [...ids, id] }));
}

export function unhide(id: string): void {
  useHiddenStore.setState(({ ids }) => ({ ids: ids.filter((each) => each !== id) }));
}
