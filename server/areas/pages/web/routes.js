import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../../app/dist/', import.meta.url));
const PUBLIC = { config: { public: true } };

/** The web version. Its own addresses are under /app/, clear of the API's. */
export default async function webRoutes(app) {
  await app.register(serveStatic, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, PUBLIC, (_, reply) => reply.sendFile('index.html'));
  }
  app.get('/favicon.ico', PUBLIC, (_, reply) => reply.sendFile('favicon.ico'));

  // These files have their content's hash in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, PUBLIC, ({ params }, reply) =>
      reply.sendFile(`${folder}/${params['*']}`, { maxAge: '1y', immutable: true }),
    );
  }
}
