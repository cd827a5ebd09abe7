import type { UploadPart } from '@/services/types';

import { createFileForm } from './fileForm';
import { sendRequest } from './http';
import type { Company, Schemas } from './types';

export const LOGO_MIME_TYPE = 'image/png';

export function fetchCompany(): Promise<Company> {
  return sendRequest('get', '/company', {});
}

export function updateCompany(body: Schemas['CompanyPatch']): Promise<Company> {
  return sendRequest('patch', '/company', { body });
}

/** A data URI, because the route needs the bearer token and a PDF must embed its images. */
export async function fetchLogoDataUri(): Promise<string> {
  const body: unknown = await sendRequest('get', '/company/logo', { responseType: 'arraybuffer' });
  const characters = Array.from(new Uint8Array(body as ArrayBuffer), (byte) =>
    String.fromCharCode(byte),
  );
  return `data:${LOGO_MIME_TYPE};base64,${btoa(characters.join(''))}`;
}

export function uploadLogo(file: UploadPart): Promise<Company> {
  return sendRequest('put', '/company/logo', { body: createFileForm(file) });
}

export function deleteLogo(): Promise<Company> {
  return sendRequest('delete', '/company/logo', {});
}
