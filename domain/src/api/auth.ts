import { z } from 'zod';
import { checkContact } from '../fields/contact';
import { checkCode } from '../sign-in';
import { ruled } from './common';
import { user } from './user';

export const signInOptions = z.object({ phone: z.boolean() });
export type SignInOptions = z.infer<typeof signInOptions>;

export const codeRequest = z.object({ contact: ruled(z.string(), checkContact) });

export const codeEntry = codeRequest.extend({ code: ruled(z.string(), checkCode) });

export const signIn = z.object({
  token: z.string(),
  /** True while the account still needs Profile setup. */
  isNew: z.boolean(),
  user,
});
export type SignIn = z.infer<typeof signIn>;
