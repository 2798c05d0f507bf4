import type { notices as english } from '../en/notices';
import type { Translation } from '../translation';

export const notices: Translation<typeof english> = {};
