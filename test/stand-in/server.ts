import { parseAcceptLanguage } from '@relevo/domain/accept-language';
import { assertAccess } from '@relevo/domain/access';
import { notFound, Refusal, signedOut } from '@relevo/domain/refusal';
import { preferredLocale, type Locale } from '@relevo/domain/wording';
import { TEST_START, TestClock } from '../support/clock';
import type { Route, RouteRequest } from './route';
import { ATTENDANCE_ROUTES } from './routes/attendance';
import { AUTH_ROUTES } from './routes/auth';
import { BOOKING_ROUTES } from './routes/bookings';
import { FEED_ROUTES } from './routes/feed';
import { OPERATIONS_ROUTES } from './routes/operations';
import { PAYOUT_ROUTES } from './routes/payouts';
import { PROFILE_ROUTES } from './routes/profile';
import { VERIFICATION_ROUTES } from './routes/verifications';
import { Store } from './store';

const ROUTES = [
  ...AUTH_ROUTES,
  ...PROFILE_ROUTES,
  ...VERIFICATION_ROUTES,
  ...FEED_ROUTES,
  ...BOOKING_ROUTES,
  ...ATTENDANCE_ROUTES,
  ...PAYOUT_ROUTES,
  ...OPERATIONS_ROUTES,
];

/** The first match wins, so a literal path is listed before an `:id` path of the same length. */
function matchRoute(requestLine: string): { route: Route; id: string } | undefined {
  for (const route of ROUTES) {
    const match = new RegExp(`^${route.pattern.replace(':id', '([^/]+)')}$`).exec(requestLine);
    if (match) return { route, id: match[1] };
  }
  return undefined;
}

async function readBody(request: Request): Promise<unknown> {
  if (request.headers.get('content-type')?.startsWith('multipart/')) return request.formData();
  return JSON.parse((await request.text()) || '{}');
}

/** An in-memory implementation of the API. Its rules come from `domain`; it has no socket and no timed work. */
export class StandInServer {
  readonly store = new Store();
  readonly clock = new TestClock();
  /** The method and path of each request that matched no route. */
  readonly unmatchedRequests: string[] = [];

  constructor() {
    this.clock.jumpTo(TEST_START);
  }

  async handleRequest(request: Request): Promise<Response> {
    const locale = preferredLocale(parseAcceptLanguage(request.headers.get('accept-language') ?? ''));
    const headers: Record<string, string> = { 'x-server-time': String(this.clock.now().getTime()) };
    const body = await readBody(request);
    try {
      return Response.json(this.runRoute(request, body, locale), { headers });
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.extras.retryAfterSeconds) headers['retry-after'] = String(error.extras.retryAfterSeconds);
      return Response.json(error.worded(locale), { status: error.status, headers });
    }
  }

  getSignInCode(contact: string): string {
    const sentCode = this.store.signInAttempts.get(contact)?.codes.at(-1);
    if (!sentCode) throw new Error(`No code was sent to ${contact}`);
    return sentCode.code;
  }

  private runRoute(request: Request, body: unknown, locale: Locale): object {
    const { pathname, searchParams } = new URL(request.url);
    const requestLine = `${request.method} ${pathname}`;
    const match = matchRoute(requestLine);
    if (!match) {
      this.unmatchedRequests.push(requestLine);
      throw notFound();
    }

    const { route, id } = match;
    const authorization = request.headers.get('authorization');
    const session = this.store.sessions.find(({ token }) => authorization === `Bearer ${token}`);
    if (route.access !== 'public') {
      if (!session) throw signedOut();
      assertAccess(route.access, session.user);
    }

    return route.handle({
      store: this.store,
      now: this.clock.now(),
      locale,
      session,
      user: session?.user,
      id,
      query: Object.fromEntries(searchParams),
      body,
    } as RouteRequest);
  }
}
