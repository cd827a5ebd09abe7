import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import type { SharingService } from '../types';

export const expoSharing: SharingService = {
  async shareText(message) {
    await Share.share({ message });
  },
  sharePdf(uri, dialogTitle) {
    // Android reads `mimeType` and iOS reads `UTI`.
    return shareAsync(uri, { dialogTitle, mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
