import type { NewSite, OpsSite } from '@relevo/domain/api/ops-sites';
import {
  skipToken,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createSite, editSite, fetchSite, fetchSites } from '@/services/ops-sites.service';
import { queryClient, refreshTopics } from '@/state/query-client';
import { usePages, type Pages } from './usePages';

/** Lets `useSite` return `site` without waiting for a request. */
export function cacheSite(site: OpsSite): void {
  queryClient.setQueryData(['ops-sites', 'detail', site.id], site);
}

function handleSiteSaved(site: OpsSite): void {
  cacheSite(site);
  void refreshTopics('ops-sites', 'ops-shifts');
}

export function useSites(search: string, isArchived = false): Pages<OpsSite> {
  return usePages(['ops-sites', 'list', search, isArchived], (cursor) =>
    fetchSites(search, isArchived, cursor),
  );
}

export function useSite(siteId: string | null | undefined): UseQueryResult<OpsSite> {
  return useQuery({
    queryKey: ['ops-sites', 'detail', siteId],
    queryFn: siteId ? () => fetchSite(siteId) : skipToken,
  });
}

/** Creates a site, or edits `originalSite`. An edit sends only changed fields, to preserve a concurrent edit. */
export function useSaveSite(originalSite: OpsSite | undefined): UseMutationResult<OpsSite, Error, NewSite> {
  function saveSite(fields: NewSite): Promise<OpsSite> {
    if (!originalSite) return createSite(fields);
    const changedEntries = Object.entries(fields).filter(
      ([name, value]) => value !== originalSite[name as keyof NewSite],
    );
    return editSite(originalSite.id, Object.fromEntries(changedEntries));
  }
  return useMutation({ mutationFn: saveSite, onSuccess: handleSiteSaved });
}

export function useSetSiteArchived(siteId: string): UseMutationResult<OpsSite, Error, boolean> {
  return useMutation({
    mutationFn: (isArchived) => editSite(siteId, { isArchived }),
    onSuccess: handleSiteSaved,
  });
}
