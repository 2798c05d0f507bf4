import { useNavigation } from '@react-navigation/native';
import { appLink } from '@relevo/domain/links';
import { useEffect, useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { DeletionPendingBanner } from '@/components/deletion/DeletionPendingBanner';
import { FormError } from '@/components/form/FormError';
import { Body } from '@/components/layout/Body';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { LanguageSwitch } from '@/components/profile/LanguageSwitch';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { SetupHeader } from '@/components/profile/SetupHeader';
import { SignOutDialog } from '@/components/profile/SignOutDialog';
import { TextButton } from '@/components/TextButton';
import { useMe } from '@/hooks/useMe';
import { toProfileFormValues, useProfileForm } from '@/hooks/useProfileForm';
import { useText } from '@/hooks/useText';
import { useUpdateProfile } from '@/hooks/useUpdateProfile';
import { openAfterSetup } from '@/state/pending-links';
import { useProfileDraft, type ProfileFormValues } from '@/state/profile-draft';

export function ProfileSetupScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const user = useMe();
  const updateProfile = useUpdateProfile();
  const [isSignOutDialogOpen, setIsSignOutDialogOpen] = useState(false);
  const [initialValues] = useState(() => useProfileDraft.getState().values ?? toProfileFormValues(user));

  async function saveProfile(values: ProfileFormValues): Promise<void> {
    // Queued first, because a saved profile replaces this navigator with the worker's.
    openAfterSetup(`${appLink('roles')}?setup=yes`);
    await updateProfile.mutateAsync(values);
    useProfileDraft.setState({ values: null });
  }

  const form = useProfileForm(initialValues, saveProfile);
  useEffect(() => {
    useProfileDraft.setState({ values: form.values });
  }, [form.values]);

  return (
    <Screen
      white
      header={
        <SetupHeader step={1} title={t('profile.setupTitle')} onBack={() => setIsSignOutDialogOpen(true)} />
      }
    >
      <Body>
        <DeletionPendingBanner />
        <ProfileFields form={form} />
        <LanguageSwitch />
        <TextButton label={t('signIn.dataUse')} onPress={() => navigation.navigate('DataUse')} />
      </Body>
      <Footer>
        <FormError error={form.error} />
        <Button label={t('common.continue')} loading={form.submitting} onPress={form.submit} />
      </Footer>
      {isSignOutDialogOpen && <SignOutDialog onClose={() => setIsSignOutDialogOpen(false)} />}
    </Screen>
  );
}
