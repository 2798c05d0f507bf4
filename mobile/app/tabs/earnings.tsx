import type { EarningsSummary } from '@relevo/domain/api/payouts';
import { formatMoney } from '@relevo/domain/format';
import Info from 'lucide-react-native/icons/info';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Callout } from '@/components/Callout';
import { EarningsCard } from '@/components/earnings/EarningsCard';
import { PayoutRow } from '@/components/earnings/PayoutRow';
import { WeeklyChart } from '@/components/earnings/WeeklyChart';
import { BrowseShiftsButton } from '@/components/feed/BrowseShiftsButton';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { SectionTitle } from '@/components/SectionTitle';
import { EmptyState } from '@/components/states/EmptyState';
import { useEarnings } from '@/hooks/useEarnings';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

function EarningsHeader({
  summary,
  hasPayouts,
}: {
  summary: EarningsSummary;
  hasPayouts: boolean;
}): ReactNode {
  const { t, locale } = useText();
  return (
    <>
      <EarningsCard summary={summary} />
      {summary.approvedCents < 0 && (
        <Callout icon={Info}>
          {t('earnings.negativeBalance', { amount: formatMoney(-summary.approvedCents, locale) })}
        </Callout>
      )}
      <WeeklyChart weeks={summary.weeks} />
      {hasPayouts && <SectionTitle>{t('earnings.payouts')}</SectionTitle>}
    </>
  );
}

export function EarningsScreen(): ReactNode {
  const { t } = useText();
  const query = useEarnings();
  const summary = query.data?.pages[0]?.summary;
  const payouts = itemsOf(query.data);
  return (
    <Screen header={<TabHeader title={t('common.tabs.Earnings')} subtitle={t('common.beforeTaxes')} />}>
      <PagedList
        query={query}
        rows={payouts}
        renderRow={(payout) => <PayoutRow payout={payout} />}
        header={summary && <EarningsHeader summary={summary} hasPayouts={payouts.length > 0} />}
        empty={
          <EmptyState icon={Wallet} title={t('earnings.empty.title')} body={t('earnings.empty.body')}>
            <BrowseShiftsButton variant="tinted" />
          </EmptyState>
        }
      />
    </Screen>
  );
}
