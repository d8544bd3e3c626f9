export default async function openApiRoutes(app) {
  let document;
  // Made at the first request, which keeps it out of the server's start.
  const describe = async () => (await import('./describeApi.js')).describeApi(app);

  app.get('/openapi.json', { config: { public: true } }, () => (document ??= describe()));
}
