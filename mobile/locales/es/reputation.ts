import type { reputation as english } from '../en/reputation';
import type { Translation } from '../translation';

export const reputation: Translation<typeof english> = {};
