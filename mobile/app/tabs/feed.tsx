import type { ReactNode } from 'react';
import { FeedList } from '@/components/feed/FeedList';
import { VerificationPrompt } from '@/components/feed/VerificationPrompt';
import { Screen } from '@/components/layout/Screen';
import { TabHeader } from '@/components/layout/TabHeader';
import { useMe } from '@/hooks/useMe';
import { useText } from '@/hooks/useText';

export function FeedScreen(): ReactNode {
  const { t } = useText();
  const { name, town, radiusKm, roleIds } = useMe();
  const isVerified = roleIds.length > 0;
  const header = (
    <TabHeader
      title={name ?? t('common.tabs.Feed')}
      subtitle={t('feed.area', { town: town ?? '', radiusKm })}
    />
  );
  return (
    <Screen header={header} showsSaved={isVerified}>
      {isVerified ? <FeedList /> : <VerificationPrompt />}
    </Screen>
  );
}
