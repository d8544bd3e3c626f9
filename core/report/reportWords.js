import { longDate, shortDate } from '../dates.js';
import { hoursLabel, SIZE_HOURS } from '../progress/sizes.js';
import { countLabel, doneLabel } from '../progress/standingWords.js';
import { nameOf } from '../roomState.js';
import { hasOnlyRoutines } from '../routines/routineProgress.js';
import { plural } from '../text.js';

const REPLANS_NAMED = 5;

const joined = (parts, separator = ' · ') => parts.filter(Boolean).join(separator);

/** With its year, for a page that is read long after. */
export const fullDate = (date) => longDate(date, '');

export const onTimeLabel = ({ onTime, done }) =>
  done > 0 ? countLabel({ done: onTime, total: done }) : '—';

/** A person's figures in a line: "24 h · 8 of 9 on time · put off 2 dates". May be empty. */
export const recordLabel = (person, { usesSizes }) =>
  joined([
    usesSizes && person.done > 0 && hoursLabel(person.hoursDone),
    person.done > 0 && `${onTimeLabel(person)} on time`,
    person.putOff > 0 && `put off ${plural(person.putOff, 'date')}`,
    person.tookOver > 0 && `took over ${person.tookOver}`,
    person.handedOn > 0 && `handed on ${person.handedOn}`,
  ]);

/** When someone was there, if not all along. */
export const stayLabel = ({ left, joinedOn, leftOn, leftOpen }, today) =>
  joined([
    joinedOn && `joined ${shortDate(joinedOn, today)}`,
    left &&
      joined(
        ['left', leftOn && shortDate(leftOn, today), leftOpen && `with ${leftOpen} open`],
        ' ',
      ),
  ]);

/** What is worth knowing about a to-do besides its day. */
export function storyNote({ state, progress }, story) {
  const { todo, ownerId, doneOn, receivedOn, daysLate, firstDate, takenOverFrom } = story;
  const day = (date) => shortDate(date, progress.period.today);
  const taken = [takenOverFrom && `from ${nameOf(state, takenOverFrom)}`];
  return joined([
    daysLate > 0 && `${plural(daysLate, 'day')} ${doneOn ? 'late' : 'overdue'}`,
    firstDate && firstDate < story.dueDay && `first due ${day(firstDate)}`,
    (takenOverFrom || story.wasTakenOverdue) &&
      joined(['taken over', ...taken, story.wasTakenOverdue && 'when overdue'], ' '),
    todo.groupId && 'for everyone',
    doneOn && todo.doneBy !== ownerId && `ticked by ${nameOf(state, todo.doneBy)}`,
    receivedOn > doneOn && `tick received ${day(receivedOn)}`,
  ]);
}

export function outcomeLabel(deadline, today) {
  const { outcome, doneOn, open } = deadline;
  if (outcome === 'met') return 'Met';
  if (outcome === 'late') return `Late, done ${shortDate(doneOn, today)}`;
  if (outcome === 'missed') return `Missed, ${open} open`;
  return outcome === 'ahead' ? doneLabel(deadline) : 'No to-dos';
}

/** "2 of 3", of the deadlines that are settled, or null while none is. */
export function deadlinesMetLabel(deadlines) {
  const settled = deadlines.filter(({ outcome }) => outcome !== 'ahead' && outcome !== 'empty');
  const done = settled.filter(({ outcome }) => outcome === 'met').length;
  return settled.length > 0 ? countLabel({ done, total: settled.length }) : null;
}

function replanNote({ replannedOn, progress: { period } }) {
  if (replannedOn.length === 0) return null;
  const days = replannedOn.map((date) => longDate(date, period.today));
  const when =
    days.length > REPLANS_NAMED ? `${days.length} days, last on ${days.at(-1)}` : days.join(', ');
  return `The team re-planned on ${when}; dates moved that way are not counted.`;
}

/** A room of routines alone has nothing to say of to-dos, unless one was put off and then deleted. */
export const tellsOfTodos = ({ progress, people }) =>
  !hasOnlyRoutines(progress) || people.some(({ putOff }) => putOff > 0);

/** How to read a report, as [term, explanation]. */
export function readingNotes(report) {
  const { progress, historyFrom, isHistoryWhole } = report;
  const { small, medium, large } = SIZE_HOURS;
  const since = `It was kept from ${fullDate(historyFrom)}`;
  const ofTodos = [
    progress.usesSizes && [
      'Hours',
      `come from sizes, which are the team’s own estimates and not time measured: small ${small}, medium ${medium}, large ${large}. A to-do without a size counts as medium.`,
    ],
    [
      'On time',
      'is by the date in force when the to-do was ticked. Work taken over when already overdue is never late.',
    ],
    [
      'Put off',
      joined(
        [
          'counts each time that someone made the date of their own to-do later.',
          replanNote(report),
        ],
        ' ',
      ),
    ],
    [
      'History',
      isHistoryWhole
        ? `cannot be edited. ${since}, when the room was made.`
        : `cannot be edited. ${since}; earlier changes of dates and owners are not known.`,
    ],
  ];
  return [
    ...(tellsOfTodos(report) ? ofTodos : []),
    progress.team.routines.due > 0 && [
      'Kept',
      'is a routine’s days done of days due, by each person’s own ticks. A day skipped or away is not due.',
    ],
  ].filter(Boolean);
}

/** Without its ending, and safe on any file system. */
export const reportFileName = ({ name }, today) =>
  `${name.replace(/[\p{C}\s\\/:*?"<>|%#.]+/gu, ' ').trim()} report ${today}`.trim();
