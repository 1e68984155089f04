import { removal, type LedgerRecord } from '@tithe/ledger/records';
import { ApiError } from '@/helpers/api/api-error';
import { editCommit, restoreCommit } from '@/helpers/storage/commits';
import { LEDGER_LOCK, LedgerStore } from '@/helpers/storage/ledger-store';
import { eraseStorage } from '@/helpers/storage/recovery';
import { type Choice } from '@/helpers/sync/join';
import { Crash } from '../../doubles/phone-storage';
import { byKey, Device } from '../device';
import * as drafts from '../drafts';
import { StandInServer } from '../stand-in-server';
import { Network } from './network';
import { textOf, Witness } from './witness';

const STEPS = 220;
const SKEWS = [0, 0, 3, -3, 90_000, -90_000, 40 * drafts.DAY, -40 * drafts.DAY];

/** A choice of terms drops the other set on purpose, so the witness follows entries alone. */
const isEntry = ({ kind }: LedgerRecord) => kind !== 'settings' && kind !== 'period';

function mulberry32(seed: number) {
  return () => {
    seed = (seed + 0x6d2b79f5) | 0;
    let bits = Math.imul(seed ^ (seed >>> 15), 1 | seed);
    bits = (bits + Math.imul(bits ^ (bits >>> 7), 61 | bits)) ^ bits;
    return ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Three devices and one account, through a run of events that the seed alone decides. */
class History {
  private readonly devices = [new Device(), new Device(), new Device()];
  private readonly network = new Network();
  private readonly witness = new Witness();
  private readonly choices = new Map<Device, Choice>();
  private readonly files: LedgerRecord[][] = [];
  private readonly replaced: [Device, Record<string, LedgerRecord>][] = [];
  private server = this.newServer();
  private restoreServer = this.server.backUp();
  private userId = 'user';
  private time = drafts.NOW;
  private serial = 0;
  private busy = 0;
  private surprise: unknown;

  constructor(private readonly random: () => number) {}

  async play() {
    const skews = this.devices.map(() => this.pick(SKEWS));
    for (const device of this.devices) {
      this.watch(device);
      await this.onboard(device);
    }
    for (const device of this.devices) if (this.random() < 0.8) this.signIn(device);
    const events = Object.values(this.events()).flatMap(([weight, event]) =>
      Array(weight).fill(event),
    );
    for (let step = 0; step < STEPS; step++) {
      this.time += this.pick([0, 1, 3, 60_000]);
      this.devices.forEach((device, index) => (device.clock = this.time + skews[index]));
      await this.pick(events)(this.pick(this.devices)).catch((error) => this.expect(error));
      await this.settle();
    }
    await this.calmDown();
    await this.judge();
  }

  private events(): Record<string, [weight: number, (device: Device) => Promise<unknown>]> {
    return {
      message: [220, async () => this.deliver(this.random() < 0.85)],
      sync: [60, async (device) => this.sync(device, device.engine)],
      secondTab: [10, async (device) => this.sync(device, this.secondTab(device))],
      edit: [60, (device) => this.change(device, (held) => this.edit(device, held))],
      crash: [8, async ({ storage }) => (storage.crashAt = storage.writes + this.below(7))],
      saveCopy: [3, (device) => this.saveCopy(device)],
      openCopy: [3, (device) => this.openCopy(device)],
      signIn: [
        12,
        async (device) => (!device.account || this.random() < 0.1) && this.signIn(device),
      ],
      signOut: [2, (device) => device.signOut()],
      erase: [1, (device) => this.erase(device)],
      backUpServer: [2, async () => (this.restoreServer = this.server.backUp())],
      restoreServer: [1, () => this.loseCloud(this.restoreServer)],
      deleteAccount: [1, async () => this.random() < 0.3 && this.deleteAccount()],
    };
  }

  private below(limit: number) {
    return Math.floor(this.random() * limit);
  }

  private pick<T>(items: readonly T[]) {
    return items[this.below(items.length)];
  }

  private newServer() {
    return Object.assign(new StandInServer(), { pageSize: 4 });
  }

  private async onboard(device: Device) {
    await device.onboard(this.pick(['EUR', 'EUR', 'ILS']), { percentage: this.pick([10, 20]) });
  }

  private signIn(device: Device) {
    this.choices.delete(device);
    device.signIn(this.network.through(this.server.connect()), this.userId);
  }

  private secondTab(device: Device) {
    const store = this.watchStore(device, new LedgerStore(device.storage, device.store.now));
    return device.account && device.newEngine(store);
  }

  private deliver(arrives: boolean) {
    const fate = arrives ? 'arrives' : this.pick(['lost', 'late'] as const);
    this.network.deliver(this.below(this.network.inFlight.length), fate);
  }

  private sync(device: Device, engine: Device['engine'] | undefined) {
    const { account } = device;
    if (!account || !engine) return;
    const choice = this.choices.get(device);
    this.choices.delete(device);
    engine.run(choice).then(
      (outcome) => {
        if (typeof outcome === 'string' || device.account !== account) return;
        const answers: Choice[] =
          outcome.about === 'records'
            ? ['merge', 'merge', 'replace']
            : ['deviceTerms', 'cloudTerms'];
        this.choices.set(device, this.pick(answers));
      },
      (error) => {
        if (error.code === 'account_deleted' && device.account === account) {
          device.account = undefined;
        }
        this.expect(error);
      },
    );
  }

  private expect(error: unknown) {
    if (!(error instanceof ApiError || error instanceof Crash)) this.surprise ??= error;
  }

  private edit(device: Device, held) {
    const [id, mark] = [`id-${this.below(3)}`, ++this.serial];
    const draft = this.pick([
      drafts.person(id, `Person ${mark}`),
      drafts.income(id, mark),
      drafts.income(`new-${mark}`, mark),
      drafts.pledge(id, id, mark),
      drafts.payment(id, id, id, mark),
      drafts.reminder(id, `Reminder ${mark}`),
      this.pick([
        drafts.settings(this.pick(['EUR', 'USD'])),
        drafts.firstPeriod({ openingMinor: mark }),
        drafts.laterPeriod('2027-02-01', this.pick([10, 20])),
      ]),
    ]);
    const removable =
      held.find(draft)?.deleted === false && !['settings', 'first'].includes(draft.id);
    const deletes = removable && this.random() < 0.4;
    return editCommit(held, [deletes ? removal(draft) : draft], device.clock);
  }

  /** A user's edit, shown to the witness. */
  private async change(device: Device, plan) {
    let edits: [LedgerRecord | undefined, LedgerRecord][] = [];
    await device.store.commit((held) => {
      const commit = plan(held);
      edits = commit.put.filter(isEntry).map((after) => [held.find(after), after]);
      for (const [, after] of edits) this.witness.attempted(after);
      return commit;
    });
    for (const [before, after] of edits) this.witness.acknowledge(before, after);
  }

  private async saveCopy(device: Device) {
    const records = Object.values(await device.records()).filter((record) => !record.deleted);
    this.files.push(records.map(({ unsent, ...record }) => record));
  }

  private async openCopy(device: Device) {
    const file = this.pick(this.files);
    if (!file) return;
    if (device.account) {
      return this.change(device, (held) => restoreCommit(held, file, true, device.clock));
    }
    await device.restore(file);
  }

  private async erase(device: Device) {
    await this.giveUp(device);
    device.account = undefined;
    device.storage.crashAt = Infinity;
    await eraseStorage(device.storage);
    await this.onboard(device);
  }

  private async copies(except?: Device) {
    const others = this.devices.filter((device) => device !== except);
    return Promise.all(others.map((device) => device.records()));
  }

  private async giveUp(device: Device, copy?: Record<string, LedgerRecord>) {
    const others = [byKey(this.server.records()), ...(await this.copies(device))];
    this.witness.discarded(copy ?? (await device.records()), others);
  }

  private async loseCloud(lose: () => void) {
    const before = byKey(this.server.records());
    lose();
    this.witness.discarded(before, [byKey(this.server.records()), ...(await this.copies())]);
  }

  private async deleteAccount() {
    await this.loseCloud(() => this.server.deleteAccount());
    this.userId += '+';
    this.server = this.newServer();
    this.restoreServer = this.server.backUp();
  }

  /** Counts the work under way on a device's storage. */
  private watchStorage({ storage }: Device) {
    const { exclusive } = storage;
    storage.exclusive = (name, work) => {
      if (name !== LEDGER_LOCK) return exclusive(name, work);
      this.busy++;
      return exclusive(name, work).finally(() => this.busy--);
    };
  }

  /** Notes the ledgers that the user replaces, and any that loses its settings or periods. */
  private watchStore(device: Device, store: LedgerStore) {
    const commit = store.commit.bind(store);
    store.commit = (plan) =>
      commit((held) => {
        const planned = plan(held);
        if (planned?.replace && planned.undo) this.replaced.push([device, byKey(held.all())]);
        return planned;
      });
    store.subscribe(({ overview }) => {
      if (!overview && device.account) this.expect(new Error('A ledger reads as never set up'));
    });
    return store;
  }

  private watch(device: Device) {
    this.watchStorage(device);
    this.watchStore(device, device.store);
  }

  /** Lets every device run until it waits for the network, and restarts those that crashed. */
  private async settle() {
    do await new Promise(setImmediate);
    while (this.busy > 0);
    for (const device of this.devices) {
      if (device.storage.writes <= device.storage.crashAt) continue;
      device.restart();
      this.watch(device);
    }
    for (const [device, copy] of this.replaced.splice(0)) await this.giveUp(device, copy);
    if (this.surprise) throw this.surprise;
  }

  private async drain() {
    await this.settle();
    for (let messages = 0; this.network.inFlight.length > 0; messages++) {
      if (messages > 5_000) throw new Error('A sync never ends');
      this.deliver(true);
      await this.settle();
    }
  }

  /** Nothing fails any more. Everybody signs in, and syncs three times. */
  private async calmDown() {
    for (const { storage } of this.devices) storage.crashAt = Infinity;
    await this.drain();
    for (const device of this.devices) {
      if (device.account?.userId !== this.userId) this.signIn(device);
    }
    for (const device of [...this.devices, ...this.devices, ...this.devices]) {
      do {
        this.sync(device, device.engine);
        await this.drain();
      } while (this.choices.has(device));
    }
  }

  private async judge() {
    const cloud = byKey(this.server.records());
    for (const device of this.devices) {
      device.restart();
      const copy = await device.records();
      for (const key of Object.keys({ ...cloud, ...copy })) {
        if (textOf(copy[key]) === textOf(cloud[key])) continue;
        throw new Error(`Apart: a device has ${textOf(copy[key])} for ${textOf(cloud[key])}`);
      }
    }
    this.witness.check(cloud);
  }
}

/** Rejects, naming the seed, if the devices end apart or an acknowledged edit is lost. */
export async function playHistory(seed: number) {
  try {
    await new History(mulberry32(seed)).play();
  } catch (error) {
    throw new Error(`Seed ${seed}. ${error.message}`, { cause: error });
  }
}
