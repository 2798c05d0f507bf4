import { idParams } from '@relevo/domain/api/common';
import {
  dayCountsSchema,
  feedFiltersQuerySchema,
  feedPageQuerySchema,
  feedPageSchema,
  nearbySummarySchema,
  searchAreaQuerySchema,
  shiftDetailSchema,
  type FeedPageQuery,
} from '@relevo/domain/api/feed';
import { createFeedCriteria, resolveSearchArea } from '@relevo/domain/visibility';
import type { Routes } from '../http/routes';
import { readDayCounts, readNearbySummary } from './feed-counts';
import { readFeedPageJson } from './feed-page';
import { findOtherDayShifts, findSimilarShifts } from './related-shifts';
import { readShiftDetail } from './shift-detail';

export const registerFeedRoutes: Routes = (api, ctx) => {
  api.get<{ Querystring: FeedPageQuery; Reply: string }>(
    '/shifts',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'List the open shifts visible to the worker, by start time',
        querystring: feedPageQuerySchema,
        response: { 200: feedPageSchema },
      },
    },
    ({ viewer, query }, reply) => {
      reply.type('application/json; charset=utf-8');
      return readFeedPageJson(ctx, createFeedCriteria(viewer.user, query), query);
    },
  );

  api.get(
    '/shifts/day-counts',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'Count the shifts of GET /shifts by date at the site',
        querystring: feedFiltersQuerySchema,
        response: { 200: dayCountsSchema },
      },
    },
    ({ viewer, query }) => readDayCounts(ctx, createFeedCriteria(viewer.user, query)),
  );

  api.get(
    '/shifts/summary',
    {
      config: { access: 'account' },
      schema: {
        summary: 'Count all open shifts in an area by role and minimum tier, with their rate range',
        querystring: searchAreaQuerySchema,
        response: { 200: nearbySummarySchema },
      },
    },
    async ({ viewer, query }) => {
      const area = resolveSearchArea(viewer.user, query);
      return { items: await readNearbySummary(ctx, area), nextCursor: null };
    },
  );

  api.get(
    '/shifts/:id',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'Get a shift, and the reason if the worker cannot book it',
        params: idParams,
        response: { 200: shiftDetailSchema },
      },
    },
    ({ viewer, params, locale }) => readShiftDetail(ctx, viewer.user, params.id, locale),
  );

  api.get(
    '/shifts/:id/similar',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'List up to three shifts that the worker can book instead of this one',
        params: idParams,
        response: { 200: feedPageSchema },
      },
    },
    async ({ viewer, params }) => ({
      items: await findSimilarShifts(ctx, viewer.user, params.id),
      nextCursor: null,
    }),
  );

  api.get(
    '/shifts/:id/other-days',
    {
      config: { access: 'worker' },
      schema: {
        summary: 'List one open shift for each other day at the same site',
        params: idParams,
        response: { 200: feedPageSchema },
      },
    },
    async ({ viewer, params }) => ({
      items: await findOtherDayShifts(ctx, viewer.user, params.id),
      nextCursor: null,
    }),
  );
};
