import { Directory, File, Paths } from 'expo-file-system';

import type { FileStorageService } from '../types';

function getDocumentsDirectory(): Directory {
  return new Directory(Paths.document, 'documents');
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const expoFileStorage: FileStorageService = {
  async storeDocument(temporaryUri, fileName) {
    const directory = getDocumentsDirectory();
    directory.create({ idempotent: true });
    const destination = new File(directory, fileName);
    await new File(temporaryUri).move(destination, { overwrite: true });
    return destination.uri;
  },
  async deleteDocument(fileName) {
    deleteIfExists(new File(getDocumentsDirectory(), fileName));
  },
  async deleteAllDocuments() {
    deleteIfExists(getDocumentsDirectory());
  },
  async createUploadPart(uri, fileName, mimeType) {
    return { uri, name: fileName, type: mimeType };
  },
};
