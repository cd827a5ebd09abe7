import type { UploadPart } from '@/services/types';

/** The multipart body of an upload route. */
export function createFileForm(file: UploadPart): FormData {
  const form = new FormData();
  // React Native's FormData also accepts a URI part, which the DOM typings do not declare.
  form.append('file', file as Blob);
  return form;
}
