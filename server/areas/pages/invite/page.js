import { escaped } from '../../../../core/html.js';
import { readStyles } from '../readStyles.js';

export const ICON_PATH = '/invite-icon.png';

const CSS = readStyles(import.meta.url);

const layout = ({ title, description, origin }, content) => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escaped(title)}</title>
<meta property="og:type" content="website">
<meta property="og:site_name" content="Goal Rooms">
<meta property="og:title" content="${escaped(title)}">
<meta property="og:description" content="${escaped(description)}">
<meta property="og:image" content="${escaped(origin + ICON_PATH)}">
<style>${CSS}</style>
</head>
<body>
<main>
<img src="${ICON_PATH}" alt="Goal Rooms" width="80" height="80">
${content}
</main>
</body>
</html>`;

/** Anyone can fetch it, messengers included, so it names the room and tells nothing else of it. */
export function invitePage({ name, inviteCode }, origin) {
  return layout(
    { title: `Join “${name}” on Goal Rooms`, description: `Code: ${inviteCode}`, origin },
    `<p>You are invited to</p>
<h1>${escaped(name)}</h1>
<p class="code">${inviteCode}</p>
<a class="primary" href="goalrooms://join/${inviteCode}">Open in the app</a>
<a href="/app/join/${inviteCode}">Continue in browser</a>
<p>Just installed Goal Rooms? Choose “Join by code” there and enter the code above.</p>`,
  );
}

export function unknownCodePage(origin) {
  const description = 'This invite may have been replaced. Ask your teammate for a new link.';
  return layout(
    { title: 'Goal Rooms', description, origin },
    `<h1>Code not found.</h1>
<p>${description}</p>
<a href="/app/join">Enter a code</a>`,
  );
}

export function missingPage() {
  const description = 'The link may have been cut short on its way to you.';
  return layout(
    { title: 'Goal Rooms', description, origin: '' },
    `<h1>There is nothing at this address.</h1>
<p>${description}</p>
<a class="primary" href="/app/join">Enter an invite code</a>
<a href="/">Open Goal Rooms</a>`,
  );
}
