import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfRenderer } from '../DeviceServices';
import { deletePartialPdfs } from './deleteTemporaryFiles';

export const nativePdfRenderer: PdfRenderer = {
  async renderPdf({ html, widthPoints, heightPoints }) {
    try {
      // No `directory`: on Android that option selects external storage.
      const { filePath } = await generatePDF({
        html,
        width: widthPoints,
        height: heightPoints,
        // iOS defaults to 10 points of padding on a beige page.
        padding: 0,
        bgColor: '#FFFFFF',
      });
      return filePath;
    } catch (error) {
      await deletePartialPdfs();
      throw error;
    }
  },
};
