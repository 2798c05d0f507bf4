import type { opsToday as english } from '../en/ops-today';
import type { Translation } from '../translation';

export const opsToday: Translation<typeof english> = {};
