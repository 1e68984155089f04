import { FILE_FORMAT, FILE_VERSION, type FileList } from './file-format';
import { paymentsOf, transactionsOf, type Ledger } from './ledger';
import { orderedPeriods } from './periods';
import { type Language, type LiveRecord } from './records';

const RECORDS_PER_PIECE = 250;

function line(record: LiveRecord, changes: object = {}): string {
  const named = record.kind !== 'period' && record.kind !== 'settings';
  return JSON.stringify({
    ...record,
    ...changes,
    id: named ? record.id : undefined,
    kind: undefined,
    deleted: undefined,
    unsent: undefined,
  });
}

/** The ledger file in small pieces of text, a record a line, so that a caller can pause. */
export function* ledgerFilePieces(ledger: Ledger, language: Language): Generator<string> {
  const { settings } = ledger;
  if (!settings) throw new Error('A ledger without settings has no file');
  const lists: Record<FileList, LiveRecord[]> = {
    periods: orderedPeriods(ledger),
    transactions: transactionsOf(ledger),
    people: [...ledger.people.values()],
    pledges: [...ledger.pledges.values()],
    payments: paymentsOf(ledger),
    reminders: [...ledger.reminders.values()],
  };
  yield `{\n"format": "${FILE_FORMAT}",\n"version": ${FILE_VERSION},\n`;
  yield `"settings": ${line(settings, { language })}`;
  for (const [name, records] of Object.entries(lists)) {
    yield `,\n"${name}": [`;
    for (let at = 0; at < records.length; at += RECORDS_PER_PIECE) {
      const lines = records.slice(at, at + RECORDS_PER_PIECE).map((record) => line(record));
      yield `${at === 0 ? '' : ','}\n${lines.join(',\n')}`;
    }
    yield '\n]';
  }
  yield '\n}\n';
}
