import { File, Paths } from 'expo-file-system';

import { expoFileStorage } from './fileStorage';

// The jest-expo preset backs expo-file-system with an in-memory file system.

function createTemporaryFile(content: string) {
  const file = new File(Paths.cache, `${content}.pdf`);
  file.create({ overwrite: true });
  file.write(content);
  return file.uri;
}

function storeDocument(fileName: string, content = 'content') {
  return expoFileStorage.storeDocument(createTemporaryFile(content), fileName);
}

afterEach(() => expoFileStorage.deleteAllDocuments());

it('stores a document under its file name', async () => {
  const uri = await storeDocument('TR-0042.pdf');

  expect(uri).toBe(new File(Paths.document, 'documents', 'TR-0042.pdf').uri);
});

it('leaves no temporary file behind', async () => {
  const temporaryUri = createTemporaryFile('voucher');

  await expoFileStorage.storeDocument(temporaryUri, 'TR-0042.pdf');

  expect(new File(temporaryUri).exists).toBe(false);
});

it('replaces a document of the same name', async () => {
  await storeDocument('TR-0042.pdf', 'first');

  const uri = await storeDocument('TR-0042.pdf', 'second');

  expect(await new File(uri).text()).toBe('second');
});

it('deletes only the named document', async () => {
  const uris = [await storeDocument('TR-0001.pdf'), await storeDocument('TR-0002.pdf')];

  await expoFileStorage.deleteDocument('TR-0001.pdf');

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, true]);
});

it('accepts the deletion of a missing document', async () => {
  await expect(expoFileStorage.deleteDocument('TR-9999.pdf')).resolves.toBeUndefined();
});

it('deletes all documents', async () => {
  const uris = [await storeDocument('TR-0001.pdf'), await storeDocument('TR-0002.pdf')];

  await expoFileStorage.deleteAllDocuments();

  expect(uris.map((uri) => new File(uri).exists)).toEqual([false, false]);
});

it('describes an upload by its URI', async () => {
  const part = await expoFileStorage.createUploadPart('file:///logo', 'logo.png', 'image/png');

  expect(part).toEqual({ uri: 'file:///logo', name: 'logo.png', type: 'image/png' });
});
