import '@/i18n';

import type { FileStorageService } from '@/services/types';

import { deleteStoredDocuments, storeDocument } from './storedDocuments';

function createFileStorage(fileNames: Set<string>): FileStorageService {
  return {
    storeDocument: async (uri, fileName) => {
      fileNames.add(fileName);
      return uri;
    },
    deleteDocument: async (fileName) => void fileNames.delete(fileName),
    deleteAllDocuments: jest.fn(),
    createUploadPart: jest.fn(),
  };
}

it('replaces a document that was generated in another language', async () => {
  const fileNames = new Set(['Contrato-TR-0001.pdf', 'Voucher-TR-0001.pdf']);

  await storeDocument(createFileStorage(fileNames), 'contract', 'TR-0001', 'file:///new.pdf');

  expect([...fileNames]).toEqual(['Voucher-TR-0001.pdf', 'Contract-TR-0001.pdf']);
});

it('deletes the documents of one booking only', async () => {
  const fileNames = new Set(['Contrato-TR-0001.pdf', 'Voucher-TR-0001.pdf', 'Voucher-TR-0002.pdf']);

  await deleteStoredDocuments(createFileStorage(fileNames), { code: 'TR-0001' });

  expect([...fileNames]).toEqual(['Voucher-TR-0002.pdf']);
});
