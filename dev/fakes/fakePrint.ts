import type { PrintService } from '@/services/types';

import type { PreviewState } from '../previewState';

export function createFakePrint(state: PreviewState): PrintService {
  return {
    async printToFile(html) {
      const response = await fetch(state.printServerUrl, { method: 'POST', body: html });
      if (!response.ok) {
        throw new Error(`The print server answered ${response.status}: ${await response.text()}`);
      }
      return URL.createObjectURL(await response.blob());
    },
  };
}
