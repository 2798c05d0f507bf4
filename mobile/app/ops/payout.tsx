import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { PayLineList } from '@/components/earnings/PayLineList';
import { PayoutAmountCard } from '@/components/earnings/PayoutAmountCard';
import { PayoutFacts } from '@/components/earnings/PayoutFacts';
import { Body } from '@/components/layout/Body';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { AttemptList } from '@/components/payouts/AttemptList';
import { PayoutActions } from '@/components/payouts/PayoutActions';
import { PayoutWarning } from '@/components/payouts/PayoutWarning';
import { Loaded } from '@/components/states/Loaded';
import { WorkerTitleRow } from '@/components/workers/WorkerTitleRow';
import { colors } from '@/constants/theme';
import { useOpsPayout } from '@/hooks/useOpsPayouts';
import { useText } from '@/hooks/useText';

export function OpsPayoutScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const query = useOpsPayout(route.params.id);
  return (
    <Screen header={<StackHeader title={t('earnings.payout.title')} />}>
      <Loaded query={query}>
        {(payout) => (
          <>
            <Body onRefresh={query.refetch}>
              <PayoutAmountCard payout={payout} />
              <PayoutWarning payout={payout} />
              <Card onPress={() => navigation.navigate('OpsWorker', { id: payout.userId })}>
                <WorkerTitleRow
                  subtitleLineCount={1}
                  worker={payout.worker}
                  subtitle={payout.worker.name === null ? undefined : payout.worker.authId}
                  trailing={<ChevronRight size={22} color={colors.textSecondary} />}
                />
              </Card>
              <PayoutFacts payout={payout} />
              <PayLineList
                lines={payout.lines}
                onOpenBooking={(id) => navigation.navigate('OpsTimesheet', { id })}
              />
              <AttemptList payout={payout} />
            </Body>
            <PayoutActions payout={payout} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
