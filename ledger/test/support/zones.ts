import { runInThisContext } from 'node:vm';

/** Jest hands tests a copy of `process.env`; only the real one moves the clock's zone. */
const realEnvironment = runInThisContext('process').env;

const OFFSETS_IN_JANUARY = {
  'Pacific/Pago_Pago': -11,
  'Europe/Paris': 1,
  'Pacific/Kiritimati': 14,
};

/** Runs a block of tests far behind UTC, near it and far ahead of it. */
export function inEachZone(block: () => void) {
  describe.each(Object.entries(OFFSETS_IN_JANUARY))('in %s', (zone, hours) => {
    const before = realEnvironment.TZ;
    beforeAll(() => {
      realEnvironment.TZ = zone;
      expect(new Date(2027, 0, 6).getTimezoneOffset()).toBe(-60 * hours);
    });
    afterAll(() => {
      if (before === undefined) delete realEnvironment.TZ;
      else realEnvironment.TZ = before;
    });
    block();
  });
}
