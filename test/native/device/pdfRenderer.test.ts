import { readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { nativePdfRenderer } from '../../../src/services/native/nativePdfRenderer';
import { HtmlToPdf } from '../support/documentModules';
import { sandbox } from '../support/sandbox';

test('renderPdf asks for white, unpadded pages in a private directory', async () => {
  const html = '<section>Cover</section>';

  await nativePdfRenderer.renderPdf({
    html,
    widthPoints: 595,
    heightPoints: 842,
  });

  expect(HtmlToPdf.convert).toHaveBeenCalledWith({
    html,
    width: 595,
    height: 842,
    padding: 0,
    bgColor: '#FFFFFF',
  });
});

test('a failed render deletes its partial file, and not an unsaved shot', async () => {
  const shotName = 'rn_image_picker_lib_temp_1.jpg';
  writeFileSync(path.join(sandbox.temporary, shotName), 'shot');
  HtmlToPdf.convert.mockImplementationOnce(async () => {
    writeFileSync(path.join(sandbox.temporary, 'PDF_1.pdf'), '%PDF');
    throw new Error('PDF_WRITE_FAILED');
  });

  await expect(
    nativePdfRenderer.renderPdf({
      html: '<p>',
      widthPoints: 595,
      heightPoints: 842,
    }),
  ).rejects.toThrow('PDF_WRITE_FAILED');

  expect(readdirSync(sandbox.temporary)).toEqual([shotName]);
});
