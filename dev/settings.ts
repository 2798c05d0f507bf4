import { appSecret, databaseUrl, readSettings } from '@relevo/server/settings';
import { z } from 'zod';

export const DEV_APP_SECRET = 'relevo-development-only-app-secret';

const fixedPort = z.coerce
  .number({ error: 'must be a port number from 1 to 65535' })
  .min(1)
  .max(65535)
  .multipleOf(1);

export const databaseSettings = z.object({
  DATABASE_URL: databaseUrl.default('postgres://postgres:postgres@localhost:5432/relevo_dev'),
});

const devSettings = databaseSettings.extend({
  APP_SECRET: appSecret.default(DEV_APP_SECRET),
  PORT: fixedPort.default(3000),
  APP_PORT: fixedPort.default(8081),
  INBOX_PORT: fixedPort.default(8025),
});

export type DevSettings = z.infer<typeof devSettings>;

export const readDevSettings = (): DevSettings => readSettings(devSettings);
