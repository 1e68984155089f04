import { MAX_BACKUP_BYTES } from '@tithe/ledger/protocol';
import { type FastifyInstance } from 'fastify';
import * as z from 'zod';
import { ApiError, checked } from '../api-error';
import { type Db } from '../db/tables';
import { callerOf } from '../http/access';
import { addBackup, listBackups, readBackup } from './backups';

const GZIP = 'application/gzip';
/** A header and a trailer with nothing between them. */
const GZIP_FRAME_BYTES = 18;

/** The bytes are never inflated here, so only their first two can be checked. */
const gzipSchema = z
  .instanceof(Buffer)
  .refine((bytes) => bytes.length > GZIP_FRAME_BYTES && bytes.readUInt16BE() === 0x1f8b);
const idSchema = z.uuid();

export async function backupRoutes(api: FastifyInstance, { db }: { db: Db }): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser(GZIP, { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  api.post(
    '/backups',
    { bodyLimit: MAX_BACKUP_BYTES, config: { rate: 'backupUploads' } },
    async (request, reply) => {
      const backup = await addBackup(
        db,
        callerOf(request).userId,
        checked(gzipSchema, request.body),
      );
      return reply.code(201).send(backup);
    },
  );

  api.get('/backups', async (request) => ({
    backups: await listBackups(db, callerOf(request).userId),
  }));

  api.get<{ Params: { id: string } }>(
    '/backups/:id',
    { config: { rate: 'backupDownloads' } },
    async (request, reply) => {
      const { data: id } = idSchema.safeParse(request.params.id);
      const content = id && (await readBackup(db, callerOf(request).userId, id));
      if (!content) throw new ApiError('not_found');
      return reply.type(GZIP).send(content);
    },
  );
}
