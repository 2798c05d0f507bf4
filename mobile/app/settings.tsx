import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { formatContact } from '@relevo/domain/contact';
import BellRing from 'lucide-react-native/icons/bell-ring';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormError } from '@/components/form/FormError';
import { SwitchRow } from '@/components/form/SwitchRow';
import { IconTile } from '@/components/IconTile';
import { Body } from '@/components/layout/Body';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { DiscardGuard } from '@/components/overlay/DiscardGuard';
import { LanguageSwitch } from '@/components/profile/LanguageSwitch';
import { PayoutEmailCodeSheet } from '@/components/profile/PayoutEmailCodeSheet';
import { ProfileFields } from '@/components/profile/ProfileFields';
import { useLayout } from '@/hooks/useLayout';
import { useMe } from '@/hooks/useMe';
import { useSettingsForm } from '@/hooks/useSettingsForm';
import { useText } from '@/hooks/useText';
import { showToast } from '@/state/toast';

export function SettingsScreen({
  route,
}: StaticScreenProps<{ focus?: 'payoutEmail' } | undefined>): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { authId } = useMe();
  const { narrow } = useLayout();
  const isPayoutEmailFocused = route.params?.focus === 'payoutEmail';
  const { form, isCodePromptOpen, closeCodePrompt } = useSettingsForm({
    retriesPayouts: isPayoutEmailFocused,
    onSaved() {
      showToast(t(isPayoutEmailFocused ? 'profile.payoutRetried' : 'profile.saved'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  function handleCodeVerified(): void {
    closeCodePrompt();
    form.submit();
  }

  return (
    <Screen
      white
      header={<StackHeader title={t('profile.settingsTitle')} subtitle={formatContact(authId)} />}
    >
      <Body>
        <ProfileFields form={form} autoFocusPayoutEmail={isPayoutEmailFocused} />
        <LanguageSwitch />
        <Card>
          <SwitchRow
            {...form.field('shiftAlerts')}
            lead={!narrow && <IconTile icon={BellRing} tone="info" />}
            title={t('profile.shiftAlerts')}
            subtitle={t('profile.shiftAlertsHint')}
          />
        </Card>
      </Body>
      <Footer>
        <FormError error={form.error} />
        <Button label={t('common.save')} loading={form.submitting} onPress={form.submit} />
      </Footer>
      <DiscardGuard unsaved={form.changed && !form.submitting} />
      {isCodePromptOpen && <PayoutEmailCodeSheet onVerified={handleCodeVerified} onClose={closeCodePrompt} />}
    </Screen>
  );
}
