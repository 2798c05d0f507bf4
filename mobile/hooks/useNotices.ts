import type { Notice, NoticeFilter } from '@relevo/domain/api/notices';
import { useMutation } from '@tanstack/react-query';
import { openLink } from '@/navigation/links';
import { fetchNotices, markAllNoticesRead, markNoticeRead } from '@/services/notices.service';
import { useOffline } from '@/state/connection';
import { refreshTopics } from '@/state/query-client';
import { showToast } from '@/state/toast';
import { usePages, type Pages } from './usePages';
import { useText } from './useText';

export function useNotices(filter: NoticeFilter): Pages<Notice> {
  // The server translates notices, so the locale is part of the query key.
  const { locale } = useText();
  return usePages(['notices', filter, locale], (cursor) => fetchNotices(filter, cursor), {
    saved: filter === 'all',
  });
}

interface NoticeActions {
  openNotice: (notice: Notice) => void;
  markAllRead: () => void;
}

export function useNoticeActions(): NoticeActions {
  const { explain } = useText();
  const isOffline = useOffline();
  const callbacks = {
    onSuccess: () => refreshTopics('notices', 'me'),
    onError: (error: Error) => showToast(explain(error), 'bad'),
  };
  const markOneMutation = useMutation({ mutationFn: markNoticeRead, ...callbacks });
  const markAllMutation = useMutation({ mutationFn: markAllNoticesRead, ...callbacks });

  function openNotice(notice: Notice): void {
    if (notice.readAt === null && !isOffline) markOneMutation.mutate(notice.id);
    openLink(notice.link);
  }

  return { openNotice, markAllRead: markAllMutation.mutate };
}
