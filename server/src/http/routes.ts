import type { Locale } from '@relevo/domain/wording';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Viewer } from '../auth/sessions';
import type { Context } from '../context';

/** Who may call a route: anyone, anyone signed in, someone with a finished profile, or operations. */
export type Access = 'public' | 'account' | 'worker' | 'ops';

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not public. */
    viewer: Viewer;
    readonly locale: Locale;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

export type Routes = (api: Api, ctx: Context) => void;
