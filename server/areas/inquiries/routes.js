import { randomUUID } from 'node:crypto';
import { inquirySchema } from '../../../core/schemas/account.js';
import { ref } from '../../platform/http/jsonTypes.js';
import { requireOwnUpload } from '../media/access.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';

const schema = {
  summary: 'Write to the operator',
  body: inquirySchema,
  status: 201,
  answer: ref('Inquiry'),
};

export default async function inquiryRoutes(app) {
  app.post(
    '/inquiries',
    { schema },
    writeHandler(app, async (tx, { user, body }) => {
      const { id = randomUUID(), message, screenshotKey = null, appVersion } = body;
      if (screenshotKey) await requireOwnUpload(tx, screenshotKey, user.id, 'screenshotKey');
      const inquiry = {
        id,
        userId: user.id,
        message,
        screenshotKey,
        appVersion,
        createdAt: tx.now,
      };
      await tx.db.insertInto('inquiries').values(inquiry).execute();
      return { status: 201, body: inquiry };
    }),
  );
}
