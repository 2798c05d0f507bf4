import { useNavigation } from '@react-navigation/native';
import { STARTING_RELIABILITY } from '@relevo/domain/reputation';
import { REVIEW_WINDOW_DAYS } from '@relevo/domain/reviews/types';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Callout } from '@/components/Callout';
import { BrowseShiftsButton } from '@/components/feed/BrowseShiftsButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { LedgerRow } from '@/components/reputation/LedgerRow';
import { ReliabilityCard } from '@/components/reputation/ReliabilityCard';
import { EmptyState } from '@/components/states/EmptyState';
import { useLedger } from '@/hooks/useLedger';
import { useMe } from '@/hooks/useMe';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

export function LedgerScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const { reliability } = useMe();
  const ledgerQuery = useLedger();
  return (
    <Screen header={<StackHeader title={t('reputation.ledger.title')} />}>
      <PagedList
        query={ledgerQuery}
        rows={itemsOf(ledgerQuery.data)}
        renderRow={(entry) => (
          <LedgerRow entry={entry} onPress={() => navigation.navigate('Booking', { id: entry.bookingId })} />
        )}
        header={
          <>
            <ReliabilityCard reliability={reliability} />
            <Callout icon={Info}>{t('reputation.ledger.hint', { days: REVIEW_WINDOW_DAYS })}</Callout>
          </>
        }
        empty={
          <EmptyState
            icon={History}
            title={t('reputation.ledger.emptyTitle')}
            body={t('reputation.ledger.emptyBody', { reliability: STARTING_RELIABILITY })}
          >
            <BrowseShiftsButton variant="tinted" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
