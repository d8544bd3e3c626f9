export const IMAGE_LIMITS = { longEdge: 1600, megabytes: 20, megapixels: 64 };

export const NOT_AN_IMAGE = 'This file is not a readable image. Use a JPEG, PNG, WebP or GIF.';
export const HEIC_UNREADABLE = 'HEIC photos can be added only in the phone app. Use a JPEG here.';

const PREFIX = '/media/';

export const mediaUrl = (key) => (key ? PREFIX + key : null);
export const mediaKeyOf = (url) => (url?.startsWith(PREFIX) ? url.slice(PREFIX.length) : null);
