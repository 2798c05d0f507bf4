import { checkEmail } from '@relevo/domain/fields/email';
import { z } from 'zod';
import { StartupError } from './startup-error';

export const databaseUrl = z.url({
  protocol: /^postgres(ql)?$/,
  error: 'must be an address such as postgres://user:password@host:5432/relevo',
});

export const appSecret = z
  .string({ error: 'must be 32 characters or more; make one with: openssl rand -hex 32' })
  .min(32);

const portSchema = z.coerce
  .number({ error: 'must be a port number from 0 to 65535' })
  .min(0)
  .max(65535)
  .multipleOf(1);

const host = z.union([z.hostname(), z.ipv6()], {
  error: 'must be a host name or an address such as 0.0.0.0',
});

const proxyList = z
  .string()
  .transform((text) => text.split(',').map((entry) => entry.trim()))
  .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(['loopback', 'uniquelocal'])])));

export const productionSettings = z.object({
  DATABASE_URL: databaseUrl,
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'must be an address such as smtps://user:password@host:465',
  }),
  MAIL_FROM: z
    .string({ error: 'must be a sender such as "Relevo <hello@example.com>"' })
    .refine((sender) => checkEmail(/<(.*)>$/.exec(sender)?.[1] ?? sender).ok),
  APP_SECRET: appSecret,
  PORT: portSchema.default(3000),
  HOST: host.default('0.0.0.0'),
  METRICS_PORT: portSchema.optional(),
  METRICS_HOST: host.default('127.0.0.1'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an address such as https://relevo.example.com' })
    .transform((url) => new URL(url).origin)
    .optional(),
  TRUST_PROXY: z
    .union([z.string().regex(/^\d$/).transform(Number), z.stringbool().transform(Number), proxyList], {
      error: 'must be the number of proxies in front, or their addresses separated by commas',
    })
    .optional(),
});

/** Reads settings from the environment. A missing or bad one stops the start with one line that names it. */
export function readSettings<Settings>(
  schema: z.ZodType<Settings>,
  env: NodeJS.ProcessEnv = process.env,
): Settings {
  const given = Object.fromEntries(
    Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return given[name] === undefined ? `${name} is not set: it ${message}` : `${name} ${message}`;
  });
  throw new StartupError([...new Set(problems)].join('\n'));
}
