import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { findCaller } from '../src/auth/sessions';
import { pull } from '../src/sync/pull';
import { ENGINES } from './support/databases';
import { byKey, person, pushAll, times } from './support/records';
import { serverForAll } from './support/suite';
import { newAccount } from './support/test-server';

describe.each(ENGINES)('a page of several slices, on %s', (engine) => {
  const server = serverForAll(engine);
  const records = times(2_500, (index) => person(`p${index}`, 10, { name: 'קופת צדקה' }));

  /** A page whose first slice has been measured, and none read. */
  async function begun() {
    const account = newAccount();
    const [phone, tablet] = [await server.signIn(account), await server.signIn(account)];
    await pushAll(phone, records);
    const page = await pull(server.database(), await findCaller(server.db(), tablet.token), '');
    expect(page).toBeInstanceOf(Readable);
    return { phone, tablet, page };
  }

  test('leaves to the next page what changes meanwhile, even a whole slice', async () => {
    const { phone, tablet, page } = await begun();
    const edits = records.slice(0, 2_100).map((record) => ({ ...record, updatedAt: 11 }));
    await pushAll(phone, edits);
    const answer = JSON.parse(await text(page));
    expect(byKey(answer.records)).toEqual(byKey(records.slice(2_100)));
    expect(byKey((await tablet.pull(answer.cursor)).records)).toEqual(byKey(edits));
  });

  test('breaks off if the account is deleted meanwhile', async () => {
    const { phone, page } = await begun();
    await phone.ask('DELETE', '/me');
    await expect(text(page)).rejects.toMatchObject({ code: 'account_deleted' });
  });

  test.each([2, 3, 4, 5, 6])('is never taken for whole when query %i fails', async (failing) => {
    const { tablet } = await begun();
    const executor = server.db().getExecutor();
    const provide = executor.provideConnection.bind(executor);
    let ran = 0;
    const spy = jest
      .spyOn(executor, 'provideConnection')
      .mockImplementation((use) =>
        ++ran === failing ? Promise.reject(new Error()) : provide(use),
      );
    const failure = await tablet.pull().catch((error) => error);
    spy.mockRestore();
    expect(['server_error', 'ECONNRESET']).toContain(failure.code);
    expect((await tablet.pull()).records).toHaveLength(records.length);
  });
});
