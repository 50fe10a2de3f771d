import fs from 'node:fs';
import path from 'node:path';
import {parseEnv} from 'node:util';
import {z} from 'zod';
import {OperatorError} from './operatorError';
import {resolveUserPath, SERVER_DIRECTORY} from './paths';

export type Environment = Record<string, string | undefined>;

const httpUrlSchema = z.url({protocol: /^https?$/});
const httpUrlListSchema = z
  .string()
  // Only a comma before a scheme separates, because a query string can contain commas.
  .transform(text => text.trim().split(/[,\s]+(?=https?:)/))
  .pipe(z.array(httpUrlSchema))
  .default([]);
const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown()));

const configSchema = z.object({
  DATABASE_URL: z.url({protocol: /^postgres(ql)?$/}),
  HOST: z.string(),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  REGION_DIRECTORY: z.string().transform(resolveUserPath),
  TILES_PATH: z.string().transform(resolveUserPath),
  VALHALLA_URL: httpUrlSchema.optional(),
  SMTP_URL: z.url({protocol: /^smtps?$/}).optional(),
  MAIL_FROM: z.string().optional(),
  PUBLIC_URL: httpUrlSchema.optional(),
  TRAFFIC_FEED_URLS: httpUrlListSchema,
  FUEL_FEED_URLS: httpUrlListSchema,
  LLM_BASE_URL: httpUrlSchema.optional(),
  LLM_MODEL: z.string().optional(),
  LLM_API_KEY: z.string().optional(),
  LLM_EXTRA_BODY: jsonObjectSchema.optional(),
});

export type Config = z.output<typeof configSchema>;

/** Returns the non-empty variables of `server/.env`, overridden by those of the process. */
export function readEnvironment(): Environment {
  const filePath = path.join(SERVER_DIRECTORY, '.env');
  const fileVariables: object = fs.existsSync(filePath) ? parseEnv(fs.readFileSync(filePath, 'utf8')) : {};
  return Object.fromEntries(Object.entries({...fileVariables, ...process.env}).filter(([, value]) => value));
}

/** Validates only `names`, so that an operator command requires no setting that it does not use. */
export function parseSettings<Name extends keyof Config>(
  environment: Environment,
  names: readonly Name[],
): Pick<Config, Name> {
  const schema: z.ZodType = z.object(Object.fromEntries(names.map(name => [name, configSchema.shape[name]])));
  const result = schema.safeParse(environment);
  if (result.success) return result.data as Pick<Config, Name>;

  // Values are omitted because URLs can contain passwords.
  const problems = result.error.issues.map(issue => {
    const name = String(issue.path[0]);
    return environment[name] === undefined ? `${name} is not set` : `${name} is invalid (${issue.message})`;
  });
  throw new OperatorError(`Invalid configuration: ${problems.join('; ')}. See server/.env.example.`);
}

export function parseConfig(environment: Environment): Config {
  return parseSettings(environment, configSchema.keyof().options);
}
