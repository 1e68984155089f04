import { type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const copies = (): Directory => new Directory(Paths.cache, 'copies');

export function removeExportedCopies(): void {
  const folder = copies();
  if (folder.exists) folder.delete();
}

/** Offers a file through the share sheet. It stays in the cache, as the receiver may read it late. */
export async function exportFile(name: string, pieces: string[]): Promise<void> {
  removeExportedCopies();
  copies().create();
  const file = new File(copies(), name);
  file.write(pieces.join(''));
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** Reads the picker's copy of a file, if `checkSize` lets it, and removes that copy. */
export async function bytesOf(
  picked: DocumentPickerAsset,
  checkSize: (bytes: number) => void,
): Promise<Uint8Array> {
  const file = new File(picked.uri);
  try {
    checkSize(file.size);
    return await file.bytes();
  } finally {
    file.delete();
  }
}
