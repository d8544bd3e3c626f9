import helmet from '@fastify/helmet';

// The one inline script, in app/public/index.html. As a file it would delay every start.
const THEME_SCRIPT = "'sha256-zr9cjSxs5E505ldwwPi0pkZg5iG5covRzn77LWE4KYU='";

// Made once. Given as the plugin's option, it would be checked and written anew for each request.
const setPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    scriptSrc: ["'self'", THEME_SCRIPT],
    // react-native-web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    imgSrc: ["'self'", 'blob:', 'data:'],
    connectSrc: ["'self'", 'blob:', 'data:'],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    objectSrc: ["'none'"],
  },
});

export async function sendSecurityHeaders(app) {
  await app.register(helmet, {
    // Promising HTTPS would lock browsers out of a server that has none.
    strictTransportSecurity: Boolean(app.settings.publicUrl?.startsWith('https:')) && {
      includeSubDomains: false,
    },
    contentSecurityPolicy: false,
  });
  app.addHook('onRequest', (request, reply, done) => {
    // An answer left in a browser's or a phone's cache would outlast signing out.
    reply.header('cache-control', 'no-store');
    setPolicy(request.raw, reply.raw, done);
  });
}
