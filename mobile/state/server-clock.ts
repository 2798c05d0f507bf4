import { savedStore } from './stores';

/** Smaller differences are the network's delay, not the clock's. */
const NOISE_MS = 1500;

export const useServerClock = savedStore('clock', { aheadMs: 0 });

export function noteServerTime(serverMs: number): void {
  const aheadMs = serverMs - Date.now();
  if (Math.abs(aheadMs - useServerClock.getState().aheadMs) > NOISE_MS) useServerClock.setState({ aheadMs });
}

/** Deadlines go by the server's clock, so a phone set to the wrong time still shows the right ones. */
export const serverNow = (): number => Date.now() + useServerClock.getState().aheadMs;
