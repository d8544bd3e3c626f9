import { inquirySchema, profileSchema } from '../../../../core/schemas/account.js';
import { mediaWrites } from './mediaWrites.js';
import { nudgeWrites } from './nudgeWrites.js';
import { roomWrites } from './roomWrites.js';

/**
 * All that can wait in the outbox. Beyond a route and a schema, a type may have:
 * - headers, and prepare(write, services) for other options of the request;
 * - wantsItGone, if a 404 means that someone else did it first;
 * - needsSpace, if a server short of space refuses it while taking other writes, which then go first;
 * - settle(answer, dispatch), whose result `writeConfirmed` carries to the slices;
 * - release(write, services), to clean up once the write has left the device.
 */
export const WRITE_TYPES = {
  ...roomWrites,
  ...mediaWrites,
  ...nudgeWrites,
  'me.update': { method: 'PATCH', path: '/me', schema: profileSchema.partial() },
  'inquiry.create': { method: 'POST', path: '/inquiries', schema: inquirySchema, creates: true },
};
