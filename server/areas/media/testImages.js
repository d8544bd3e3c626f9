import { request } from 'node:http';
import sharp from 'sharp';

/** A plain picture; finish it with `.jpeg().toBuffer()` or the like. */
export const picture = (width, height, background = 'teal') =>
  sharp({ create: { width, height, channels: 4, background } });

/** As a phone held upright saves it: sideways, red on the left (its top), with a position. */
export async function sidewaysPhoto() {
  const top = await picture(2016, 3024, 'red').png().toBuffer();
  return picture(4032, 3024, 'blue')
    .composite([{ input: top, left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .jpeg()
    .toBuffer();
}

/** Only the opening box of a HEIC file: nothing here can encode or decode the rest. */
export const HEIC_START = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

export async function colourAt(bytes, left, top) {
  const pixel = sharp(bytes).extract({ left, top, width: 1, height: 1 });
  return [...(await pixel.raw().toBuffer())].map((value) => Math.round(value / 255));
}

export function uploadForm(bytes, id) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), 'photo.jpg');
  if (id) form.append('id', id);
  return form;
}

/** Uploads a small picture as `person`, and returns its key. */
export async function uploadPicture(person, colour) {
  const bytes = await picture(80, 60, colour).jpeg().toBuffer();
  return (await person.post('/media', uploadForm(bytes))).key;
}

export const statusOfImage = async (person, key) =>
  (await person.request('GET', `/media/${key}`)).status;

/** Begins an upload of `length` bytes, and sends only `sent`. Destroy the request to end it. */
export function startUpload(url, { token }, { length, sent }) {
  const opening = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n';
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
    'content-length': length,
  };
  const upload = request(`${url}/media`, { method: 'POST', headers, agent: false });
  upload.on('error', () => {}).write(opening);
  upload.write(sent);
  return upload;
}
