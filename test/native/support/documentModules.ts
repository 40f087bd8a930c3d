import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { createBlankPdf } from '../../fakes/fakePdf';
import { createUppercaseUuid, isIos, sandbox } from './sandbox';

/** The native half of react-native-html-to-pdf. Its pages are blank. */
export const HtmlToPdf = {
  convert: jest.fn(async ({ html, width, height }: any) => {
    const fileName = isIos
      ? `${createUppercaseUuid()}-412-0000001F2A3B4C5D.pdf`
      : `PDF_${randomUUID()}7731.pdf`;
    const filePath = path.join(sandbox.temporary, fileName);
    writeFileSync(
      filePath,
      createBlankPdf({ html, widthPoints: width, heightPoints: height }),
    );
    return { filePath };
  }),
};

export const RNShare = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(async (_options: any) => ({ success: true, message: '' })),
};

export const RNPrint = {
  print: jest.fn(async ({ jobName }: any) => jobName),
};

/** The library's JavaScript sends `urls` to iOS and `url` to Android. */
export function getLastShare() {
  const [{ url, urls, type }] = RNShare.open.mock.lastCall;
  return { uri: isIos ? urls[0] : url, type };
}
