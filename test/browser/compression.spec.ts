import { expect, test } from './support/fixtures';

test('the web app is compressed, and a shared cache keeps each encoding apart', async ({ world }) => {
  const { headers } = await world.stranger.get('/', { 'accept-encoding': 'gzip' });

  expect(headers.get('content-encoding')).toBe('gzip');
  expect(headers.get('vary')).toBe('accept-encoding');
});
