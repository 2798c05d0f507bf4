import type { PostcodeLocation, ProfileUpdate } from './api/profile';
import type { User } from './api/user';
import { UNKNOWN_POSTCODE_MESSAGE, validateBirthDate } from './fields/profile';
import { invalid } from './refusal';
import type { Instant } from './time';
import type { Wording } from './wording';

export function isProfileComplete(user: Pick<User, 'name' | 'dob' | 'postcode' | 'payoutEmail'>): boolean {
  return user.name !== null && user.dob !== null && user.postcode !== null && user.payoutEmail !== null;
}

/** Applies the rules that need the clock or the postcode table, and adds the postcode's town and coordinates. */
export function resolveProfileUpdate(
  update: ProfileUpdate,
  findPostcode: (postcode: string) => PostcodeLocation | undefined,
  now: Instant,
): ProfileUpdate & Partial<PostcodeLocation> {
  const fieldErrors: Record<string, Wording> = {};
  if (update.dob !== undefined) {
    const birthDate = validateBirthDate(update.dob, now);
    if (!birthDate.ok) fieldErrors.dob = birthDate.problem;
  }
  const location = update.postcode ? findPostcode(update.postcode) : undefined;
  if (update.postcode && !location) fieldErrors.postcode = UNKNOWN_POSTCODE_MESSAGE;

  if (Object.keys(fieldErrors).length > 0) throw invalid(fieldErrors);
  return { ...update, ...location };
}
