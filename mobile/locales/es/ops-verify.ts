import type { opsVerify as english } from '../en/ops-verify';
import type { Translation } from '../translation';

export const opsVerify: Translation<typeof english> = {};
