import type { onRequestHookHandler } from 'fastify';
import helmet from 'helmet';

// Built once. @fastify/helmet would parse these options again for every request.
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

export const setSecurityHeaders: onRequestHookHandler = (request, reply, done) => {
  helmetMiddleware(request.raw, reply.raw, (error) => done(error as Error | undefined));
};
