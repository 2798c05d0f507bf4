import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedFiles } from '@/device/saved-files';

type Store<State> = UseBoundStore<StoreApi<State>>;

/** State that survives a restart. */
export function savedStore<State extends object>(name: string, initial: State): Store<State> {
  return create<State>()(
    persist(() => initial, { name: `relevo.${name}`, storage: createJSONStorage(() => savedFiles) }),
  );
}

const resets: (() => void)[] = [];

/** State that survives a restart, but not a sign-out. */
export function personalStore<State extends object>(name: string, initial: State): Store<State> {
  const store = savedStore(name, initial);
  resets.push(() => store.setState(initial, true));
  return store;
}

export function clearPersonalStores(): void {
  for (const reset of resets) reset();
}
