import { firstCharacters } from '../../../core/text.js';
import { readAbuseReport } from '../../areas/inquiries/abuseReports.js';
import { listInquiries, readInquiry } from '../../areas/inquiries/queries.js';
import { imagePath } from '../../areas/media/files.js';
import { withInstallation } from '../storage/databases.js';
import { printable, printableLine } from './printable.js';

const PREVIEW_LENGTH = 60;

function listEntry(inquiry) {
  const { id, createdAt, displayName, message, screenshotFileName, abuseKind, removedAt } = inquiry;
  const whole = printableLine(message);
  const preview = firstCharacters(whole, PREVIEW_LENGTH);
  const marks = `${preview === whole ? '' : '…'}${screenshotFileName ? ' [screenshot]' : ''}`;
  // Ahead of anything that a user wrote, so that a message cannot pass for a report.
  const abuse = abuseKind ? ` [abuse: ${abuseKind}${removedAt ? ', removed' : ''}]` : '';
  const sent = createdAt.slice(0, 10);
  return `${id}  ${sent}${abuse}  ${printableLine(displayName)}: ${preview}${marks}`;
}

function describeAccount({ displayName, authSubject }) {
  return `${displayName} (${/^email:(.*)/s.exec(authSubject)?.[1] ?? 'signed in with Apple'})`;
}

const fileOr = (settings, fileName, otherwise) =>
  fileName ? imagePath(settings, fileName) : otherwise;

function reportHeaders(settings, report) {
  const { kind, authorId, suspendedAt, removedAt } = report;
  const target = {
    person: `Picture: ${fileOr(settings, report.avatarFileName, 'none')}`,
    photo: `Photo: ${fileOr(settings, report.photoFileName, 'deleted')}`,
    nudge: `Words: ${report.words ?? 'none'}`,
  };
  return [
    `Reported: a ${kind}${removedAt ? `, removed ${removedAt}` : ''}`,
    `Whose: ${authorId ? describeAccount(report) : 'a deleted account'}`,
    ...(authorId ? [`Account: ${authorId}${suspendedAt ? `, suspended ${suspendedAt}` : ''}`] : []),
    target[kind],
  ];
}

function wholeInquiry(settings, inquiry, report) {
  const { createdAt, appVersion, screenshotFileName, message } = inquiry;
  const headers = [
    `From: ${describeAccount(inquiry)}`,
    `Sent: ${createdAt}`,
    `App version: ${appVersion}`,
    `Screenshot: ${fileOr(settings, screenshotFileName, 'none')}`,
    ...(report ? reportHeaders(settings, report) : []),
  ];
  // Indented, so that a message cannot pass for a header or a prompt.
  return `${headers.map(printableLine).join('\n')}\n\n${printable(message).replace(/^/gm, '    ')}`;
}

export default function inquiries(settings, [id], { abuse }) {
  return withInstallation(settings, async ({ db }) => {
    if (!id) {
      const listed = (await listInquiries(db)).filter(({ abuseKind }) => !abuse || abuseKind);
      const none = abuse ? 'No reports of abuse.' : 'No inquiries yet.';
      return console.log(listed.map(listEntry).join('\n') || none);
    }
    const inquiry = await readInquiry(db, id.trim().toLowerCase());
    if (!inquiry) throw new Error(`No inquiry has the id ${id}. goalrooms inquiries lists them.`);
    console.log(wholeInquiry(settings, inquiry, await readAbuseReport(db, inquiry.id)));
  });
}
