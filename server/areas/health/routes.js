import { object, text } from '../../platform/http/jsonTypes.js';

const schema = {
  summary: 'Whether the server can answer',
  answer: object({ status: text, publicUrl: text }),
};

export default async function healthRoutes(app) {
  app.get('/health', { config: { public: true }, schema }, async () => {
    await app.database.db.selectFrom('rooms').select('id').limit(1).execute();
    // The app builds invite links on publicUrl when the operator has set one.
    return { status: 'ok', publicUrl: app.settings.publicUrl };
  });
}
