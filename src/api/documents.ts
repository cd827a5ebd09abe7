import type { UploadPart } from '@/services/types';

import { createFileForm } from './fileForm';
import { sendRequest } from './http';
import type { DocumentKind, Schemas } from './types';

/** Replaces the booking's stored document of this `kind`. */
export function uploadDocument(
  bookingId: string,
  kind: DocumentKind,
  file: UploadPart,
): Promise<Schemas['Document']> {
  return sendRequest('put', '/bookings/{id}/documents/{kind}', {
    path: { id: bookingId, kind },
    body: createFileForm(file),
  });
}
