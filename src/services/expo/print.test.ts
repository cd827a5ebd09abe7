import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { expoPrint } from './print';

const PRINTED_URI = 'file:///cache/Print/1.pdf';

jest.mock('expo-print', () => ({
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf', base64: 'JVBERg==' })),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn(), Paths: { cache: 'file:///cache' } }));

function mockFiles({ isPrintedFileAccessible = true } = {}) {
  const printedFile = { name: '1.pdf', exists: isPrintedFileAccessible, delete: jest.fn() };
  const copy = { uri: 'file:///cache/1.pdf', write: jest.fn() };
  jest
    .mocked(File)
    .mockImplementation((uri) => (uri === PRINTED_URI ? printedFile : copy) as unknown as File);
  return { printedFile, copy };
}

it('prints the HTML on A4 pages with margins, at a fixed text size', async () => {
  mockFiles();
  await expoPrint.printToFile('<p>Voucher</p>');

  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Voucher</p>',
    base64: true,
    textZoom: 100,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
});

it('returns a copy of the PDF in the cache directory', async () => {
  const { copy } = mockFiles();

  expect(await expoPrint.printToFile('<p>Voucher</p>')).toBe(copy.uri);
  expect(copy.write).toHaveBeenCalledWith('JVBERg==', { encoding: 'base64' });
});

it('deletes the printed file', async () => {
  const { printedFile } = mockFiles();
  await expoPrint.printToFile('<p>Voucher</p>');

  expect(printedFile.delete).toHaveBeenCalled();
});

it('leaves a printed file that it may not access', async () => {
  const { printedFile } = mockFiles({ isPrintedFileAccessible: false });
  await expoPrint.printToFile('<p>Voucher</p>');

  expect(printedFile.delete).not.toHaveBeenCalled();
});
