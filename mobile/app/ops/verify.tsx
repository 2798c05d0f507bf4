import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import FileSearch from 'lucide-react-native/icons/file-search';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { PagedList } from '@/components/layout/PagedList';
import { Screen } from '@/components/layout/Screen';
import { SplitView } from '@/components/layout/SplitView';
import { TabHeader } from '@/components/layout/TabHeader';
import { QueueCard } from '@/components/ops-verify/QueueCard';
import { VerificationReview } from '@/components/ops-verify/VerificationReview';
import { EmptyState } from '@/components/states/EmptyState';
import { useListSelection } from '@/hooks/useListSelection';
import { useVerificationQueue } from '@/hooks/useOpsVerifications';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';

export function OpsVerifyScreen(): ReactNode {
  const { t } = useText();
  const navigation = useNavigation();
  const queue = useVerificationQueue();
  const { selectedId, openItem, clearSelection } = useListSelection('OpsVerification');
  const verifications = itemsOf(queue.data);
  const oldestId = verifications[0]?.id;

  function renderDetail(): ReactNode {
    if (selectedId) return <VerificationReview key={selectedId} id={selectedId} onDecided={clearSelection} />;
    if (!oldestId) return null;
    return (
      <EmptyState
        icon={FileSearch}
        title={t('opsVerify.noSelection.title')}
        body={t('opsVerify.noSelection.body')}
      >
        <Button label={t('opsVerify.noSelection.action')} onPress={() => openItem(oldestId)} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<TabHeader title={t('common.tabs.OpsVerify')} subtitle={t('opsVerify.subtitle')} />}>
      <SplitView selectedId={selectedId} detail={renderDetail()}>
        <PagedList
          query={queue}
          rows={verifications}
          renderRow={(verification) => (
            <QueueCard
              verification={verification}
              selected={verification.id === selectedId}
              onPress={() => openItem(verification.id)}
            />
          )}
          empty={
            <EmptyState
              icon={BadgeCheck}
              tone="good"
              title={t('opsVerify.empty.title')}
              body={t('opsVerify.empty.body')}
            >
              <Button
                variant="tinted"
                label={t('opsVerify.empty.action')}
                onPress={() => navigation.navigate('Desk', { screen: 'OpsWorkers' })}
              />
            </EmptyState>
          }
        />
      </SplitView>
    </Screen>
  );
}
