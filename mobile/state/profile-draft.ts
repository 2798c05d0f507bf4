import { personalStore } from './stores';

export interface ProfileFormValues {
  name: string;
  dob: string;
  postcode: string;
  radiusKm: number;
  payoutEmail: string;
  shiftAlerts: boolean;
}

/** Unsubmitted Profile setup input. It persists across restarts and is cleared at sign-out. */
export const useProfileDraft = personalStore<{ values: ProfileFormValues | null }>('profile-draft', {
  values: null,
});
