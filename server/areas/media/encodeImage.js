import sharp from 'sharp';
import { HEIC_UNREADABLE, IMAGE_LIMITS, NOT_AN_IMAGE } from '../../../core/media.js';
import { invalid, Refusal } from '../../../core/refusal.js';

const { longEdge, megapixels } = IMAGE_LIMITS;
const THUMBNAIL_EDGE = 320;
// sharp calls AVIF "heif". It also reads SVG, which is a document and not a picture.
const FORMATS = new Set(['jpeg', 'png', 'webp', 'gif', 'heif']);

// No image is read twice, so the cache would only hold memory.
sharp.cache(false);

const isHeic = (bytes) => /^ftyp(he[iv][cxms]|mif1.*heic)/s.test(bytes.toString('latin1', 4, 40));

function refuseUnreadable() {
  throw invalid({ file: NOT_AN_IMAGE });
}

const toJpeg = (image, edge, fit) =>
  image.resize(edge, edge, { fit, withoutEnlargement: true }).jpeg({ quality: 82 }).toBuffer();

/** How many pixels an acceptable image has. Throws a Refusal that names the cause. */
export async function checkImage(bytes) {
  if (bytes.length === 0) refuseUnreadable();
  if (isHeic(bytes)) throw invalid({ file: HEIC_UNREADABLE });
  // The header alone is read here, so a huge image is refused before it takes any memory.
  const header = sharp(bytes, { limitInputPixels: false }).metadata();
  const { format, width, height } = await header.catch(refuseUnreadable);
  if (!FORMATS.has(format)) refuseUnreadable();
  if (width * height > megapixels * 1e6) {
    throw new Refusal(413, 'too_large', `An image can have up to ${megapixels} megapixels.`);
  }
  return width * height;
}

/** { full, thumbnail }: upright JPEGs without metadata, of an image that has been checked. */
export async function encodeImage(bytes) {
  // An interlaced image is decoded whole, so reading it in strips would only add their cache.
  const sequentialRead = !(await sharp(bytes).metadata()).isProgressive;
  // Some phones write JPEGs with harmless flaws, at which sharp's default would stop.
  const upright = sharp(bytes, { autoOrient: true, failOn: 'error', sequentialRead });
  const opaque = upright.flatten({ background: 'white' });
  const full = await toJpeg(opaque, longEdge, 'inside').catch(refuseUnreadable);
  return { full, thumbnail: await toJpeg(sharp(full), THUMBNAIL_EDGE, 'cover') };
}
