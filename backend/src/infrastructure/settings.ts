import * as z from 'zod';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'] as const;

const port = z.coerce.number('must be a port number').int().min(0).max(65_535);
const dailyCap = z.coerce.number('must be a whole number').int().min(0);

const schema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/database'),
  HOST: z.string().default('127.0.0.1'),
  PORT: port.default(3000),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must look like smtps://user:password@host' }),
  MAIL_FROM: z.string().regex(/[^\s<@]+@[^\s>@]+/, 'must hold an e-mail address'),
  SUPPORT_EMAIL: z.email('must be an e-mail address'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must look like https://rides.example.org' })
    .regex(/^[^/]*(\/\/[^/]+\/*)?$/, 'must have no path: the app is served at the root')
    .transform((url) => new URL(url).origin),
  SECRET_KEY: z.string().min(32, 'must be at least 32 characters: try `openssl rand -hex 32`'),
  SMS_GATEWAY_ADDRESS: z
    .string()
    .regex(/^\S*\{number\}\S*@\S+$/, 'must look like {number}@sms.example.org')
    .optional(),
  SMS_CODES_PER_DAY: dailyCap.default(1000),
  SMS_NOTICES_PER_DAY: dailyCap.default(1000),
  PLACES_DIR: z.string().optional(),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or ranges'),
      ),
    )
    .optional(),
  METRICS_TOKEN: z.string().min(16, 'must be at least 16 characters').optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
    .default('info'),
});

export type Settings = z.infer<typeof schema>;
type Environment = Record<string, string | undefined>;

// `docker run --env-file` keeps the quotes that a shell or systemd would remove.
const normalizeValue = (value = ''): string | undefined =>
  value.trim().replace(/^(["'])(.*)\1$/, '$2') || undefined;

function parseEnvironment<T>(settingsSchema: z.ZodType<T>, environment: Environment): T {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, normalizeValue(value)]),
  );
  const result = settingsSchema.safeParse(values);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `  ${name} ${values[name] === undefined ? 'is missing' : message}`;
  });
  throw new Error(['These settings need fixing:', ...problems].join('\n'));
}

/** Throws one error that names every missing or wrong setting. */
export const readSettings = (environment: Environment): Settings =>
  parseEnvironment(schema, environment);

/** For commands, which need the database and nothing else. */
export const readDatabaseUrl = (environment: Environment): string =>
  parseEnvironment(schema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
