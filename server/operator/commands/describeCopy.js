import { plural } from '../../../core/text.js';

/** Says what was copied, after a warning about images whose files were not there. */
export function describeCopy({ users, rooms, media, missing = 0 }) {
  if (missing > 0) {
    console.warn(`goalrooms: no files were found for ${plural(missing, 'image')}. Check DATA_DIR.`);
  }
  return `${plural(users, 'user')}, ${plural(rooms, 'room')} and ${plural(media - missing, 'image')}`;
}
