import type { Page } from '@relevo/domain/api/common';
import type { NewSite, OpsSite, SitePatch } from '@relevo/domain/api/ops-sites';
import { call } from './client';

export const fetchSites = (
  search: string,
  isArchived: boolean,
  cursor: string | null,
): Promise<Page<OpsSite>> => call('GET', '/ops/sites', { query: { search, isArchived, cursor } });

export const fetchSite = (siteId: string): Promise<OpsSite> => call('GET', `/ops/sites/${siteId}`);

export const createSite = (site: NewSite): Promise<OpsSite> => call('POST', '/ops/sites', { body: site });

export const editSite = (siteId: string, patch: SitePatch): Promise<OpsSite> =>
  call('PATCH', `/ops/sites/${siteId}`, { body: patch });
