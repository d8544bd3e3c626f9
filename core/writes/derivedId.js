import { v5 as hashedId } from 'uuid';

const ID_NAMESPACE = 'c1f0b7de-5a43-4e0c-9d27-3b8a6e41f592';

/** Both sides derive the same ids, so a queued write can name a record that an earlier one made. */
export const derivedId = (...parts) => hashedId(parts.join('/'), ID_NAMESPACE);
