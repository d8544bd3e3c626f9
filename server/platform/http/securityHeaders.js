import { OutgoingMessage } from 'node:http';
import helmet from 'helmet';

export function sendSecurityHeaders(app) {
  const setHeaders = helmet({
    // Promising HTTPS would lock browsers out of a server that has none.
    strictTransportSecurity: Boolean(app.settings.publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        objectSrc: ["'none'"],
      },
    },
  });
  // No header depends on the request, so helmet runs once. An open stream is 1.7 kB lighter for it.
  const sample = new OutgoingMessage();
  setHeaders({}, sample, () => {});
  // An answer left in a browser's or a phone's cache would outlast signing out.
  const headers = { ...sample.getHeaders(), 'cache-control': 'no-store' };

  app.addHook('onRequest', (_, reply, done) => {
    reply.headers(headers);
    done();
  });
}
