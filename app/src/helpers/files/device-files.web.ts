import { type DocumentPickerAsset } from 'expo-document-picker';

const DOWNLOAD_GRACE_MS = 60_000;

/** A download belongs to the user: the app keeps no copy of it. */
export function removeExportedCopies(): void {}

export async function exportFile(name: string, pieces: string[]): Promise<void> {
  const href = URL.createObjectURL(new Blob(pieces, { type: 'application/json' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
}

export async function bytesOf(
  { file, uri }: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array> {
  URL.revokeObjectURL(uri);
  checkSize(file?.size ?? 0);
  return new Uint8Array((await file?.arrayBuffer()) ?? []);
}
