import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** The upright size of whatever image is opened next. */
export const sourceSize = { width: 4032, height: 3024 };

export const saveAsync = jest.fn(async function () {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write('image');
  return { uri: file.uri, width: this.width, height: this.height };
});

function manipulate(source) {
  let size = typeof source === 'string' ? sourceSize : source;
  const context = {
    resize({ width, height }) {
      const scale = width ? width / size.width : height / size.height;
      size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
      return context;
    },
    renderAsync: async () => ({ width: size.width, height: size.height, saveAsync, release() {} }),
    release() {},
  };
  return context;
}

export const ImageManipulator = { manipulate: jest.fn(manipulate) };
