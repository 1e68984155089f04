import { type FastifyInstance } from 'fastify';
import { type Database } from '../db/tables';
import { deleteAccount } from './deletion';

export function accountRoutes(api: FastifyInstance, database: Database): void {
  // A deleted account's token succeeds again, since the first answer may have been lost.
  const config = { access: 'signedInOrDeleted', rate: 'deletions' } as const;
  api.delete('/me', { config }, async (request, reply) => {
    if (request.caller) {
      const { userId } = request.caller;
      await deleteAccount(database.db, userId);
      // Logged at every level: a restore needs this id even when the database is lost.
      request.log.child({}, { level: 'info' }).info({ deletedUserId: userId }, 'account deleted');
    }
    await database.scrub();
    return reply.code(204).send();
  });
}
