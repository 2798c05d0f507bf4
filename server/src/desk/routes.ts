import { pageOf } from '@relevo/domain/api/common';
import { rosterEntrySchema } from '@relevo/domain/api/ops-shifts';
import {
  attendanceQuerySchema,
  directoryCountsSchema,
  todaySummarySchema,
  waitingCountQuerySchema,
  waitingCountSchema,
} from '@relevo/domain/api/ops-today';
import type { Routes } from '../http/routes';
import { listAttendance } from './attendance';
import { readDirectoryCounts } from './directory-counts';
import { readTodaySummary } from './today-summary';
import { countWaitingItems } from './waiting-count';

export const registerDeskRoutes: Routes = (api, ctx) => {
  api.get(
    '/ops/today',
    {
      config: { access: 'ops' },
      schema: { summary: 'Current attendance and staffing counts', response: { 200: todaySummarySchema } },
    },
    () => readTodaySummary(ctx.db, ctx.clock.now()),
  );

  api.get(
    '/ops/attendance',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'List the workers who are checked in, late or missing',
        querystring: attendanceQuerySchema,
        response: { 200: pageOf(rosterEntrySchema) },
      },
    },
    ({ query }) => listAttendance(ctx.db, query, ctx.clock.now()),
  );

  api.get(
    '/ops/waiting-count',
    {
      config: { access: 'ops' },
      schema: {
        summary: 'Count the items that wait for operations in one queue',
        querystring: waitingCountQuerySchema,
        response: { 200: waitingCountSchema },
      },
    },
    async ({ query }) => ({ waitingCount: await countWaitingItems(ctx.db, query.queue, ctx.clock.now()) }),
  );

  api.get(
    '/ops/directory-counts',
    {
      config: { access: 'ops' },
      schema: { summary: 'Count workers and active sites', response: { 200: directoryCountsSchema } },
    },
    () => readDirectoryCounts(ctx.db),
  );
};
