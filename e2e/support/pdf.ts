import { extractText } from 'unpdf';

export interface PdfContent {
  bytes: Buffer;
  /** The text of all pages, with each run of white space reduced to one space. */
  text: string;
  pageTexts: string[];
}

export async function parsePdf(bytes: Buffer): Promise<PdfContent> {
  const { text: rawPageTexts } = await extractText(new Uint8Array(bytes));
  const pageTexts = rawPageTexts.map((pageText) => pageText.replace(/\s+/g, ' ').trim());
  return { bytes, text: pageTexts.join(' '), pageTexts };
}
