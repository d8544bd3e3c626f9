import { randomUUID } from 'node:crypto';
import { inquirySchema } from '../../../core/schemas/account.js';
import { ref } from '../../platform/http/jsonTypes.js';
import { requireOwnUpload } from '../media/access.js';
import { writeHandler } from '../rooms/writes/writeHandler.js';
import { storeAbuseReport } from './abuseReports.js';

const schema = {
  summary: 'Write to the operator, or report abuse',
  body: inquirySchema,
  status: 201,
  answer: ref('Inquiry'),
};

async function sendInquiry(tx, { user, body }) {
  const { id = randomUUID(), message, screenshotKey = null, appVersion, abuse } = body;
  if (screenshotKey) await requireOwnUpload(tx, screenshotKey, user.id, 'screenshotKey');
  const inquiry = { id, userId: user.id, message, screenshotKey, appVersion, createdAt: tx.now };
  await tx.db.insertInto('inquiries').values(inquiry).execute();
  if (abuse) await storeAbuseReport(tx.db, inquiry, abuse);
  return { status: 201, body: inquiry };
}

export default async function inquiryRoutes(app) {
  const recall = ({ ids: [id], request: { user } }) =>
    app.database.db
      .selectFrom('inquiries')
      .selectAll()
      .where((eb) => eb.and({ id, userId: user.id }))
      .executeTakeFirst();

  app.post('/inquiries', { schema }, writeHandler(app, sendInquiry, { recall }));
}
