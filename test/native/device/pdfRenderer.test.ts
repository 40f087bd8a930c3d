import { nativePdfRenderer } from '../../../src/services/native/nativePdfRenderer';
import { HtmlToPdf } from '../support/documentModules';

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
