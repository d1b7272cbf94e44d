import { createPrivateKey, type KeyObject } from 'node:crypto';
import path from 'node:path';
import { Client } from 'pg';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {
  constructor(faults: string[]) {
    super(['Sprueborn cannot start:', ...faults].join('\n  '));
    this.name = 'SettingsError';
  }
}

function privateKey(kind: 'ec' | 'rsa'): z.ZodType<KeyObject, string> {
  return z.string().transform((pem, context) => {
    try {
      const key = createPrivateKey(pem.replaceAll('\\n', '\n'));
      if (key.asymmetricKeyType === kind) return key;
    } catch {
      // OpenSSL's wording would not help; the message below does.
    }
    context.addIssue(`must be an ${kind.toUpperCase()} private key in PEM form`);
    return z.NEVER;
  });
}

function listOf(item: z.ZodType<string, string>): z.ZodType<string[], string> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item));
}

function wholeNumber(min: number, max: number): z.ZodType<number> {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

function isDatabaseUrl(connectionString: string): boolean {
  try {
    return /^postgres(ql)?:\/\//.test(connectionString) && Boolean(new Client({ connectionString }).host);
  } catch {
    return false;
  }
}

const generalSchema = z.object({
  DATABASE_URL: z
    .string()
    .refine(
      isDatabaseUrl,
      'must be like postgres://user:password@host/database, with the password percent-encoded',
    ),
  HOST: z.string().default('127.0.0.1'),
  PORT: wholeNumber(0, 65_535).default(3000),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: 'must be an https address', abort: true })
    .refine((url) => new URL(url).pathname === '/', 'must have no path')
    .optional(),
  APP_URLS: listOf(z.url('must list addresses, such as sprueborn://')).default(['sprueborn://']),
  TRUST_PROXY: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges'),
  ).default([]),
  MEDIA_DIR: z.string().default('media'),
  WEB_DIR: z.string().default('dist/web'),
  LOG_LEVEL: z
    .enum(['debug', 'info', 'warn', 'error', 'silent'], 'must be debug, info, warn, error or silent')
    .default('info'),
  REQUESTS_PER_MINUTE: wholeNumber(1, 1e9).default(3000),
  LIFETIME_OFFER_ENDS: z.iso
    .datetime({ offset: true, error: 'must be like 2030-12-31T23:59:59Z' })
    .optional(),
  ACCEPT_TEST_PURCHASES: z.stringbool('must be true or false').default(false),
});

/** Each is set whole or not at all. */
const CREDENTIALS = {
  appleSignIn: z.object({
    APPLE_SERVICES_ID: z.string(),
    APPLE_TEAM_ID: z.string(),
    APPLE_KEY_ID: z.string(),
    APPLE_PRIVATE_KEY: privateKey('ec'),
  }),
  googleSignIn: z.object({ GOOGLE_CLIENT_ID: z.string(), GOOGLE_CLIENT_SECRET: z.string() }),
  appStore: z.object({
    APP_STORE_BUNDLE_ID: z.string(),
    APP_STORE_ISSUER_ID: z.string(),
    APP_STORE_KEY_ID: z.string(),
    APP_STORE_PRIVATE_KEY: privateKey('ec'),
  }),
  playStore: z.object({
    PLAY_PACKAGE_NAME: z.string(),
    PLAY_CLIENT_EMAIL: z.string(),
    PLAY_PRIVATE_KEY: privateKey('rsa'),
  }),
};
export type Credentials = { [Name in keyof typeof CREDENTIALS]: z.infer<(typeof CREDENTIALS)[Name]> };

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  publicUrl: string;
  /** Whether an address is the app's own, so that it may call the API and receive a sign-in. */
  isAppUrl(url: URL): boolean;
  trustProxy: string[];
  mediaDir: string;
  webDir: string;
  logLevel: string;
  requestsPerMinute: number;
  lifetimeOfferEnds: Date | null;
  acceptTestPurchases: boolean;
  credentials: Partial<Credentials>;
}

/** `URL.origin` is "null" for an app's own scheme. */
function originOf({ protocol, host }: URL): string {
  return /^https?:$/.test(protocol) ? `${protocol}//${host}` : protocol;
}

/** Throws a `SettingsError` that names every setting at fault. */
export function readSettings(environment: Environment): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value?.trim()));
  const faults: string[] = [];

  function read<S extends z.ZodObject>(schema: S, ifMissing: string): z.infer<S> | undefined {
    const { data, error } = schema.safeParse(given);
    for (const issue of error?.issues ?? []) {
      const name = String(issue.path[0]);
      faults.push(`${name} ${name in given ? issue.message : ifMissing}.`);
    }
    return data;
  }

  function readGroup<S extends z.ZodObject>(schema: S): z.infer<S> | undefined {
    const present = Object.keys(schema.shape).find((name) => name in given);
    return present ? read(schema, `is not set, but ${present} is`) : undefined;
  }

  const general = read(generalSchema, 'is not set');
  const credentials = {
    appleSignIn: readGroup(CREDENTIALS.appleSignIn),
    googleSignIn: readGroup(CREDENTIALS.googleSignIn),
    appStore: readGroup(CREDENTIALS.appStore),
    playStore: readGroup(CREDENTIALS.playStore),
  };
  if ((credentials.appleSignIn || credentials.googleSignIn) && !given.PUBLIC_URL) {
    faults.push('PUBLIC_URL is not set, and sign-in needs it for its callback address.');
  }
  if (!general || faults.length > 0) throw new SettingsError(faults);

  const publicUrl = new URL(general.PUBLIC_URL ?? `http://localhost:${general.PORT}`).origin;
  const appOrigins = [publicUrl, ...general.APP_URLS].map((url) => originOf(new URL(url)));
  return {
    databaseUrl: general.DATABASE_URL,
    host: general.HOST,
    port: general.PORT,
    publicUrl,
    isAppUrl: (url) => appOrigins.includes(originOf(url)),
    trustProxy: general.TRUST_PROXY,
    mediaDir: path.resolve(general.MEDIA_DIR),
    webDir: path.resolve(general.WEB_DIR),
    logLevel: general.LOG_LEVEL,
    requestsPerMinute: general.REQUESTS_PER_MINUTE,
    lifetimeOfferEnds: general.LIFETIME_OFFER_ENDS ? new Date(general.LIFETIME_OFFER_ENDS) : null,
    acceptTestPurchases: general.ACCEPT_TEST_PURCHASES,
    credentials,
  };
}
