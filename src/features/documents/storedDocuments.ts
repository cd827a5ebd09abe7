import { t } from 'i18next';

import type { DocumentKind } from '@/api/types';
import { getLanguage, languages } from '@/i18n/language';
import type { FileStorageService } from '@/services/types';

/** The recipient sees the file name, so it is translated. */
export function getFileName(kind: DocumentKind, code: string, language = getLanguage()): string {
  return `${t(`documents.${kind}.fileName`, { lng: language })}-${code}.pdf`;
}

async function deleteInAllLanguages(
  fileStorage: FileStorageService,
  kind: DocumentKind,
  code: string,
): Promise<void> {
  for (const language of languages) {
    await fileStorage.deleteDocument(getFileName(kind, code, language));
  }
}

/** Keeps the PDF at `temporaryUri` as the booking's only document of this `kind`. */
export async function storeDocument(
  fileStorage: FileStorageService,
  kind: DocumentKind,
  code: string,
  temporaryUri: string,
): Promise<string> {
  await deleteInAllLanguages(fileStorage, kind, code);
  return fileStorage.storeDocument(temporaryUri, getFileName(kind, code));
}

export async function deleteStoredDocuments(
  fileStorage: FileStorageService,
  { code }: { code: string },
): Promise<void> {
  await deleteInAllLanguages(fileStorage, 'voucher', code);
  await deleteInAllLanguages(fileStorage, 'contract', code);
}
