import cors from '@fastify/cors';
import { type FastifyInstance } from 'fastify';
import { accountRoutes } from '../account/routes';
import { authRoutes } from '../auth/routes';
import { backupRoutes } from '../backups/routes';
import { type Database } from '../db/tables';
import { type Settings } from '../settings';
import { syncRoutes } from '../sync/routes';
import { guardAccess, PUBLIC } from './access';
import { logAnswer } from './log';

export async function apiRoutes(
  api: FastifyInstance,
  { settings, database }: { settings: Settings; database: Database },
): Promise<void> {
  const { db } = database;
  api.addHook('onResponse', logAnswer);
  await api.register(cors, {
    origin: [settings.appUrl.origin],
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7_200,
    strictPreflight: false,
  });
  await guardAccess(api, db, settings.rateLimitFactor);

  api.get('/health', PUBLIC, async () => {
    await db.selectNoFrom((row) => row.lit(1).as('up')).execute();
    return { status: 'ok' };
  });
  authRoutes(api, db, settings);
  accountRoutes(api, database);
  await api.register(syncRoutes, { database });
  await api.register(backupRoutes, { db });
}
