import {z} from 'zod';

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

const commonEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number().int().min(1).max(65_535),
  PUBLIC_URL: z
    .url({protocol: /^https?$/})
    .transform(url => url.replace(/\/+$/, '')),
  AUTH_SECRET: z.string().min(32),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.string().includes('@'),
  LISTEN_HOST: z.string().optional(),
  CONTACT_EMAIL: z.email().optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(20),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'])
    .default('info'),
});

const diskEnvironmentSchema = z.object({MEDIA_DIRECTORY: z.string()});

const s3EnvironmentSchema = z.object({
  S3_BUCKET: z.string(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ENDPOINT: z.url({protocol: /^https?$/}).optional(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
});

export type S3Configuration = z.infer<typeof s3EnvironmentSchema>;

export type Configuration = z.infer<typeof commonEnvironmentSchema> &
  (z.infer<typeof diskEnvironmentSchema> | S3Configuration);

/** The part of the configuration that routes and jobs read. */
export interface Settings {
  /** Without a trailing slash. */
  publicUrl: string;
  authSecret: string;
  /** The operator's address for removal requests. */
  contactEmail: string;
  trustedProxyCount: number;
}

/** A start-up failure that its one-line message explains without a stack trace. */
export class StartupError extends Error {}

function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = schema.safeParse(values);
  if (result.success) {
    return result.data;
  }
  const problems = result.error.issues.map(({path, message}) => {
    const name = String(path[0]);
    return name in values ? `${name}: ${message}` : `${name} is not set`;
  });
  throw new StartupError(`Invalid configuration: ${problems.join('; ')}`);
}

export function readConfiguration(
  environment: NodeJS.ProcessEnv,
): Configuration {
  return environment.S3_BUCKET
    ? parseEnvironment(
        commonEnvironmentSchema.extend(s3EnvironmentSchema.shape),
        environment,
      )
    : parseEnvironment(
        commonEnvironmentSchema.extend(diskEnvironmentSchema.shape),
        environment,
      );
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function getSettings(configuration: Configuration): Settings {
  const {MAIL_FROM: sender} = configuration;
  return {
    publicUrl: configuration.PUBLIC_URL,
    authSecret: configuration.AUTH_SECRET,
    contactEmail:
      configuration.CONTACT_EMAIL ?? /<(.+)>/.exec(sender)?.[1] ?? sender,
    trustedProxyCount: configuration.TRUSTED_PROXY_COUNT,
  };
}

export function exitOnStartupError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
