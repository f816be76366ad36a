import express, { type RequestHandler, Router } from 'express';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server as SocketServer } from 'socket.io';

import type { AppointmentView } from '../../src/services/api';
import { type ErrorBody, sendError } from './errors';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createBillingRouter } from './routes/billing';
import { createDeskRouter } from './routes/desk';
import { createPracticeRouter } from './routes/practice';
import { createQueueRouter } from './routes/queue';
import { createRecordsRouter } from './routes/records';
import { createState } from './state';

/** A method and a path, such as "POST /appointments". */
type Route = `${string} /${string}`;

export type FakeServer = Awaited<ReturnType<typeof startFakeServer>>;

/** `controlRouter` is mounted before every route and switch. */
export async function startFakeServer(port = 0, controlRouter = Router()) {
  const state = createState();
  const overrides = new Map<string, RequestHandler>();
  const requests: { route: string; query: unknown; body: unknown }[] = [];

  const app = express()
    .set('etag', false)
    .use(express.json(), controlRouter)
    .use((request, response, next) => {
      const route = `${request.method} ${request.path}`;
      requests.push({ route, query: { ...request.query }, body: request.body });
      // Node caches its own Date header, which then ignores a test's fake clock.
      response.set('Date', new Date().toUTCString());
      const override = overrides.get(route) ?? overrides.get('*');
      return override ? override(request, response, next) : next();
    })
    .get('/health', (_request, response) => response.sendStatus(204))
    .use(
      createAccountRouter(state),
      createAuthRouter(state),
      createBillingRouter(state),
      createPracticeRouter(state),
      createQueueRouter(state),
      createRecordsRouter(state),
      createDeskRouter(state),
    )
    .use((_request, response) =>
      sendError(response, 404, { code: 'not_found' }),
    );

  const httpServer = createServer(app).listen(port, '127.0.0.1');
  const feed = new SocketServer(httpServer).use((socket, next) => {
    const session = state.sessions.get(socket.handshake.auth.accessToken);
    next(session?.isFull ? undefined : new Error('unauthenticated'));
  });
  await once(httpServer, 'listening');

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    state,
    /** The requests that `route` has received, oldest first. */
    getRequests: (route: Route) =>
      requests.filter(request => request.route === route),
    /** Replaces `route`, or with "*" every route, until `restoreRoutes`. */
    overrideRoute(route: Route | '*', handler: RequestHandler) {
      overrides.set(route, handler);
    },
    stubRoute(route: Route, body: object) {
      overrides.set(route, (_request, response) => response.json(body));
    },
    failRoute(route: Route | '*', status: number, body: ErrorBody) {
      overrides.set(route, (_request, response) =>
        sendError(response, status, body),
      );
    },
    /** Closes the connection without an answer, as an unreachable server would. */
    dropRoute(route: Route | '*') {
      overrides.set(route, request => request.socket.destroy());
    },
    restoreRoutes: () => overrides.clear(),
    countSockets: () => feed.sockets.sockets.size,
    dropSockets: () => feed.disconnectSockets(true),
    emitEvent(
      event: 'appointment.created' | 'appointment.updated',
      { id, doctorId, serviceDate }: AppointmentView,
    ) {
      feed.emit(event, { id, doctorId, serviceDate });
    },
    async close() {
      const closed = feed.close();
      httpServer.closeAllConnections();
      await closed;
    },
  };
}
