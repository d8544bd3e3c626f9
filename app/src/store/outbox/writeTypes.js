import { inquirySchema, profileSchema } from '../../../../core/schemas/account.js';
import { ROOM_WRITES } from '../../../../core/writes/catalog.js';
import { mediaWrites } from './mediaWrites.js';
import { nudgeWrites } from './nudgeWrites.js';

/**
 * All that can wait in the outbox. Beyond a route and a schema, a type may have
 * prepare(write, services) to replace request options, and release(write, services) to clean up.
 */
export const WRITE_TYPES = {
  ...ROOM_WRITES,
  ...mediaWrites,
  ...nudgeWrites,
  'me.update': { method: 'PATCH', path: '/me', schema: profileSchema.partial() },
  'inquiry.create': { method: 'POST', path: '/inquiries', schema: inquirySchema, creates: true },
};
