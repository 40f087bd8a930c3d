import type { RenderRequest } from '../../src/services/DeviceServices';

const FIRST_PAGE_OBJECT_NUMBER = 3;

/** Creates a PDF with one blank page for each `<section>` of `html`. */
export function createBlankPdf({
  html,
  widthPoints,
  heightPoints,
}: RenderRequest): Buffer {
  const pageCount = html.match(/<section\b/g)?.length ?? 1;
  const pageReferences = Array.from(
    { length: pageCount },
    (_, index) => `${FIRST_PAGE_OBJECT_NUMBER + index} 0 R`,
  );
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pageCount} /Kids [${pageReferences.join(' ')}] >>`,
    ...pageReferences.map(
      () =>
        `<< /Type /Page /Parent 2 0 R /Resources << >> /MediaBox [0 0 ${widthPoints} ${heightPoints}] >>`,
    ),
  ];

  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return Buffer.from(body + crossReferences + trailer);
}
