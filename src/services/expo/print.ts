import { printToFileAsync } from 'expo-print';

import type { PrintService } from '../types';

const A4_SIZE_POINTS = { width: 595, height: 842 };
/** 14 mm. Only iOS reads this option; Android takes its margins from the document's `@page` rule. */
const MARGIN_POINTS = 40;

export const expoPrint: PrintService = {
  async printToFile(html) {
    const { uri } = await printToFileAsync({
      html,
      ...A4_SIZE_POINTS,
      margins: {
        top: MARGIN_POINTS,
        right: MARGIN_POINTS,
        bottom: MARGIN_POINTS,
        left: MARGIN_POINTS,
      },
    });
    return uri;
  },
};
