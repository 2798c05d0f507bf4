import type { opsPayouts as english } from '../en/ops-payouts';
import type { Translation } from '../translation';

export const opsPayouts: Translation<typeof english> = {};
