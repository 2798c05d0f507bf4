import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { savedFiles } from '@/device/saved-files';

type Store<State> = UseBoundStore<StoreApi<State>>;

const PERSONAL_STORE_NAMES = [
  'account',
  'answers',
  'booking-attempt',
  'feed-filters',
  'pending-links',
  'profile-draft',
  'sign-in',
] as const;

type PersonalStoreName = (typeof PERSONAL_STORE_NAMES)[number];

const getStorageKey = (name: string): string => `relevo.${name}`;

/** State that survives a restart. */
export function savedStore<State extends object>(name: string, initial: State): Store<State> {
  return create<State>()(
    persist(() => initial, { name: getStorageKey(name), storage: createJSONStorage(() => savedFiles) }),
  );
}

const resetsByName = new Map<PersonalStoreName, () => void>();

/** State that survives a restart, but not a sign-out. */
export function personalStore<State extends object>(name: PersonalStoreName, initial: State): Store<State> {
  const store = savedStore(name, initial);
  resetsByName.set(name, () => store.setState(initial, true));
  return store;
}

export function clearPersonalStores(): void {
  for (const name of PERSONAL_STORE_NAMES) {
    const resetStore = resetsByName.get(name);
    const storageKey = getStorageKey(name);
    if (resetStore) {
      resetStore();
    } else if (savedFiles.getItem(storageKey) !== null) {
      // A store is created at its first use, so a file from an earlier run can exist without one.
      savedFiles.removeItem(storageKey);
    }
  }
}
