import type { SharingService } from '@/services/types';

import type { PreviewState, SharedItem } from '../previewState';

function createShareSheetContent(item: SharedItem): HTMLElement[] {
  if (item.type === 'text') {
    return [Object.assign(document.createElement('p'), { textContent: item.message })];
  }
  return [
    Object.assign(document.createElement('h1'), { textContent: item.dialogTitle }),
    Object.assign(document.createElement('iframe'), {
      src: `${item.uri}#toolbar=0&view=FitH`,
      title: item.dialogTitle,
    }),
    Object.assign(document.createElement('a'), {
      href: item.uri,
      target: '_blank',
      textContent: `Open ${item.fileName ?? 'PDF'} in a new tab`,
    }),
  ];
}

/** Resolves when the sheet closes. Its styles are in dev/public/index.html. */
function showShareSheet(item: SharedItem): Promise<void> {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'share-sheet' });
  const closeButton = Object.assign(document.createElement('button'), { textContent: 'Close' });
  closeButton.addEventListener('click', () => dialog.close());
  dialog.append(...createShareSheetContent(item), closeButton);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}

export function createFakeSharing(state: PreviewState): SharingService {
  async function shareItem(item: SharedItem): Promise<void> {
    state.sharedItems.push(item);
    if (state.showsShareSheet) await showShareSheet(item);
  }

  return {
    shareText: (message) => shareItem({ type: 'text', message }),
    sharePdf(uri, dialogTitle) {
      const { storedDocuments } = state;
      const fileName = Object.keys(storedDocuments).find((name) => storedDocuments[name] === uri);
      return shareItem({ type: 'pdf', uri, fileName, dialogTitle });
    },
  };
}
