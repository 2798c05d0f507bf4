import type { attendance as english } from '../en/attendance';
import type { Translation } from '../translation';

export const attendance: Translation<typeof english> = {};
