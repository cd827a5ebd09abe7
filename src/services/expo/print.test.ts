import { printToFileAsync } from 'expo-print';

import { expoPrint } from './print';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/print.pdf', numberOfPages: 1 })),
}));

it('prints the HTML on A4 pages with margins', async () => {
  await expoPrint.printToFile('<p>Voucher</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Voucher</p>',
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('returns the URI of the PDF', async () => {
  expect(await expoPrint.printToFile('<p>Voucher</p>')).toBe('file:///cache/print.pdf');
});
