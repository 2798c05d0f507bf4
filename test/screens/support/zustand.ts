import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const reinitializers: (() => void)[] = [];

function createTrackedStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  reinitializers.push(() => store.setState(zustand.createStore(initializer).getState(), true));
  return store;
}

/** Zustand's `create`, in its direct and curried forms, with each store registered for `reinitializeStores`. */
export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createTrackedStore(initializer) : createTrackedStore;
}

/** Runs every store's initializer again, in load order, as a new process does. Persisted stores read their files. */
export function reinitializeStores(): void {
  for (const reinitialize of reinitializers) reinitialize();
}
