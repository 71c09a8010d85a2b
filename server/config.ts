import envPaths from 'env-paths';
import { resolve } from 'node:path';
import * as z from 'zod';
import type { DEFAULT_TEXTS } from '../src/utils/contract/api/notices';
import { OperatorError } from './operatorError';

export interface Config {
  host: string;
  port: number;
  /** The origin that phones use. */
  publicUrl: string | null;
  dataDir: string;
  databaseUrl: string | null;
  poolSize: number;
  backupsToKeep: number;
  rateLimitPerMinute: number;
  /** Addresses and ranges whose X-Forwarded-For is believed. */
  trustedProxies: string[];
  logLevel: string;
  isByInvitation: boolean;
  contact: string | null;
  /** The operator's own words, in place of the standard ones. */
  textFiles: Partial<typeof DEFAULT_TEXTS>;
  tmdb: { token: string | null; baseUrl: string; imageUrl: string; logoFile: string | null };
}

const wholeNumber = (min: number, max: number): z.ZodCoercedNumber => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};
const webAddress = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' })
  .transform((url) => url.replace(/\/+$/, ''));
const proxy = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must list the addresses or ranges of your proxies, such as 127.0.0.1,10.0.0.0/8',
);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65535).default(3000),
  PUBLIC_URL: webAddress
    .transform((url) => url.replace(/\/app$/, ''))
    .refine(
      (url) => /^\w+:\/\/[^/?#@]+$/.test(url),
      'must have no path: the app needs a host name of its own',
    )
    .optional(),
  DATA_DIR: z.string().default(envPaths('vhs-tracker', { suffix: '' }).data),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: wholeNumber(1, 200).default(10),
  BACKUPS_TO_KEEP: wholeNumber(0, 365).default(7),
  RATE_LIMIT_PER_MINUTE: wholeNumber(0, 1_000_000).default(1200),
  TRUST_PROXY: z
    .string()
    .transform((list) => (list === 'none' ? [] : list.split(/\s*,\s*/)))
    .pipe(z.array(proxy))
    .default(['127.0.0.0/8', '::1']),
  SIGN_UP: z.enum(['open', 'invite'], 'must be open or invite').default('open'),
  CONTACT: z.string().optional(),
  RULES_FILE: z.string().optional(),
  TERMS_FILE: z.string().optional(),
  PRIVACY_FILE: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
  TMDB_TOKEN: z
    .string()
    .regex(/^[\w.-]+$/, 'must be the API key or read access token alone, with no spaces or quotes')
    .optional(),
  TMDB_BASE_URL: webAddress.default('https://api.themoviedb.org/3'),
  TMDB_IMAGE_URL: webAddress.default('https://image.tmdb.org/t/p'),
  TMDB_LOGO_FILE: z
    .string()
    .regex(/\.png$/i, 'must be a PNG file')
    .optional(),
});

export function readConfig(environment: Record<string, string | undefined>): Config {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new OperatorError(problems.join('\n'));
  }
  return {
    host: data.HOST,
    port: data.PORT,
    publicUrl: data.PUBLIC_URL ?? null,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL ?? null,
    poolSize: data.DATABASE_POOL_SIZE,
    backupsToKeep: data.BACKUPS_TO_KEEP,
    rateLimitPerMinute: data.RATE_LIMIT_PER_MINUTE,
    trustedProxies: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
    isByInvitation: data.SIGN_UP === 'invite',
    contact: data.CONTACT ?? null,
    textFiles: { rules: data.RULES_FILE, terms: data.TERMS_FILE, privacy: data.PRIVACY_FILE },
    tmdb: {
      token: data.TMDB_TOKEN ?? null,
      baseUrl: data.TMDB_BASE_URL,
      imageUrl: data.TMDB_IMAGE_URL,
      logoFile: data.TMDB_LOGO_FILE ?? null,
    },
  };
}
