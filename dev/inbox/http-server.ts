import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { fastify } from 'fastify';
import { TEST_LOGINS } from '../test-logins';
import type { Inbox } from './inbox';

const { resolve: resolveModule } = createRequire(import.meta.url);

const STATIC_FILES = [
  { url: '/', contentType: 'text/html; charset=utf-8', specifier: './public/index.html' },
  { url: '/page.css', contentType: 'text/css', specifier: './public/page.css' },
  { url: '/page.js', contentType: 'text/javascript', specifier: './public/page.js' },
  { url: '/mark.svg', contentType: 'image/svg+xml', specifier: '../../mobile/assets/mark.svg' },
  {
    url: '/regular.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf',
  },
  {
    url: '/bold.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/figtree/700Bold/Figtree_700Bold.ttf',
  },
];

/** Serves the inbox page on loopback only, because it shows every sign-in code. */
export async function startInboxServer(
  inbox: Inbox,
  { port, appUrl }: { port: number; appUrl: string },
): Promise<{ url: string; close(): Promise<void> }> {
  const app = fastify({ forceCloseConnections: true });

  for (const { url, contentType, specifier } of STATIC_FILES) {
    const content = await readFile(resolveModule(specifier));
    app.get(url, (_request, reply) => reply.type(contentType).send(content));
  }
  app.get('/app', (_request, reply) => reply.redirect(appUrl));
  app.get('/logins', async () => Object.values(TEST_LOGINS));
  app.get('/messages', async () => inbox.listMessages());

  // Server-sent events that tell the page to fetch /messages again.
  app.get('/events', (_request, reply) => {
    const response = reply.hijack().raw;
    response.writeHead(200, { 'content-type': 'text/event-stream' }).flushHeaders();
    const unsubscribe = inbox.subscribe(() => response.write('data: changed\n\n'));
    response.on('close', unsubscribe);
  });

  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
