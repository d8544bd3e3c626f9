import { lightFormat } from 'date-fns/lightFormat';
import { dateOf, shortDate } from '../dates.js';
import { firstCharacters } from '../text.js';

/** The first is the default. */
export const PRESETS = [
  { title: 'Check in', message: 'How is it going? No pressure, just checking in.' },
  { title: 'Cheer on', message: 'You’ve got this! We’re cheering for you.' },
  { title: 'Offer help', message: 'Need a hand? I’m happy to help.' },
];

export const WITHOUT_WORDS = 'Just checking in.';

const QUOTED_LENGTH = 40;

/** A title in quotes, cut short so that a notification stays small. */
export function quoted(title) {
  const start = firstCharacters(title, QUOTED_LENGTH);
  return start === title ? `“${title}”` : `“${start.trimEnd()}…”`;
}

const lines = (...parts) => parts.filter(Boolean).join('\n');
const about = (todoTitle) => todoTitle && `About ${quoted(todoTitle)}`;

export function replyHeadline(name, { reply, until }, today) {
  if (reply === 'away') return `${name} is away until ${shortDate(until, today)}`;
  if (reply === 'need_help') return `${name} could use a hand`;
  return reply === 'on_it' ? `${name} is on it` : `${name} replied`;
}

/** Rounded up, so that the minute named is never too early. */
export function retrySentence(retryAt, today) {
  const minute = new Date(Math.ceil(Date.parse(retryAt) / 60_000) * 60_000);
  const day = dateOf(minute) > today ? 'tomorrow ' : '';
  return `You can nudge again ${day}at ${lightFormat(minute, 'HH:mm')}.`;
}

/** For passing a nudge on through a messenger. */
export function chatMessage({ message, roomId }, todoTitle, baseUrl) {
  return lines(message ?? WITHOUT_WORDS, about(todoTitle), `${baseUrl}/app/rooms/${roomId}`);
}

const PUSH_WORDS = {
  nudge: ({ fromName, message, todoTitle }) => [
    `${fromName} nudged you`,
    lines(message ?? WITHOUT_WORDS, about(todoTitle)),
  ],
  nudge_reply: (push, today) => [replyHeadline(push.fromName, push, today), about(push.todoTitle)],
  assigned: ({ fromName, count, todoTitle }) =>
    count === 1
      ? [`${fromName} gave you a to-do`, todoTitle]
      : [`${fromName} gave you ${count} to-dos`, `${quoted(todoTitle)} and ${count - 1} more`],
  event: ({ fromName, eventTitle, date, startTime }, today) => [
    `${fromName} added an event`,
    `${eventTitle}, ${shortDate(date, today)}${startTime ? ` at ${startTime}` : ''}`,
  ],
  test: () => ['Notifications work', 'This is how your team will reach you.'],
};

// For a type that is newer than this app.
const plainWords = ({ message }) => ['News from your team', message];

export function pushWords(push, today) {
  const [headline, text] = (PUSH_WORDS[push.type] ?? plainWords)(push, today);
  return { title: [headline, push.roomName].filter(Boolean).join(' · '), text: text ?? '' };
}
