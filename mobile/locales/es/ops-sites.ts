import type { opsSites as english } from '../en/ops-sites';
import type { Translation } from '../translation';

export const opsSites: Translation<typeof english> = {};
