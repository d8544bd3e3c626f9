import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';
import { HEIC_UNREADABLE, IMAGE_LIMITS, NOT_AN_IMAGE } from '../../../core/media.js';
import { invalid } from '../../../core/refusal.js';

const QUALITY = 0.85;
const PAPER = 'white';

function unreadable({ mimeType, fileName }) {
  const isHeic = Platform.OS === 'web' && /[./]hei[cf]\b/i.test(`${mimeType} ${fileName}`);
  return invalid({ file: isHeic ? HEIC_UNREADABLE : NOT_AN_IMAGE });
}

async function saveShrunk(context) {
  // Measured after decoding, which turns it upright; a picker may report the sideways size.
  const upright = await context.renderAsync();
  const scale = Math.min(1, IMAGE_LIMITS.longEdge / Math.max(upright.width, upright.height));
  const scaled = (length) => Math.max(1, Math.round(length * scale));
  const size = { width: scaled(upright.width), height: scaled(upright.height) };
  upright.release();

  if (scale < 1) context.resize(size);
  // A canvas would turn what is transparent black.
  if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: PAPER });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
  image.release();
  return uri;
}

/** The address of a temporary, upright JPEG without metadata. Rejects with a Refusal. */
export async function shrinkImage(asset) {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    return await saveShrunk(context);
  } catch {
    throw unreadable(asset);
  } finally {
    context.release();
  }
}
