import { deflateSync } from 'node:zlib';

const literal = (text) => `(${text.replace(/[\\()]/g, '\\$&')})`;
const drawing = (text) =>
  `BT /F1 10 Tf 12 TL 40 800 Td ${text
    .split('\n')
    .map((line) => `${literal(line)} '`)
    .join(' ')} ET`;
const PICTURE =
  '<< /Subtype /Image /Width 1 /Height 1 /ColorSpace /DeviceGray /BitsPerComponent 8 /Length 1 >>\nstream\nx\nendstream';
const NO_ONES_KEY = `<${'ab'.repeat(32)}>`;

/**
 * A PDF with a page for each text in Latin letters, or for each Buffer of drawing commands. An
 * empty text makes a page like a scan's. A `locked` file asks for a password, and a
 * `pictured` one holds an image.
 */
export function pdfOf(pages, { locked = false, pictured = false } = {}) {
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages.length} /Kids [${pages.map((_, at) => `${5 + at * 2} 0 R`).join(' ')}] >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    `<< /Filter /Standard /V 1 /R 2 /P -4 /O ${NO_ONES_KEY} /U ${NO_ONES_KEY} >>`,
    ...pages.flatMap((page, at) => {
      const commands = Buffer.isBuffer(page) ? page : Buffer.from(drawing(page), 'latin1');
      const packed = deflateSync(commands).toString('latin1');
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Resources << /Font << /F1 3 0 R >> >> /Contents ${6 + at * 2} 0 R >>`,
        `<< /Length ${packed.length} /Filter /FlateDecode >>\nstream\n${packed}\nendstream`,
      ];
    }),
    ...(pictured ? [PICTURE] : []),
  ];
  let file = '%PDF-1.4\n';
  let index = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, at) => {
    index += `${String(file.length).padStart(10, '0')} 00000 n \n`;
    file += `${at + 1} 0 obj\n${object}\nendobj\n`;
  });
  const lock = locked ? `/Encrypt 4 0 R /ID [${NO_ONES_KEY} ${NO_ONES_KEY}]` : '';
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${lock} >>`;
  return Buffer.from(`${file}${index}${trailer}\nstartxref\n${file.length}\n%%EOF\n`, 'latin1');
}
