import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { expoSharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await expoSharing.shareText('Booking TR-0042');

  expect(share).toHaveBeenCalledWith({ message: 'Booking TR-0042' });
});

it('declares the PDF type to both platforms', async () => {
  await expoSharing.sharePdf('file:///TR-0042.pdf', 'Voucher');

  expect(shareAsync).toHaveBeenCalledWith('file:///TR-0042.pdf', {
    dialogTitle: 'Voucher',
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
