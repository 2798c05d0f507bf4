import { productionSettings, readSettings } from '@relevo/server/settings';
import { expect, test } from 'vitest';
import { findFreePort } from '../support/ports';
import { startProcess } from '../support/run-script';

const unusedPort = await findFreePort();
const REQUIRED_SETTINGS = {
  DATABASE_URL: `postgres://relevo:password@127.0.0.1:${unusedPort}/relevo`,
  SMTP_URL: `smtp://127.0.0.1:${unusedPort}`,
  MAIL_FROM: 'Relevo <hello@example.com>',
  APP_SECRET: 'x'.repeat(32),
};

const parseSettings = (overrides: NodeJS.ProcessEnv) =>
  readSettings(productionSettings, { ...REQUIRED_SETTINGS, ...overrides });

test('the four required settings are enough', () => {
  expect(parseSettings({})).toMatchObject({ ...REQUIRED_SETTINGS, PORT: 3000 });
});

test.each(Object.keys(REQUIRED_SETTINGS))('a missing %s is named in one line', (name) => {
  expect(() => parseSettings({ [name]: undefined })).toThrow(new RegExp(`^${name} is not set: .*$`));
});

test.each([
  { name: 'DATABASE_URL', value: 'mysql://localhost/relevo' },
  { name: 'SMTP_URL', value: 'localhost:25' },
  { name: 'MAIL_FROM', value: 'Relevo' },
  { name: 'APP_SECRET', value: 'x'.repeat(31) },
  { name: 'PORT', value: 'http' },
  { name: 'PORT', value: '65536' },
  { name: 'HOST', value: 'not a host' },
  { name: 'PUBLIC_URL', value: 'relevo.example.com' },
  { name: 'TRUST_PROXY', value: 'everyone' },
])('$name=$value is named in one line', ({ name, value }) => {
  expect(() => parseSettings({ [name]: value })).toThrow(new RegExp(`^${name} must .*$`));
});

test('the production entry exits with only that line', async () => {
  const server = startProcess(process.execPath, ['server/dist/main.js'], {
    ...REQUIRED_SETTINGS,
    APP_SECRET: 'too-short',
  });
  expect(await server.result).toEqual({ exitCode: 1, output: expect.stringMatching(/^APP_SECRET must .*$/) });
});
