import { MIN_BIRTH_DATE } from '@relevo/domain/fields/profile';
import Cake from 'lucide-react-native/icons/cake';
import Mail from 'lucide-react-native/icons/mail';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import type { RuledForm } from '@/hooks/useRuledForm';
import { useText } from '@/hooks/useText';
import type { ProfileFormValues } from '@/state/profile-draft';
import { serverNow } from '@/state/server-clock';
import { PickerField } from '../form/PickerField';
import { TextField } from '../form/TextField';
import { HomeAreaFields } from './HomeAreaFields';

const INITIAL_PICKER_DATE = '1995-01-01';

interface Props {
  form: RuledForm<ProfileFormValues>;
  autoFocusPayoutEmail?: boolean;
}

/** The fields shared by Profile setup and Settings. */
export function ProfileFields({ form, autoFocusPayoutEmail }: Props): ReactNode {
  const { t } = useText();
  const today = new Date(serverNow()).toISOString().slice(0, 10);
  return (
    <>
      <TextField
        {...form.field('name')}
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        icon={User}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <PickerField
        {...form.field('dob')}
        mode="date"
        label={t('profile.dob')}
        placeholder={t('profile.dobPlaceholder')}
        icon={Cake}
        min={MIN_BIRTH_DATE}
        max={today}
        openAt={INITIAL_PICKER_DATE}
      />
      <HomeAreaFields postcode={form.field('postcode')} radius={form.field('radiusKm')} />
      <TextField
        {...form.field('payoutEmail')}
        label={t('profile.payoutEmail')}
        placeholder={t('signIn.emailExample')}
        hint={t('profile.payoutEmailHint')}
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocusPayoutEmail}
        enterKeyHint="done"
      />
    </>
  );
}
