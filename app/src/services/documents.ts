import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { checkImportSize, type NamedFile } from './documentRules';

/** Lets the member choose a file. Any kind may be picked, since apps label CSV files every which way. */
export async function pickDocument(): Promise<NamedFile | null> {
  const picked = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
  if (!picked) return null;
  const copy = new File(picked.uri);
  try {
    checkImportSize(copy.size);
    return { name: picked.name, bytes: (await copy.bytes()).buffer };
  } finally {
    copy.delete();
  }
}

const exportsFolder = () => new Directory(Paths.cache, 'exports');

/** Android's share sheet returns before the other app has read the file, so it is removed later. */
export function discardSharedDocuments(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}

export async function shareDocument({ name, bytes }: NamedFile, mimeType: string): Promise<void> {
  const folder = exportsFolder();
  folder.create({ idempotent: true });
  const file = new File(folder, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await shareAsync(file.uri, { mimeType });
}
