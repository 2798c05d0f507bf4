import type { opsWorkers as english } from '../en/ops-workers';
import type { Translation } from '../translation';

export const opsWorkers: Translation<typeof english> = {};
