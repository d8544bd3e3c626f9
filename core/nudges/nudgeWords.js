import { addDays, clockLabel, clockLabelAt, dateOf, MINUTE_MS, shortDate } from '../dates.js';
import { ownTimes } from '../events/ownTimes.js';
import { gather } from '../lists.js';
import { nameOf } from '../roomState.js';
import { factsLine, shortened } from '../text.js';

/** The first is the default. */
export const PRESETS = [
  { title: 'Check in', message: 'How is it going? No pressure, just checking in.' },
  { title: 'Cheer on', message: 'You’ve got this! We’re cheering for you.' },
  { title: 'Offer help', message: 'Need a hand? I’m happy to help.' },
];

/** For several people at once. */
export const REMINDER_PRESETS = [
  { title: 'Reminder', message: 'A friendly reminder: this one is still open.' },
  ...PRESETS.slice(1),
];

export const WITHOUT_WORDS = 'Just checking in.';

const QUOTED_LENGTH = 40;

/** A title in quotes, cut short so that a notification stays small. */
export const quoted = (title) => `“${shortened(title, QUOTED_LENGTH)}”`;

const lines = (...parts) => parts.filter(Boolean).join('\n');
const about = (todoTitle) => todoTitle && `About ${quoted(todoTitle)}`;

/** "today", "tomorrow" or "by 14 Apr". */
export const byWhen = (by, today) =>
  ({ [today]: 'today', [addDays(today, 1)]: 'tomorrow' })[by] ?? `by ${shortDate(by, today)}`;

/** "Ana", "Ana and Ben", "Ana, Ben and Cy", or with more than `most`, "Ana, Ben and 3 others". */
export function nameList(names, most = 3) {
  const shown =
    names.length > most
      ? [...names.slice(0, most - 1), `${names.length - most + 1} others`]
      : names;
  return [shown.slice(0, -1).join(', '), shown.at(-1)].filter(Boolean).join(' and ');
}

const REPLIES = {
  on_it: 'is on it',
  need_help: 'could use a hand',
  managing: 'can manage now',
  back: 'is back',
};

export function replyHeadline(name, { reply, until, by }, today) {
  if (reply === 'away') return `${name} is away until ${shortDate(until, today)}`;
  return by ? `${name} will do it ${byWhen(by, today)}` : `${name} ${REPLIES[reply] ?? 'replied'}`;
}

/** Of the promises about one to-do that the viewer made or was given: a sentence a day, soonest first. */
export function promiseSentences(promises, viewerId, state, today) {
  const inOrder = [...promises].sort((a, b) => a.by.localeCompare(b.by));
  return [...gather(inOrder, ({ by }) => by)].map(([by, ofDay]) => {
    const [{ toId }] = ofDay;
    const who =
      toId === viewerId
        ? `You promised ${nameList(ofDay.map(({ fromId }) => nameOf(state, fromId)))}`
        : `${nameOf(state, toId)} promised you`;
    return `${who} to do it ${byWhen(by, today)}`;
  });
}

/** Rounded up, so that the minute named is never too early. */
export function retrySentence(retryAt, today) {
  const minute = new Date(Math.ceil(Date.parse(retryAt) / MINUTE_MS) * MINUTE_MS);
  const day = dateOf(minute) > today ? 'tomorrow ' : '';
  return `You can nudge again ${day}at ${clockLabelAt(minute)}.`;
}

/** For passing a nudge on through a messenger. */
export function chatMessage({ message, roomId }, todoTitle, baseUrl) {
  return lines(message ?? WITHOUT_WORDS, about(todoTitle), `${baseUrl}/app/rooms/${roomId}`);
}

const PUSH_WORDS = {
  nudge: ({ fromName, message, todoTitle, routineTitle }) => [
    `${fromName} nudged you`,
    lines(message ?? WITHOUT_WORDS, about(todoTitle ?? routineTitle)),
  ],
  // It stays in the tray past midnight, so it names the date and not "tomorrow".
  nudge_reply: ({ fromName, by, todoTitle, ...push }, today) => [
    by ? `${fromName} will do it by ${shortDate(by, today)}` : replyHeadline(fromName, push, today),
    about(todoTitle),
  ],
  promise_kept: ({ fromName, todoTitle, isInTime }) => [
    isInTime ? `${fromName} kept the promise` : `${fromName} got it done`,
    todoTitle,
  ],
  help: ({ fromName, todoTitle }) => [`${fromName} could use a hand`, about(todoTitle)],
  help_taken: ({ holderName, todoTitle }) => [`${holderName} took it over for you`, todoTitle],
  assigned: ({ fromName, count, todoTitle }) =>
    count === 1
      ? [`${fromName} gave you a to-do`, todoTitle]
      : [`${fromName} gave you ${count} to-dos`, `${quoted(todoTitle)} and ${count - 1} more`],
  replan: ({ fromName, count, todoTitle }) => [
    `${fromName} re-planned the work`,
    `${count === 1 ? `${quoted(todoTitle)} has` : `${count} of your to-dos have`} a new date or owner`,
  ],
  event(push, today) {
    const { date, startTime } = ownTimes(push);
    return [
      `${push.fromName} added an event`,
      `${push.eventTitle}, ${shortDate(date, today)}${startTime ? ` at ${clockLabel(startTime)}` : ''}`,
    ];
  },
  test: () => ['Notifications work', 'This is how your team will reach you.'],
};

// For a type that is newer than this app.
const plainWords = ({ message }) => ['News from your team', message];

export function pushWords(push, today) {
  const [headline, text] = (PUSH_WORDS[push.type] ?? plainWords)(push, today);
  return { title: factsLine(headline, push.roomName), text: text ?? '' };
}
