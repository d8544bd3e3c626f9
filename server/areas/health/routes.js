import { readDiskSpace, serverFull } from '../../platform/diskSpace.js';
import { object, text } from '../../platform/http/jsonTypes.js';

const USUAL_UPLOAD = 1e6;

const schema = {
  summary: 'Whether the server can answer; `status` is `low_disk` while it takes no uploads',
  answer: object({ status: text, publicUrl: text }),
};

export default async function healthRoutes(app) {
  app.get('/health', { config: { public: true }, schema }, async () => {
    await app.database.db.selectFrom('rooms').select('id').limit(1).execute();
    const { spare, isFull } = await readDiskSpace(app.settings);
    if (isFull) throw serverFull();
    // The app builds invite links on publicUrl when the operator has set one.
    return { status: spare > USUAL_UPLOAD ? 'ok' : 'low_disk', publicUrl: app.settings.publicUrl };
  });
}
