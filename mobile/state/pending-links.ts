import { personalStore } from './stores';

/** App paths to open, last on top, once the worker's screens are there. */
export const usePendingLinks = personalStore<{ paths: string[] }>('pending-links', { paths: [] });

/** Puts a screen beneath whatever link brought the person here. */
export function openAfterSetup(path: string): void {
  usePendingLinks.setState(({ paths }) => ({ paths: [path, ...paths.filter((other) => other !== path)] }));
}
