import { checkFileSize, readLedgerFile } from '@tithe/ledger/file-reader';
import { ledgerFilePieces } from '@tithe/ledger/file-writer';
import { type Ledger } from '@tithe/ledger/ledger';
import { pacer, slicesOf } from '@tithe/ledger/pace';
import { type Language, type LiveRecord } from '@tithe/ledger/records';
import { Refusal } from '@tithe/ledger/refusal';
import { Gunzip, Gzip, strToU8, ZipPassThrough } from 'fflate';

/** A backup is the ledger file, gzipped. Both directions work in slices and yield between them. */

/** A third quicker than the default level, for a backup 6% larger. */
const LEVEL = 2;
/** Gzip ends with the content's CRC-32 and its length, four bytes each. */
const TRAILER_BYTES = 8;

function joined(parts: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let at = 0;
  for (const part of parts) {
    whole.set(part, at);
    at += part.length;
  }
  return whole;
}

/** Refuses a ledger whose file would be too large to open again. */
export async function packBackup(ledger: Ledger, language: Language): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  const gzip = new Gzip({ level: LEVEL }, (part) => parts.push(part));
  const pause = pacer();
  let size = 0;
  for (const piece of ledgerFilePieces(ledger, language)) {
    for (const slice of slicesOf(strToU8(piece))) {
      checkFileSize((size += slice.length));
      await pause();
      gzip.push(slice);
    }
  }
  gzip.push(new Uint8Array(), true);
  return joined(parts);
}

async function inflate(backup: Uint8Array): Promise<Uint8Array> {
  const parts: Uint8Array[] = [];
  // Gunzip ignores the checksum, so one flipped bit could pass as another amount. This sums it.
  const content = new ZipPassThrough('');
  content.ondata = (_, part) => parts.push(part);
  const gunzip = new Gunzip((part, final) => {
    content.push(part, final);
    checkFileSize(content.size);
  });
  const pause = pacer();
  for (const slice of slicesOf(backup)) {
    await pause();
    gunzip.push(slice);
  }
  gunzip.push(new Uint8Array(), true);
  const trailer = new DataView(Uint8Array.from(backup.subarray(-TRAILER_BYTES)).buffer);
  const sound =
    trailer.getUint32(0, true) === content.crc >>> 0 && trailer.getUint32(4, true) === content.size;
  if (!sound) throw new Refusal('fileCutOff');
  return joined(parts);
}

/** Checks a whole backup and gives its records, or throws a refusal that names the fault. */
export async function unpackBackup(backup: Uint8Array, today: string): Promise<LiveRecord[]> {
  const file = await inflate(backup).catch((error: unknown) => {
    throw error instanceof Refusal ? error : new Refusal('fileCutOff');
  });
  return readLedgerFile(file, today);
}
