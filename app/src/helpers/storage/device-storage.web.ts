import { delMany, getMany, keys, promisifyRequest, setMany, type UseStore } from 'idb-keyval';
import { type KeyValue } from './key-value';

const DATABASE = 'tithe-tracking';
const TABLE = 'values';

let connection: Promise<IDBDatabase> | undefined;

async function connect(): Promise<IDBDatabase> {
  const request = indexedDB.open(DATABASE);
  request.onupgradeneeded = () => request.result.createObjectStore(TABLE);
  const database = await promisifyRequest(request);
  database.onclose = () => (connection = undefined);
  return database;
}

/** idb-keyval's own store, but with strict durability: "Saved" has to mean on disk. */
const table: UseStore = async (mode, work) => {
  connection ??= connect();
  const database = await connection.catch((error: unknown) => {
    connection = undefined;
    throw error;
  });
  return work(database.transaction(TABLE, mode, { durability: 'strict' }).objectStore(TABLE));
};

const otherTabs = new BroadcastChannel(DATABASE);
let persistence: Promise<unknown> | undefined;

export const deviceStorage: KeyValue = {
  getMany: (names) => getMany<string | undefined>(names, table),
  async setMany(entries) {
    await setMany(entries, table);
    // Asked once there is something to keep, as some browsers prompt for it.
    persistence ??= navigator.storage.persist().catch(() => false);
  },
  removeMany: (names) => delMany(names, table),
  keys: () => keys<string>(table),
  exclusive: async (name, work) => await navigator.locks.request(`${DATABASE}:${name}`, work),
  announce: (name) => otherTabs.postMessage(name),
  onAnnounce: (listener) =>
    otherTabs.addEventListener('message', (event: MessageEvent<string>) => listener(event.data)),
};
