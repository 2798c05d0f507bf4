import { createContext } from 'react';

/** True for a screen shown beside its list, which then needs no back button or banner of its own. */
export const InDetailPane = createContext(false);
