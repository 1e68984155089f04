import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SelectQueryNode,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from 'kysely';
import { SqliteWriter, type Turn } from './sqlite-writer';

type Read = (query: CompiledQuery) => unknown[];

/** Selects at once. Anything else waits for the writer, which then runs all until the release. */
class Connection implements DatabaseConnection {
  turn: Turn | undefined;

  constructor(
    private readonly read: Read,
    private readonly writer: SqliteWriter,
  ) {}

  async executeQuery<Row>(compiled: CompiledQuery): Promise<QueryResult<Row>> {
    if (!this.turn && SelectQueryNode.is(compiled.query)) {
      return { rows: this.read(compiled) as Row[] };
    }
    this.turn ??= await this.writer.takeTurn();
    return this.turn.run(compiled);
  }

  streamQuery(): never {
    throw new Error('No query is streamed.');
  }
}

/** One connection reads and one writes. With a write-ahead log, a read never waits for a write. */
export function sqliteDriver(file: string): Driver {
  const reader = new Sqlite(file);
  reader.pragma('journal_mode = WAL');
  reader.pragma('query_only = ON');
  // Every commit empties this cache, so a large one would only take up memory.
  reader.pragma('cache_size = -1000');
  const writer = new SqliteWriter(file);

  // Values are bound, so there are only as many texts as the code has selects.
  const statements = new Map<string, Sqlite.Statement>();
  const read: Read = ({ sql, parameters }) => {
    const statement = statements.get(sql) ?? reader.prepare(sql);
    statements.set(sql, statement);
    return statement.all(parameters);
  };

  const running = (sql: string) => async (connection: DatabaseConnection) => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  return {
    init: async () => undefined,
    acquireConnection: async () => new Connection(read, writer),
    beginTransaction: running('begin'),
    commitTransaction: running('commit'),
    rollbackTransaction: running('rollback'),
    releaseConnection: async (connection: Connection) => connection.turn?.end(),
    // The last to close empties the log into the file, which is the writer's job.
    async destroy() {
      reader.close();
      await writer.close();
    },
  };
}
