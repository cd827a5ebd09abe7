import type { FileStorageService } from '@/services/types';

import type { PreviewState } from '../previewState';

/** Files are `blob:` URLs, which last until the page reloads. */
export function createFakeFileStorage(state: PreviewState): FileStorageService {
  return {
    async storeDocument(temporaryUri, fileName) {
      state.storedDocuments[fileName] = temporaryUri;
      return temporaryUri;
    },
    async deleteDocument(fileName) {
      delete state.storedDocuments[fileName];
    },
    async deleteAllDocuments() {
      state.storedDocuments = {};
    },
    async createUploadPart(uri, fileName, mimeType) {
      const response = await fetch(uri);
      return new File([await response.blob()], fileName, { type: mimeType });
    },
  };
}
