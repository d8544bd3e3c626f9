const schema = { summary: 'This description', answer: { type: 'object' } };

export default async function openApiRoutes(app) {
  app.get('/openapi.json', { config: { public: true }, schema }, async () => app.swagger());
}
