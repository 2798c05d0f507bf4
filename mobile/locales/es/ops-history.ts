import type { opsHistory as english } from '../en/ops-history';
import type { Translation } from '../translation';

export const opsHistory: Translation<typeof english> = {};
