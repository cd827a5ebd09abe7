import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** 14 mm. Only iOS reads this option; Android takes its margins from the document's `@page` rule. */
const MARGIN_POINTS = 40;

export const expoPrint: PrintService = {
  // Expo Go on Android prints outside the directories that the project may access, so the PDF
  // cannot be moved. It is written again from its base64 text.
  async printToFile(html) {
    const { uri, base64 = '' } = await printToFileAsync({
      html,
      base64: true,
      // Android would otherwise apply the phone's font scale to the client's document.
      textZoom: 100,
      ...A4_SIZE_POINTS,
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
    });
    const printedFile = new File(uri);
    const copy = new File(Paths.cache, printedFile.name);
    copy.write(base64, { encoding: 'base64' });
    // `exists` is false for a file that the app may not access.
    if (printedFile.exists) printedFile.delete();
    return copy.uri;
  },
};
