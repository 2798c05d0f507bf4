import type { opsShifts as english } from '../en/ops-shifts';
import type { Translation } from '../translation';

export const opsShifts: Translation<typeof english> = {};
