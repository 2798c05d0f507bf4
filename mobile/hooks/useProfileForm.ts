import type { User } from '@relevo/domain/api/user';
import { isPhone } from '@relevo/domain/contact';
import { validatePayoutEmail } from '@relevo/domain/fields/email';
import { validateBirthDate, validateName, validatePostcode } from '@relevo/domain/fields/profile';
import type { ProfileFormValues } from '@/state/profile-draft';
import { serverNow } from '@/state/server-clock';
import { useRuledForm, type RuledForm } from './useRuledForm';

const PROFILE_RULES = {
  name: validateName,
  dob: (input: string) => validateBirthDate(input, serverNow()),
  postcode: validatePostcode,
  payoutEmail: validatePayoutEmail,
};

/** The payout e-mail defaults to the sign-in address when `user` has none yet. */
export function toProfileFormValues(user: User): ProfileFormValues {
  const signInEmail = isPhone(user.authId) ? '' : user.authId;
  return {
    name: user.name ?? '',
    dob: user.dob ?? '',
    postcode: user.postcode ?? '',
    radiusKm: user.radiusKm,
    payoutEmail: user.payoutEmail ?? signInEmail,
    shiftAlerts: user.shiftAlerts,
  };
}

export function useProfileForm(
  initialValues: ProfileFormValues,
  onSubmit: (values: ProfileFormValues) => Promise<void>,
): RuledForm<ProfileFormValues> {
  return useRuledForm({ defaults: initialValues, rules: PROFILE_RULES, onSubmit });
}
