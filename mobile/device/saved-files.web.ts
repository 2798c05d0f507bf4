import type { StateStorage } from 'zustand/middleware';

export const savedFiles: StateStorage = localStorage;
