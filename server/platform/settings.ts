import { existsSync } from 'node:fs';
import * as z from 'zod';
import { StartupError } from './startup-error';

export type Environment = Record<string, string | undefined>;

export const serverSettings = z.object({
  DATABASE_URL: z
    .string({ error: 'is required: the PostgreSQL address, such as postgres://petrel@localhost/petrel' })
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_CONNECTIONS: z.coerce.number().int().min(4).default(8),
  PORT: z.coerce.number().int().min(0).max(65535).default(8080),
  HOST: z.string().default('127.0.0.1'),
  ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(
      z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list addresses or CIDR ranges')),
    )
    .refine((list) => !list.some((entry) => entry.endsWith('/0')), 'cannot trust every address')
    .default([]),
  REQUESTS_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  METRICS_PORT: z.coerce.number().int().min(1).max(65535).optional(),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});
export type ServerSettings = z.infer<typeof serverSettings>;

/** The process's environment, with `.env` filling what it lacks. */
export function loadEnvironment(): Environment {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}

/** Checks settings and names the wrong ones. An empty value counts as unset. */
export function readSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const given = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${String(path[0] ?? 'Settings')}: ${message}`,
  );
  throw new StartupError(`Check the settings. ${faults.join('; ')}`);
}
