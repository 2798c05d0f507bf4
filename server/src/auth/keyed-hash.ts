import { createHmac } from 'node:crypto';

/** Keyed, so that a copy of the database is not enough to try a million codes or a list of contacts. */
export const keyedHash = (appSecret: string, ...parts: string[]): Buffer =>
  createHmac('sha256', appSecret).update(parts.join('\n')).digest();

export const contactKeyOf = (appSecret: string, contact: string): Buffer =>
  keyedHash(appSecret, 'contact', contact);
