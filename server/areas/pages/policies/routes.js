import { readStyles } from '../readStyles.js';
import { privacyWords } from './privacyWords.js';
import { termsWords } from './termsWords.js';

const PAGES = [
  { path: '/privacy', title: 'Privacy', setting: 'privacyHtml', words: privacyWords },
  { path: '/terms', title: 'Terms', setting: 'termsHtml', words: termsWords },
];

const CSS = readStyles(import.meta.url);

const layout = (title, content) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Goal Rooms</title>
<style>${CSS}</style>
</head>
<body>
<main>
${content}
</main>
<nav><a href="/">Goal Rooms</a><a href="/privacy">Privacy</a><a href="/terms">Terms</a></nav>
</body>
</html>`;

/** The privacy page and the terms. An operator's own HTML takes the place of our words. */
export default async function policyRoutes(app) {
  const { settings } = app;
  for (const { path, title, setting, words } of PAGES) {
    const page = layout(title, settings[setting] ?? words(settings));
    const schema = { summary: `The ${title.toLowerCase()} page`, produces: ['text/html'] };
    app.get(path, { config: { public: true }, schema }, (_, reply) =>
      reply.type('text/html; charset=utf-8').send(page),
    );
  }
}
