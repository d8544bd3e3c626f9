import { firstCharacters } from '../../../core/text.js';
import { listInquiries, readInquiry } from '../../areas/inquiries/queries.js';
import { imagePath } from '../../areas/media/files.js';
import { withInstallation } from '../storage/databases.js';
import { printable, printableLine } from './printable.js';

const PREVIEW_LENGTH = 60;

function listEntry({ id, createdAt, displayName, message, screenshotFileName }) {
  const whole = printableLine(message);
  const preview = firstCharacters(whole, PREVIEW_LENGTH);
  const marks = `${preview === whole ? '' : '…'}${screenshotFileName ? ' [screenshot]' : ''}`;
  return `${id}  ${createdAt.slice(0, 10)}  ${printableLine(displayName)}: ${preview}${marks}`;
}

function wholeInquiry(settings, inquiry) {
  const { displayName, authSubject, createdAt, appVersion, screenshotFileName, message } = inquiry;
  const address = /^email:(.*)/s.exec(authSubject)?.[1] ?? 'signed in with Apple';
  const headers = [
    `From: ${displayName} (${address})`,
    `Sent: ${createdAt}`,
    `App version: ${appVersion}`,
    `Screenshot: ${screenshotFileName ? imagePath(settings, screenshotFileName) : 'none'}`,
  ];
  // Indented, so that a message cannot pass for a header or a prompt.
  return `${headers.map(printableLine).join('\n')}\n\n${printable(message).replace(/^/gm, '    ')}`;
}

export default function inquiries(settings, [id]) {
  return withInstallation(settings, async ({ db }) => {
    if (!id) {
      const entries = (await listInquiries(db)).map(listEntry);
      return console.log(entries.join('\n') || 'No inquiries yet.');
    }
    const inquiry = await readInquiry(db, id.trim().toLowerCase());
    if (!inquiry) throw new Error(`No inquiry has the id ${id}. goalrooms inquiries lists them.`);
    console.log(wholeInquiry(settings, inquiry));
  });
}
