import type { ProfileUpdate } from '@relevo/domain/api/profile';
import { useState } from 'react';
import { hasCode } from '@/services/api-error';
import type { ProfileFormValues } from '@/state/profile-draft';
import { useCodeRequest } from './useCodeRequest';
import { useMe } from './useMe';
import { toProfileFormValues, useProfileForm } from './useProfileForm';
import type { RuledForm } from './useRuledForm';
import { useUpdateProfile } from './useUpdateProfile';

interface SettingsFormOptions {
  /** Sends the payout e-mail even when it is unchanged, which makes the server retry failed payouts. */
  retriesPayouts: boolean;
  onSaved: () => void;
}

interface SettingsForm {
  form: RuledForm<ProfileFormValues>;
  /** The server requires a new sign-in code for this change, and one has been sent. */
  isCodePromptOpen: boolean;
  closeCodePrompt: () => void;
}

/** Omits unchanged fields, so that a save does not revert an edit made on another device. */
function pickChangedFields(values: ProfileFormValues, initialValues: ProfileFormValues): ProfileUpdate {
  const fieldNames = Object.keys(values) as (keyof ProfileFormValues)[];
  const changedNames = fieldNames.filter((name) => values[name] !== initialValues[name]);
  return Object.fromEntries(changedNames.map((name) => [name, values[name]]));
}

export function useSettingsForm({ retriesPayouts, onSaved }: SettingsFormOptions): SettingsForm {
  const user = useMe();
  const updateProfile = useUpdateProfile();
  const codeRequest = useCodeRequest();
  const [initialValues] = useState(() => toProfileFormValues(user));
  const [isCodePromptOpen, setIsCodePromptOpen] = useState(false);

  async function saveSettings(values: ProfileFormValues): Promise<void> {
    const update = pickChangedFields(values, initialValues);
    if (retriesPayouts) update.payoutEmail = values.payoutEmail;
    try {
      await updateProfile.mutateAsync(update);
      onSaved();
    } catch (error) {
      if (!hasCode(error, 'code_required')) throw error;
      await codeRequest.mutateAsync(user.authId);
      setIsCodePromptOpen(true);
    }
  }

  const form = useProfileForm(initialValues, saveSettings);
  return { form, isCodePromptOpen, closeCodePrompt: () => setIsCodePromptOpen(false) };
}
