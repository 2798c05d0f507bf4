import { create } from 'zustand';

interface Connection {
  hasNetwork: boolean;
  apiAnswers: boolean;
}

export const useConnection = create<Connection>(() => ({ hasNetwork: true, apiAnswers: true }));

/** Offline means that the device says so, or that the API can't be reached. */
export const useOffline = (): boolean =>
  useConnection(({ hasNetwork, apiAnswers }) => !hasNetwork || !apiAnswers);
