import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { PayoutDetail } from '@relevo/domain/api/payouts';
import { formatInstant } from '@relevo/domain/format';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { PayLineList } from '@/components/earnings/PayLineList';
import { PayoutAmountCard } from '@/components/earnings/PayoutAmountCard';
import { PayoutFacts } from '@/components/earnings/PayoutFacts';
import { PAYOUT_STATUS_TONES } from '@/components/earnings/PayoutStatusPill';
import { Body } from '@/components/layout/Body';
import { Footer } from '@/components/layout/Footer';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { Loaded } from '@/components/states/Loaded';
import { usePayout } from '@/hooks/useEarnings';
import { useText } from '@/hooks/useText';

const STATUS_ICONS = { queued: Clock, sent: Send, paid: CircleCheck, failed: CircleAlert };

function StatusCallout({ payout }: { payout: PayoutDetail }): ReactNode {
  const { t } = useText();
  const { status, failureReason } = payout;
  return (
    <Callout
      tone={PAYOUT_STATUS_TONES[status]}
      icon={STATUS_ICONS[status]}
      title={failureReason ?? undefined}
    >
      {t(`earnings.payout.statusHint.${status}`)}
    </Callout>
  );
}

export function PayoutScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t, locale } = useText();
  const navigation = useNavigation();
  const query = usePayout(route.params.id);
  const date = query.data && formatInstant(query.data.createdAt, query.data.timeZone, 'full', locale);
  return (
    <Screen header={<StackHeader title={t('earnings.payout.title')} subtitle={date} />}>
      <Loaded query={query}>
        {(payout) => (
          <>
            <Body onRefresh={query.refetch}>
              <PayoutAmountCard payout={payout} />
              <StatusCallout payout={payout} />
              <PayoutFacts payout={payout} />
              <PayLineList
                lines={payout.lines}
                onOpenBooking={(id) => navigation.navigate('Booking', { id })}
              />
            </Body>
            {payout.status === 'failed' && (
              <Footer>
                <Button
                  icon={Mail}
                  label={t('earnings.fixEmail')}
                  onPress={() => navigation.navigate('Settings', { focus: 'payoutEmail' })}
                />
              </Footer>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
