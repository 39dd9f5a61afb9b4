import { z } from 'zod';
import { DEFAULT_RATE_LIMITS } from './routes/rateLimits';

/** The message names each bad variable and never quotes a value, which may be a secret. */
export class ConfigError extends Error {
  override name = 'ConfigError';
}

type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http or https URL' });
const rateLimitSchema = z.coerce.number('must be a positive integer').int().positive();
const proxyAddressSchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyAddressesSchema = z
  .string()
  .transform((list) => list.split(',').map((address) => address.trim()))
  .pipe(z.array(proxyAddressSchema));

const serverSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  HOST: z
    .union([z.ipv6(), z.hostname()], 'must be an IP address or a host name')
    .default('0.0.0.0'),
  PORT: z.coerce
    .number('must be an integer between 0 and 65535')
    .int()
    .min(0)
    .max(65_535)
    .default(3000),
  TRUST_PROXY: z
    .union(
      [z.stringbool(), proxyAddressesSchema],
      'must be true, false or a list of IP addresses and CIDR ranges',
    )
    .default(false),
  OPERATOR_API_URL: httpUrlSchema,
  OPERATOR_TOKEN_URL: httpUrlSchema,
  OPERATOR_CLIENT_ID: z.string(),
  OPERATOR_CLIENT_SECRET: z.string(),
  STREET_DATASET_PATH: z.string(),
  READ_RATE_LIMIT_PER_MINUTE: rateLimitSchema.default(DEFAULT_RATE_LIMITS.readsPerMinute),
  WRITE_RATE_LIMIT_PER_MINUTE: rateLimitSchema.default(DEFAULT_RATE_LIMITS.writesPerMinute),
  APNS_URL: z
    .url({ protocol: /^https$/, error: 'must be an https URL' })
    .default('https://api.push.apple.com'),
  FCM_URL: httpUrlSchema.default('https://fcm.googleapis.com'),
  FCM_SERVICE_ACCOUNT_PATH: z.string().optional(),
});

/** Set all of these or none. */
const apnsSchema = z.object({
  APNS_KEY_PATH: z.string(),
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APNS_TOPIC: z.string(),
});

export type RelayConfig = z.infer<typeof serverSchema> & { apns?: z.infer<typeof apnsSchema> };

function parseVariables<Variables>(schema: z.ZodType<Variables>, environment: Environment) {
  const { data, error } = schema.safeParse(environment);
  if (!error) return data;

  const problems = error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return `${name} ${name in environment ? message : 'is required'}`;
  });
  throw new ConfigError(problems.join('\n'));
}

/** An empty variable counts as unset. */
export function parseConfig(environment: Environment): RelayConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const config = parseVariables(serverSchema, variables);
  if (Object.keys(apnsSchema.shape).some((name) => name in variables)) {
    return { ...config, apns: parseVariables(apnsSchema, variables) };
  }
  if (!config.FCM_SERVICE_ACCOUNT_PATH) {
    throw new ConfigError(
      'APNS_KEY_PATH or FCM_SERVICE_ACCOUNT_PATH is required to deliver alerts',
    );
  }
  return config;
}
