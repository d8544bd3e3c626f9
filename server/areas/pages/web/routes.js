import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const WEB_BUILD = fileURLToPath(new URL('../../../../app/dist/', import.meta.url));
const ROOT_FILES = [
  'favicon.ico',
  'icon-192.png',
  'icon-512.png',
  'manifest.webmanifest',
  'service-worker.js',
];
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
  for (const name of ROOT_FILES) app.get(`/${name}`, FILE, (_, reply) => reply.sendFile(name));

  // These files have their content's hash in their names.
  for (const folder of ['_expo', 'assets']) {
    app.get(`/${folder}/*`, FILE, ({ params }, reply) =>
      reply.sendFile(`${folder}/${params['*']}`, { maxAge: '1y', immutable: true }),
    );
  }
}
