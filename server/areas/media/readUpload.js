import { IMAGE_LIMITS } from '../../../core/media.js';
import { invalid, Refusal } from '../../../core/refusal.js';
import { id, parse, record } from '../../../core/schemas/fields.js';

const { megabytes } = IMAGE_LIMITS;
const limits = { fileSize: megabytes * 1e6, files: 1, fields: 8, fieldSize: 1000 };
const ENVELOPE_BYTES = 64_000;
const fieldsSchema = record({ id: id() });

const tooLarge = () => new Refusal(413, 'too_large', `An image can be up to ${megabytes} MB.`);
const noFile = () => invalid({ file: 'Send one image as the multipart field "file".' });

async function readParts(request) {
  const fields = new Map();
  let bytes;
  for await (const part of request.parts({ limits })) {
    if (part.type === 'field') fields.set(part.fieldname, part.value);
    else if (part.fieldname === 'file') bytes = await part.toBuffer();
    else part.file.resume();
  }
  return { bytes, id: fields.get('id') };
}

/** { bytes, id? } of a multipart request. */
export async function readUpload(request) {
  if (request.headers['content-length'] > limits.fileSize + ENVELOPE_BYTES) throw tooLarge();
  const { bytes, ...fields } = await readParts(request).catch((error) => {
    throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? tooLarge() : noFile();
  });
  if (!bytes) throw noFile();
  return { bytes, ...parse(fieldsSchema, fields) };
}
