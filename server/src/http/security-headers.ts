import assert from 'node:assert';
import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

const helmetMiddleware = helmet({
  contentSecurityPolicy: {
    directives: {
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'data:', 'blob:'],
      frameSrc: ['blob:'],
      // The app also has to open over plain HTTP on a private network.
      upgradeInsecureRequests: null,
    },
  },
});

/** No header depends on the request, so the middleware runs once, on a response that is never sent. */
function collectSecurityHeaders(): OutgoingHttpHeaders {
  const response = new ServerResponse(new IncomingMessage(new Socket()));
  helmetMiddleware(response.req, response, assert.ifError);
  return response.getHeaders();
}

const SECURITY_HEADERS = collectSecurityHeaders();

export const setSecurityHeaders: onRequestHookHandler = (_request, reply, done) => {
  reply.headers(SECURITY_HEADERS);
  done();
};
