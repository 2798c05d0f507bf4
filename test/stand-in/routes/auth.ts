import { randomInt, randomUUID } from 'node:crypto';
import { needsProfileSetup } from '@relevo/domain/access';
import { codeEntry, codeRequest, type SignIn } from '@relevo/domain/api/auth';
import type { User } from '@relevo/domain/api/user';
import { STARTING_RELIABILITY } from '@relevo/domain/reputation';
import {
  assertCanResend,
  assertNotLocked,
  CODE_DIGITS,
  codeNotValid,
  getCodeExpiryCutoff,
  recordFailure,
} from '@relevo/domain/sign-in';
import { parseInput } from '@relevo/server/http/validation';
import type { Route, RouteRequest } from '../route';
import type { SignInAttempt } from '../store';

const DEFAULT_RADIUS_KM = 20;

function getUnlockedAttempt({ store, now }: RouteRequest, contact: string): SignInAttempt {
  const attempt = store.signInAttempts.get(contact) ?? {
    guard: { failures: 0, locks: 0, lockedUntil: null },
    codes: [],
  };
  store.signInAttempts.set(contact, attempt);
  assertNotLocked(attempt.guard, now);
  return attempt;
}

function createUser({ store, now, locale }: RouteRequest, authId: string): User {
  const user: User = {
    id: randomUUID(),
    authId,
    isOps: false,
    hasProfile: false,
    name: null,
    dob: null,
    postcode: null,
    town: null,
    lat: null,
    lng: null,
    radiusKm: DEFAULT_RADIUS_KM,
    payoutEmail: null,
    locale,
    weekMask: 0,
    shiftAlerts: false,
    roleIds: [],
    reliability: STARTING_RELIABILITY,
    tier: 'new',
    ratingAvg: 0,
    ratingCount: 0,
    completedCount: 0,
    deletionRequestedAt: null,
    createdAt: now.toISOString(),
  };
  store.users.push(user);
  return user;
}

function requestCode(request: RouteRequest) {
  const { contact } = parseInput(codeRequest, request.body);
  const { codes } = getUnlockedAttempt(request, contact);
  assertCanResend(codes.at(-1)?.sentAt, request.now);
  codes.push({ code: String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0'), sentAt: request.now });
  return {};
}

function verifyCode(request: RouteRequest): SignIn {
  const { store, now } = request;
  const { contact, code } = parseInput(codeEntry, request.body);
  const attempt = getUnlockedAttempt(request, contact);
  if (
    !attempt.codes.some((sentCode) => sentCode.code === code && sentCode.sentAt > getCodeExpiryCutoff(now))
  ) {
    const { guard, lockSeconds } = recordFailure(attempt.guard, now);
    attempt.guard = guard;
    throw codeNotValid(lockSeconds);
  }

  store.signInAttempts.delete(contact);
  const user = store.users.find(({ authId }) => authId === contact) ?? createUser(request, contact);
  const token = randomUUID();
  store.sessions.push({ token, user, signedInAt: now });
  return { token, isNew: needsProfileSetup(user), user };
}

function revokeSession({ store, session }: RouteRequest) {
  store.sessions = store.sessions.filter((candidate) => candidate !== session);
  return {};
}

export const AUTH_ROUTES: Route[] = [
  { pattern: 'GET /health', access: 'public', handle: () => ({ status: 'ok' }) },
  { pattern: 'GET /auth/options', access: 'public', handle: () => ({ phone: true }) },
  { pattern: 'POST /auth/otp/request', access: 'public', handle: requestCode },
  { pattern: 'POST /auth/otp/verify', access: 'public', handle: verifyCode },
  { pattern: 'POST /auth/sign-out', access: 'account', handle: revokeSession },
];
