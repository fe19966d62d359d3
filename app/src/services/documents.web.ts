import { getDocumentAsync } from 'expo-document-picker';
import { checkImportSize, type NamedFile } from './documentRules';

export async function pickDocument(): Promise<NamedFile | null> {
  const picked = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!picked?.file) return null;
  URL.revokeObjectURL(picked.uri);
  checkImportSize(picked.file.size);
  return { name: picked.name, bytes: await picked.file.arrayBuffer() };
}

const sharedUrls: string[] = [];

export function discardSharedDocuments(): void {
  for (const url of sharedUrls.splice(0)) URL.revokeObjectURL(url);
}

/** A browser saves the file as a download. */
export async function shareDocument({ name, bytes }: NamedFile, mimeType: string): Promise<void> {
  const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  sharedUrls.push(href);
  Object.assign(document.createElement('a'), { href, download: name }).click();
}
