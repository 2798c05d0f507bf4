import { z } from 'zod';
import type { Routes } from './routes';

export const healthRoutes: Routes = (api, ctx) => {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Answers 200 while the database does',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await ctx.pool.query('select 1');
      return { status: 'ok' as const };
    },
  );
};
