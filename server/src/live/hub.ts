import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';
import { Server } from 'socket.io';
import type { LiveServer } from './signals';

const MAX_MESSAGE_BYTES = 4096;

/** The socket server. PostgreSQL carries its messages between processes. */
export function openHub(http: HttpServer, pool: Pool, log: FastifyBaseLogger): LiveServer {
  return new Server(http, {
    // With no polling fallback, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_MESSAGE_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: (err) => log.warn({ err }, 'could not relay a live signal'),
    }),
  });
}
