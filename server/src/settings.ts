import { homedir } from 'node:os';
import path from 'node:path';
import * as z from 'zod';
import { bindingOf, hostOf, isLoopback, onLoopback, type Binding } from './addresses';
import { OperatorError } from './operator-error';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string;
}

export interface GoogleSettings {
  issuer: string;
  clientId: string;
  clientSecret: string;
}

export interface Settings extends StorageSettings {
  appUrl: URL;
  apiUrl: URL;
  apiBinding: Binding;
  /** Absent on loopback, where the server makes its own certificate. */
  tlsFiles?: { cert: string; key: string };
  google?: GoogleSettings;
  sentryDsn?: string;
  supportEmail?: string;
  trustProxy?: string[];
  rateLimitFactor: number;
  logLevel: string;
}

type Environment = Record<string, string | undefined>;

const GOOGLE_ISSUER = 'https://accounts.google.com';

const address = (protocol: RegExp, error: string) => z.url({ protocol, error, abort: true });

const origin = (protocol: RegExp, error: string) =>
  address(protocol, error)
    .transform((text) => new URL(text))
    .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or user name')
    .refine((url) => url.port !== '0', 'must not have port 0');

const storageSchema = z.object({
  DATA_DIR: z.string().optional(),
  DATABASE_URL: address(/^postgres(ql)?$/, 'must look like postgres://user@host/name').optional(),
});

const serverSchema = z.object({
  API_URL: origin(/^https$/, 'must start with https://').prefault('https://localhost:18611'),
  APP_URL: origin(/^https?$/, 'must start with https://')
    .refine((url) => url.protocol === 'https:' || onLoopback(url), 'may be http on localhost only')
    .optional(),
  LISTEN_HOST: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  LISTEN_PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  GOOGLE_CLIENT_SECRET: z.string().optional(),
  GOOGLE_ISSUER: origin(/^https?$/, 'must be an address')
    .refine(onLoopback, 'is for a stand-in on localhost only')
    .optional(),
  SENTRY_DSN: address(/^https$/, 'must start with https://').optional(),
  SUPPORT_EMAIL: z.email('must be an email address').optional(),
  TRUST_PROXY: z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP ranges')))
    .optional(),
  RATE_LIMIT_FACTOR: z.coerce.number('must be a number').positive('must be above 0').default(1),
  LOG_LEVEL: z.enum(['info', 'warn', 'error'], 'must be info, warn or error').default('info'),
  NODE_TLS_REJECT_UNAUTHORIZED: z.literal('1', 'must not turn certificate checks off').optional(),
});

/** An empty variable counts as unset. No message repeats a value, which may be a secret. */
function parse<Schema extends z.ZodType>(schema: Schema, env: Environment): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  if (result.success) return result.data;
  const faults = result.error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}.`);
  throw new OperatorError(faults.join('\n'));
}

function demand(holds: boolean, message: string): void {
  if (!holds) throw new OperatorError(message);
}

function userDataFolder(env: Environment): string {
  if (process.platform === 'darwin') return path.join(homedir(), 'Library', 'Application Support');
  const chosen = process.platform === 'win32' ? env.LOCALAPPDATA : env.XDG_DATA_HOME;
  return chosen || path.join(homedir(), '.local', 'share');
}

/** A connection that leaves the machine is TLS with a verified certificate, whatever was asked. */
function secured(databaseUrl: string): string {
  const url = new URL(databaseUrl);
  const host = url.searchParams.getAll('host').at(-1) || decodeURIComponent(hostOf(url));
  if (isLoopback(host) || host.startsWith('/')) return databaseUrl;
  url.searchParams.set('sslmode', 'verify-full');
  url.searchParams.delete('ssl');
  return url.href;
}

export function readStorageSettings(env: Environment): StorageSettings {
  const { DATA_DIR, DATABASE_URL } = parse(storageSchema, env);
  return {
    dataDir: path.resolve(DATA_DIR ?? path.join(userDataFolder(env), 'tithe-tracking')),
    databaseUrl: DATABASE_URL && secured(DATABASE_URL),
  };
}

export function readSettings(env: Environment): Settings {
  const set = parse(serverSchema, env);
  const { API_URL: apiUrl, TLS_CERT: cert, TLS_KEY: key } = set;
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = set;
  const appUrl = set.APP_URL ?? (onLoopback(apiUrl) ? new URL('http://localhost:18610') : apiUrl);
  const { host, port } = bindingOf(apiUrl);
  const apiBinding = { host: set.LISTEN_HOST ?? host, port: set.LISTEN_PORT ?? port };
  const local = onLoopback(apiUrl) && onLoopback(appUrl) && isLoopback(apiBinding.host);

  demand(!cert === !key, 'Set both TLS_CERT and TLS_KEY, or neither.');
  demand(local || !!cert, 'An address other than localhost needs TLS_CERT and TLS_KEY.');
  demand(
    !clientId === !clientSecret,
    'Set both GOOGLE_CLIENT_ID and GOOGLE_CLIENT_SECRET, or neither.',
  );
  demand(local || !set.GOOGLE_ISSUER, 'GOOGLE_ISSUER is for a server on localhost only.');
  demand(
    appUrl.href === apiUrl.href || bindingOf(appUrl).port !== apiBinding.port,
    'APP_URL and API_URL must be equal, or have different ports.',
  );

  const issuer = set.GOOGLE_ISSUER?.origin ?? GOOGLE_ISSUER;
  return {
    ...readStorageSettings(env),
    appUrl,
    apiUrl,
    apiBinding,
    tlsFiles: cert && key ? { cert, key } : undefined,
    google: clientId && clientSecret ? { issuer, clientId, clientSecret } : undefined,
    sentryDsn: set.SENTRY_DSN,
    supportEmail: set.SUPPORT_EMAIL,
    trustProxy: set.TRUST_PROXY,
    rateLimitFactor: set.RATE_LIMIT_FACTOR,
    logLevel: set.LOG_LEVEL,
  };
}
