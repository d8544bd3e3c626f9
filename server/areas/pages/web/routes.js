import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../../app/dist/', import.meta.url));
const open = (summary, type) => ({
  config: { public: true },
  schema: { summary, produces: [type] },
});
const PAGE = open('The web version', 'text/html');
const FILE = open('A file of the web version', '*/*');

/** The web version. Its own addresses are under /app/, clear of the API's. */
export default async function webRoutes(app) {
  await app.register(serveStatic, {
    root: WEB_BUILD,
    serve: false,
    preCompressed: true,
    suppressWarning: true,
  });

  for (const path of ['/', '/app', '/app/*']) {
    app.get(path, PAGE, (_, reply) => reply.sendFile('index.html'));
  }
  app.get('/favicon.ico', FILE, (_, reply) => reply.sendFile('favicon.ico'));

  // These files have their content's hash in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, FILE, ({ params }, reply) =>
      reply.sendFile(`${folder}/${params['*']}`, { maxAge: '1y', immutable: true }),
    );
  }
}
