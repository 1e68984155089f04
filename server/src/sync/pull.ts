import { sql } from 'kysely';
import { type Caller } from '../auth/sessions';
import { type Db } from '../db/tables';
import { readCursor, writeCursor, type Position } from './cursor';

const PAGE_RECORDS = 20_000;
const PAGE_BYTES = 4 * 1024 * 1024;

function changes(db: Db, { userId, device }: Caller, from: Position, upTo: number) {
  return db
    .selectFrom('records')
    .where('user_id', '=', userId)
    .where('seq', '>', from.seq)
    .where('seq', '<=', upTo)
    .where((row) => row.or([row('seq', '<=', from.startedAt), row('device', '!=', device)]));
}

/** The counter at which the next page ends, found without reading any record's body. */
async function pageEnd(db: Db, caller: Caller, from: Position, limit: number): Promise<number> {
  const next = changes(db, caller, from, caller.seq).select(['seq', 'bytes']).orderBy('seq');
  const { count, bytes, last } = await db
    .selectFrom(next.limit(limit).as('page'))
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.sum<number>('bytes').as('bytes'),
      fn.max('seq').as('last'),
    ])
    .executeTakeFirstOrThrow();
  if (bytes <= PAGE_BYTES) return count < limit ? caller.seq : last;
  return pageEnd(db, caller, from, Math.floor((0.9 * count * PAGE_BYTES) / bytes));
}

/**
 * One page of changes, as the JSON of a `PullAnswer`. The database joins the stored texts, and
 * none is parsed. Every change up to the caller's counter is committed, and a record that changes
 * meanwhile moves past it, so nothing is skipped and no lock is needed.
 */
export async function pull(db: Db, caller: Caller, since: unknown): Promise<string> {
  const from = readCursor(caller, since);
  let seq = caller.seq;
  let records = '';
  if (from.seq < seq) {
    seq = await pageEnd(db, caller, from, PAGE_RECORDS);
    const page = await changes(db, caller, from, seq)
      .select(sql<string | null>`string_agg(body, ',')`.as('records'))
      .executeTakeFirstOrThrow();
    records = page.records ?? '';
  }
  const cursor = writeCursor(caller, { ...from, seq });
  return `{"records":[${records}],"cursor":"${cursor}","more":${seq < caller.seq}}`;
}
