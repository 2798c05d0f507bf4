import { expect } from 'vitest';
import { createServerTest } from '../support/server-test';

// The repository root stands in for a web root that contains a dotfile.
const test = createServerTest({ webRoot: process.cwd() });

test('a dotfile in the web root is not served', async ({ world }) => {
  expect((await world.stranger.get('/README.md')).status).toBe(200);
  expect((await world.stranger.get('/.gitignore')).status).toBe(404);
});
