import type { opsTimesheets as english } from '../en/ops-timesheets';
import type { Translation } from '../translation';

export const opsTimesheets: Translation<typeof english> = {};
