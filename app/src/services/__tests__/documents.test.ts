import { MAX_IMPORT_BYTES } from '@coachfit/core';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { discardSharedDocuments, pickDocument, shareDocument } from '../documents';

function pickNext(content) {
  const copy = new File('file:///cache/picked');
  copy.write(content);
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: 'strong.csv' }] });
  return copy;
}

test('a picked file is read as it is, and the picker’s copy removed', async () => {
  const copy = pickNext('\ufeffDate,Poids é');
  const { name, bytes } = await pickDocument();
  expect([name, Buffer.from(bytes).toString()]).toEqual(['strong.csv', '\ufeffDate,Poids é']);
  expect(copy.exists).toBe(false);
  expect(await pickDocument()).toBeNull();
});

test('a file over the limit is refused on the phone', async () => {
  const copy = pickNext(Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await expect(pickDocument()).rejects.toThrow('over 25 MB');
  expect(copy.exists).toBe(false);
});

test('an export goes to the share sheet as a file, which is discarded later', async () => {
  await shareDocument({ name: 'food.csv', bytes: new Uint8Array([65, 44, 66]).buffer }, 'text/csv');
  const [[uri, options]] = shareAsync.mock.calls;
  expect([await new File(uri).text(), options]).toEqual(['A,B', { mimeType: 'text/csv' }]);
  discardSharedDocuments();
  expect(new File(uri).exists).toBe(false);
});
