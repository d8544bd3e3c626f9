import { readFile } from 'node:fs/promises';
import multipart from '@fastify/multipart';
import { notFound } from '../../../core/refusal.js';
import { choice, isId, record } from '../../../core/schemas/fields.js';
import { id, object } from '../../platform/http/jsonTypes.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { findVisibleMedia } from './access.js';
import { imagePath, SIZES } from './files.js';
import { createUploadReceiver } from './receiveUpload.js';
import { followRoomImages } from './roomImages.js';

const UPLOAD = {
  summary: 'Upload an image',
  form: { ...object({ file: { contentMediaType: 'image/*' }, id }), required: ['file'] },
  status: 201,
  answer: object({ key: id }),
};
const IMAGE = {
  summary: 'An image that you may see',
  querystring: record({ size: choice(...SIZES) }),
  produces: ['image/jpeg'],
};

// A key's image never changes, and a device's cache gives it only to the session that fetched it.
const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'private, max-age=31536000, immutable',
  vary: 'Authorization',
};

export default async function mediaRoutes(app) {
  await app.register(multipart);
  app.rooms.onChange(followRoomImages(app.settings));

  async function recordUpload(tx, _, image) {
    await app.images.insert(tx, image);
    return { status: 201, body: { key: image.key } };
  }

  const recall = ({ ids: [key] }) => ({ key });
  app.post(
    '/media',
    { schema: UPLOAD },
    writeHandler(app, recordUpload, { around: createUploadReceiver(app), recall }),
  );

  app.get('/media/:key', { schema: IMAGE }, async (request, reply) => {
    const key = request.params.key.toLowerCase();
    const media = isId(key) && (await findVisibleMedia(app.database.db, key, request.user.id));
    if (!media) throw notFound('image');
    const path = imagePath(app.settings, media.fileName, request.query.size);
    // A restore can bring a row without its files, and says so to the operator.
    const bytes = await readFile(path).catch((error) => {
      throw error.code === 'ENOENT' ? notFound('image') : error;
    });
    return reply.headers(IMAGE_HEADERS).send(bytes);
  });
}
