import cors from '@fastify/cors';
import { fastify } from 'fastify';
import { serializerCompiler, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { PROVIDER_NAMES, STORE_NAMES, VENDORS } from '@contract/api/vendors';
import { INPUT_LIMITS } from '@contract/input-limits';

import { appleSignIn, googleSignIn } from './auth/identity-provider';
import type { Api, Context } from './context';
import { migrateDatabase, openDatabase } from './db/database';
import { startHousekeeping } from './housekeeping';
import { guardRoutes } from './http/access';
import { answerError } from './http/answer-error';
import { compressAnswers } from './http/compression';
import { loggerOptions, RequestLog } from './http/logging';
import { describeRoutes } from './http/openapi';
import { serveWebApp } from './http/web-app';
import { startLive } from './live/live';
import { appStore } from './receipts/app-store';
import { playStore } from './receipts/play-store';
import { RESOURCES } from './resources';
import type { Settings } from './settings';
import type { VendorAddresses } from './vendors/addresses';

/** Routes that take records or photos raise this for themselves. */
const BODY_LIMIT = 128 * 1024;
/** Long enough for the largest photo on a poor connection. */
const REQUEST_TIMEOUT_MS = 5 * 60_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

function createContext(app: Api, settings: Settings, addresses: VendorAddresses): Context {
  const { credentials } = settings;
  const db = openDatabase(settings.databaseUrl, app.log);
  return {
    settings,
    db,
    log: app.log,
    live: startLive(app.server, db, app.log),
    providers: {
      apple: credentials.appleSignIn && appleSignIn(credentials.appleSignIn, addresses.appleSignIn),
      google: credentials.googleSignIn && googleSignIn(credentials.googleSignIn, addresses.googleSignIn),
    },
    stores: {
      apple: credentials.appStore && appStore(credentials.appStore, addresses.appStore),
      google: credentials.playStore && playStore(credentials.playStore, addresses.playStore),
    },
    resources: RESOURCES,
  };
}

function logWhatIsOff({ log, providers, stores }: Context): void {
  for (const vendor of VENDORS) {
    if (!providers[vendor]) log.warn(`${PROVIDER_NAMES[vendor]} sign-in is off: it has no credentials`);
    if (!stores[vendor]) log.warn(`Buying through ${STORE_NAMES[vendor]} is off: it has no credentials`);
  }
}

/** Migrates the database and assembles the API, ready to listen. `app.close()` lets requests finish, then frees all. */
export async function buildApi(
  settings: Settings,
  addresses: VendorAddresses,
): Promise<{ app: Api; context: Context }> {
  await migrateDatabase(settings.databaseUrl);
  const app: Api = fastify({
    logger: loggerOptions(settings.logLevel),
    logController: new RequestLog(),
    trustProxy: settings.trustProxy,
    bodyLimit: BODY_LIMIT,
    frameworkErrors: answerError,
    requestTimeout: REQUEST_TIMEOUT_MS,
    routerOptions: { maxParamLength: INPUT_LIMITS.idLength },
  }).withTypeProvider<ZodTypeProvider>();
  const context = createContext(app, settings, addresses);
  logWhatIsOff(context);

  app
    .setValidatorCompiler(validatorCompiler)
    .setSerializerCompiler(serializerCompiler)
    .setErrorHandler(answerError);
  await app.register(cors, {
    origin: (origin, answer) =>
      answer(null, URL.canParse(origin ?? '') && settings.isAppUrl(new URL(origin ?? ''))),
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  await serveWebApp(app, settings.webDir);
  await app.register(async (api: Api) => {
    await compressAnswers(api);
    await guardRoutes(api, context);
    await describeRoutes(api);
    for (const resource of RESOURCES)
      await api.register(async (scope: Api) => resource.routes?.(scope, context));
  });

  const stopHousekeeping = startHousekeeping(context);
  app.addHook('preClose', async () => context.live.dropConnections());
  app.addHook('onClose', async () => {
    await stopHousekeeping();
    await context.live.close();
    await context.db.$client.end();
  });
  return { app, context };
}
