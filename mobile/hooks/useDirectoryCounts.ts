import { useIsFocused } from '@react-navigation/native';
import type { DirectoryCounts } from '@relevo/domain/api/ops-today';
import { useQuery } from '@tanstack/react-query';
import { fetchDirectoryCounts } from '@/services/ops-today.service';

export function useDirectoryCounts(): DirectoryCounts | undefined {
  // A sign-up does not signal `ops-sites`, so stale counts are also refetched when the screen regains focus.
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['ops-sites', 'directory-counts'],
    queryFn: fetchDirectoryCounts,
    enabled: isFocused,
  }).data;
}
