import { useQuery } from '@tanstack/react-query';
import { fetchMe } from '@/services/profile.service';

/** Reads the count from the cached GET /me response. `useAccountSync` does the fetching. */
export function useUnreadCount(): number {
  const { data: account } = useQuery({ queryKey: ['me'], queryFn: fetchMe, enabled: false });
  return account?.unreadNoticeCount ?? 0;
}
