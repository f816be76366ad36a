import { type Request, Router } from 'express';
import { randomUUID } from 'node:crypto';
import { Secret, TOTP } from 'otpauth';

import { sendError } from '../errors';
import { buildMember } from '../fixtures';
import type { FakeState, FakeUser } from '../state';

const MAX_FAILED_ATTEMPT_COUNT = 5;
const LOCK_DURATION_MS = 900_000;

export function createSession(
  state: FakeState,
  user: FakeUser,
  isFull: boolean,
): string {
  const accessToken = randomUUID();
  state.sessions.set(accessToken, { user, isFull });
  return accessToken;
}

function readAccessToken(request: Request): string {
  return request.headers.authorization?.replace('Bearer ', '') ?? '';
}

/** Routes that are mounted after this router need a full session. */
export function createAuthRouter(state: FakeState): Router {
  const router = Router();

  router.post('/auth/signup', ({ body }, response) => {
    if (state.users.some(user => user.member.email === body.email)) {
      return sendError(response, 409, { code: 'email_taken' });
    }
    const user: FakeUser = {
      member: buildMember('admin', { email: body.email }),
      password: body.password,
      totpSecret: new Secret().base32,
      isEnrolled: false,
      failedAttemptCount: 0,
      lockedUntilMs: 0,
    };
    state.users.push(user);
    const accessToken = createSession(state, user, false);
    response.status(201).json({ accessToken, isEnrolled: false });
  });

  router.post('/auth/signin', ({ body }, response) => {
    const user = state.users.find(({ member }) => member.email === body.email);
    if (user === undefined || user.password !== body.password) {
      return sendError(response, 401, { code: 'invalid_credentials' });
    }
    const accessToken = createSession(state, user, false);
    response.json({ accessToken, isEnrolled: user.isEnrolled });
  });

  router.use((request, response, next) => {
    const session = state.sessions.get(readAccessToken(request));
    if (session === undefined) {
      return sendError(response, 401, { code: 'unauthenticated' });
    }
    if (!session.isFull && !request.path.startsWith('/auth/')) {
      return sendError(response, 403, { code: 'forbidden' });
    }
    response.locals.user = session.user;
    next();
  });

  router.post('/auth/totp/enrol', (_request, response) => {
    const { totpSecret: secret, member }: FakeUser = response.locals.user;
    const totp = new TOTP({ secret, issuer: 'Baari', label: member.email });
    response.json({ secret, otpauthUrl: totp.toString() });
  });

  router.post('/auth/totp/verify', ({ body }, response) => {
    const user: FakeUser = response.locals.user;
    const totp = new TOTP({ secret: user.totpSecret });
    const isValid = totp.validate({ token: body.code }) !== null;
    if (!isValid && ++user.failedAttemptCount === MAX_FAILED_ATTEMPT_COUNT) {
      user.failedAttemptCount = 0;
      user.lockedUntilMs = Date.now() + LOCK_DURATION_MS;
    }
    if (user.lockedUntilMs > Date.now()) {
      return sendError(response, 423, {
        code: 'account_locked',
        retryAfterSeconds: Math.ceil((user.lockedUntilMs - Date.now()) / 1000),
      });
    }
    if (!isValid) {
      return sendError(response, 422, {
        code: 'invalid_code',
        remainingAttemptCount:
          MAX_FAILED_ATTEMPT_COUNT - user.failedAttemptCount,
      });
    }
    Object.assign(user, { isEnrolled: true, failedAttemptCount: 0 });
    response.json({ accessToken: createSession(state, user, true) });
  });

  router.post('/auth/signout', (request, response) => {
    state.sessions.delete(readAccessToken(request));
    response.sendStatus(204);
  });

  router.get('/me', (_request, response) => {
    response.json(response.locals.user.member);
  });

  router.patch('/me', ({ body }, response) => {
    response.json(Object.assign(response.locals.user.member, body));
  });

  return router;
}
