import type { opsMore as english } from '../en/ops-more';
import type { Translation } from '../translation';

export const opsMore: Translation<typeof english> = {};
