import type { NoticeFilter } from '@relevo/domain/api/notices';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { BrowseShiftsButton } from '@/components/feed/BrowseShiftsButton';
import { PagedList } from '@/components/layout/PagedList';
import { Row } from '@/components/layout/Row';
import { Screen } from '@/components/layout/Screen';
import { StackHeader } from '@/components/layout/StackHeader';
import { NoticeCard } from '@/components/notices/NoticeCard';
import { EmptyState } from '@/components/states/EmptyState';
import { TextButton } from '@/components/TextButton';
import { useNoticeActions, useNotices } from '@/hooks/useNotices';
import { itemsOf } from '@/hooks/usePages';
import { useText } from '@/hooks/useText';
import { useUnreadCount } from '@/hooks/useUnreadCount';

export function NoticesScreen(): ReactNode {
  const { t } = useText();
  const [filter, setFilter] = useState<NoticeFilter>('all');
  const noticesQuery = useNotices(filter);
  const unreadCount = useUnreadCount();
  const { openNotice, markAllRead } = useNoticeActions();

  const toolbar = (
    <Row spread wrap>
      <Row wrap>
        <Chip label={t('notices.all')} selected={filter === 'all'} onPress={() => setFilter('all')} />
        <Chip
          label={unreadCount > 0 ? `${t('notices.unread')} (${unreadCount})` : t('notices.unread')}
          selected={filter === 'unread'}
          onPress={() => setFilter('unread')}
        />
      </Row>
      {unreadCount > 0 && <TextButton label={t('notices.markAllRead')} onPress={markAllRead} />}
    </Row>
  );

  const emptyState =
    filter === 'unread' ? (
      <EmptyState
        icon={CheckCheck}
        tone="good"
        title={t('notices.noUnread.title')}
        body={t('notices.noUnread.body')}
      >
        <Button variant="tinted" label={t('notices.noUnread.action')} onPress={() => setFilter('all')} />
      </EmptyState>
    ) : (
      <EmptyState icon={Bell} title={t('notices.empty.title')} body={t('notices.empty.body')}>
        <BrowseShiftsButton variant="tinted" />
      </EmptyState>
    );

  return (
    <Screen header={<StackHeader title={t('common.notices')} />}>
      <PagedList
        query={noticesQuery}
        rows={itemsOf(noticesQuery.data)}
        renderRow={(notice) => <NoticeCard notice={notice} onPress={() => openNotice(notice)} />}
        header={toolbar}
        empty={emptyState}
      />
    </Screen>
  );
}
