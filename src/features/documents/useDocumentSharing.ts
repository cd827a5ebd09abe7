import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { uploadDocument } from '@/api/documents';
import { ApiError, ConnectionError } from '@/api/errors';
import type { Booking, DocumentKind } from '@/api/types';
import { useDeviceServices } from '@/services/DeviceServicesContext';
import { useIsOnline } from '@/store/connectivity';
import { rejectIfSessionEnds, SessionEndedError } from '@/store/session';
import { showFailure } from '@/store/snackbar';
import { showError } from '@/utils/errorMessages';

import { getFileName, storeDocument } from './storedDocuments';
import { useDocumentHtml } from './useDocumentHtml';

interface DocumentSharing {
  shareDocument(kind: DocumentKind): void;
  /** The document that is being generated. Its upload continues after this returns to null. */
  pendingKind: DocumentKind | null;
}

/** Generates a PDF, keeps it on the device, and then shares and uploads it at the same time. */
export function useDocumentSharing(booking: Booking): DocumentSharing {
  const { t } = useTranslation();
  const { print, fileStorage, sharing } = useDeviceServices();
  const isOnline = useIsOnline();
  const renderHtml = useDocumentHtml(booking);

  const upload = useMutation({
    // Uploads of one scope run in order, so a slow one cannot replace a newer document.
    scope: { id: `documents:${booking.id}` },
    mutationFn: async ({ kind, uri }: { kind: DocumentKind; uri: string }) => {
      const fileName = getFileName(kind, booking.code);
      const file = await fileStorage.createUploadPart(uri, fileName, 'application/pdf');
      await uploadDocument(booking.id, kind, file);
    },
  });

  async function shareAndUpload(kind: DocumentKind, uri: string): Promise<void> {
    const dialogTitle = `${t(`documents.${kind}.title`)} ${booking.code}`;
    // The outcome is reported after the share sheet closes, because the sheet would hide it.
    const [uploadResult, shareResult] = await Promise.allSettled([
      isOnline && upload.mutateAsync({ kind, uri }),
      sharing.sharePdf(uri, dialogTitle),
    ]);
    if (shareResult.status === 'rejected') {
      showFailure(t('documents.shareFailed'));
    } else if (!isOnline || uploadResult.status === 'rejected') {
      showFailure(t('documents.uploadFailed'));
    }
  }

  const generation = useMutation({
    mutationFn: async (kind: DocumentKind) => {
      const markup = await rejectIfSessionEnds(renderHtml(kind));
      if (markup === null) {
        showFailure(t(`documents.${kind}.unavailableOffline`));
        return;
      }
      const temporaryUri = await rejectIfSessionEnds(print.printToFile(markup));
      void shareAndUpload(kind, await storeDocument(fileStorage, kind, booking.code, temporaryUri));
    },
    onError: (error) =>
      [ApiError, ConnectionError, SessionEndedError].some((type) => error instanceof type)
        ? showError(error)
        : showFailure(t('documents.generationFailed')),
  });

  return {
    shareDocument: generation.mutate,
    pendingKind: generation.isPending ? generation.variables : null,
  };
}
