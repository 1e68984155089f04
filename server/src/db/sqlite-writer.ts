import { type CompiledQuery, type QueryResult } from 'kysely';
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/** Text, so that the server stays one file. It runs one statement a message, and closes on null. */
const THREAD = `
const { parentPort, workerData } = require('node:worker_threads');
const database = new (require(workerData.library))(workerData.file);
for (const pragma of workerData.pragmas) database.pragma(pragma);

function run({ sql, parameters }) {
  // After some failures, such as a full disk, SQLite has rolled back by itself.
  if (sql === 'rollback' && !database.inTransaction) return { rows: [] };
  const statement = database.prepare(sql);
  if (statement.reader) return { rows: statement.all(parameters) };
  return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
}

parentPort.on('message', (query) => {
  if (query === null) {
    database.close();
    return parentPort.close();
  }
  try {
    parentPort.postMessage({ result: run(query) });
  } catch ({ name, code, message }) {
    parentPort.postMessage({ failure: { name, code, message } });
  }
});`;

const PRAGMAS = ['synchronous = FULL', 'secure_delete = ON', 'foreign_keys = ON'];

type Answer<Row> = { result: QueryResult<Row> } | { failure: object };

/** The writer, for one caller alone until `end`. */
export interface Turn {
  run<Row>(query: CompiledQuery): Promise<QueryResult<Row>>;
  end(): void;
}

/**
 * The one connection that writes to the file. It has a thread of its own, so that no wait for the
 * disk, large deletion or rewrite of the file holds up the requests that only read.
 */
export class SqliteWriter {
  private readonly thread: Worker;
  private lastTurn: Promise<void> = Promise.resolve();

  constructor(file: string) {
    this.thread = new Worker(THREAD, {
      eval: true,
      execArgv: [],
      workerData: { library: require.resolve('better-sqlite3'), file, pragmas: PRAGMAS },
      resourceLimits: { maxYoungGenerationSizeMb: 4 },
    });
    // A process that can no longer write must end, and not leave its callers waiting.
    this.thread.on('error', (error) => {
      throw error;
    });
  }

  /** Turns are given in the order in which they were asked for. */
  takeTurn(): Promise<Turn> {
    const earlier = this.lastTurn;
    return new Promise((give) => {
      this.lastTurn = new Promise((end) => {
        void earlier.then(() => give({ run: (query) => this.run(query), end }));
      });
    });
  }

  async close(): Promise<void> {
    await this.takeTurn();
    this.thread.postMessage(null);
    await once(this.thread, 'exit');
  }

  private async run<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    this.thread.postMessage({ sql, parameters });
    const [answer] = (await once(this.thread, 'message')) as [Answer<Row>];
    if ('failure' in answer) throw Object.assign(new Error(), answer.failure);
    return answer.result;
  }
}
