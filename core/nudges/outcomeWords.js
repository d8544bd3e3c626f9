import { timeAgo } from '../dateLabels.js';
import { dateOf, shortDate } from '../dates.js';
import { nameOf } from '../roomState.js';
import { plural } from '../text.js';
import { nameList, replyHeadline } from './nudgeWords.js';
import { wasKeptInTime } from './promises.js';
import { isWaiting } from './rules.js';

/** What the sender reads. It claims nothing about delivery or reading, which nobody knows. */
export function outcomeWords(nudge, { stage, todo, doneSince, answer }, state, now) {
  const name = nameOf(state, nudge.toId);
  const who = (id) => (id === nudge.fromId ? 'You' : nameOf(state, id));
  const sent = `Sent ${timeAgo(nudge.createdAt, now)}`;
  const afterNudge = `You nudged ${name} ${timeAgo(nudge.createdAt, now)}`;
  if (wasKeptInTime(nudge, state)) return { title: `${name} kept the promise`, detail: afterNudge };
  if (stage === 'done') {
    return { title: `${todo ? who(todo.doneBy) : name} got it done`, detail: afterNudge };
  }
  if (stage === 'taken')
    return { title: `${who(todo.assigneeId)} took it over`, detail: afterNudge };

  const since = doneSince > 0 ? ` · ${plural(doneSince, 'to-do')} done since` : '';
  if (stage === 'sent') return { title: `You nudged ${name}`, detail: sent + since };
  const today = dateOf(now);
  const title =
    answer.by < today
      ? `${name} promised it by ${shortDate(answer.by, today)}`
      : replyHeadline(name, answer, today);
  return { title, detail: `Replied ${timeAgo(nudge.repliedAt, now)}${since}` };
}

/** For nudges that went out together. */
export const reminderWords = (nudges, state, now) => ({
  title: `You reminded ${nameList(nudges.map(({ toId }) => nameOf(state, toId)))}`,
  detail: `Sent ${timeAgo(nudges[0].createdAt, now)}${nudges.some((nudge) => isWaiting(nudge, state)) ? '' : ' · All settled'}`,
});
