// Code finds every date. The model only names what happens on each, and says whether it is a deadline.
import { TEXT_LIMITS } from '../../../../core/limits.js';
import { cleanCategory } from '../../../../core/suggestions/cleanUp.js';
import { QUOTE_LENGTH } from '../../../../core/suggestions/requestSchema.js';
import { termsOf } from '../../../../core/suggestions/terms.js';
import { comparable, firstCharacters, fitsIn, shortened } from '../../../../core/text.js';
import { examplesOf, joinLines, quote } from '../forms.js';

const MOST_DATES_READ = 40;
const MOST_DEADLINES = 20;
const MOST_DATES_OF_A_HEADING = 2;
const LETTERS_AROUND = 90;
const BYTES_OF_A_LABEL = 16;

// Naming the kind first makes the model's yes or no better. With few kinds it would pick at random.
const DUE = 'deadline submission milestone exam presentation review competition performance'.split(
  ' ',
);
const NOT_DUE = `lecture workshop meeting session visit holiday start results announcement shipping
  other`.split(/\s+/);

// A team's own workshop or trip is what it works towards.
const NOT_DUE_IN_A_GOAL = ['start', 'holiday'];

const FIELDS = [
  { label: 'Name:', tokens: 24 },
  { label: 'Kind:', choices: [...DUE, ...NOT_DUE] },
  { label: 'The team’s work must be ready by then:', choices: ['yes', 'no'] },
];

const askAbout = (heading, marked) =>
  joinLines(heading && `Heading: ${quote(heading)}`, `Text: ${quote(marked)}`);

const INSTRUCTION =
  "Name what happens on the date in [[ ]] in one to three words, in the text's own language. Then " +
  `give its kind, one of: ${[...DUE, ...NOT_DUE].join(', ')}.`;

const EXAMPLES = examplesOf(
  FIELDS,
  [
    ['Our radio play: script due [[30 May]]', 'Script', 'deadline'],
    ['There is an optional library clinic on [[Oct 6]].', 'Library clinic', 'session'],
    [
      'It must run on a phone. Upload it by [[June 9]].',
      'Prototype',
      'submission',
      'Part 2: Prototype',
    ],
    ['We will tell the winners on [[12 June]].', 'Winners', 'results'],
    ['중간 발표는 [[10월 21일]]에 합니다.', '중간 발표', 'presentation'],
    ['Entries open on … and close on [[20 July]].', 'Entries', 'deadline'],
    ['Nothing can start until we have your safety form, by [[2 June]].', 'Safety form', 'deadline'],
    ['Bands must sign up, with a photo, before [[20 June]].', 'Sign-up', 'deadline'],
    ['Chosen bands play for the producers on [[7 July]].', 'Audition', 'performance'],
    ['Fieldwork begins [[1 July]].', 'Fieldwork', 'start'],
    ['Am [[3. Oktober]] fällt das Seminar aus.', 'Kein Seminar', 'holiday'],
    ['La prueba escrita será el [[8 de junio]].', 'Prueba escrita', 'exam'],
    ['Week 3 [[May 3]] Soils and water', 'Soils and water', 'lecture'],
    ['Beta version - [[5/16]]', 'Beta version', 'milestone'],
    ['Week 8 [[June 7]] Study break, no classes', 'Study break', 'holiday'],
    ['Week 9 [[June 14]] Team talks', 'Team talks', 'presentation'],
    ['企業の方の講演は[[6月9日]]です。', '講演', 'lecture'],
    ['기획안 마감: [[5월 7일]]', '기획안', 'deadline'],
    ['题目将于[[6月2日]]公布。', '题目', 'announcement'],
  ].map(([marked, name, kind, heading]) => [
    askAbout(heading, marked),
    name,
    kind,
    DUE.includes(kind) ? 'yes' : 'no',
  ]),
);

/** The words before and after a date, without the clauses of the sentence's other dates. */
function clauseAround({ text, dates }, date) {
  const at = dates.indexOf(date);
  const [previous, next] = [dates[at - 1], dates[at + 1]];
  const whole = [text.slice(0, date.start), text.slice(date.end)];
  const since = previous && /[,;，；、] ?(.*)$/.exec(text.slice(previous.end, date.start))?.[1];
  const until = next && /^(.*)[,;，；、]/.exec(text.slice(date.end, next.start))?.[1];
  const own = [since ?? whole[0], until ?? whole[1]];
  // In "quizzes on 2 May, 9 May and 16 May" a date has no words of its own.
  return /\p{L}{4}|[^\p{sc=Latin}\P{L}]{2}/u.test(own.join(' ')) ? own : whole;
}

/** Many words are cut, at a space if there is one. */
function wordsAround(sentence, date) {
  const [before, after] = clauseAround(sentence, date);
  return [
    before.length > LETTERS_AROUND
      ? before.slice(-LETTERS_AROUND).replace(/^\S{0,20} /, '')
      : before,
    after.length > LETTERS_AROUND
      ? after.slice(0, LETTERS_AROUND).replace(/ \S{0,20}$/, '')
      : after,
  ].map((words) => words.toWellFormed());
}

function describeDate({ sentence, date, previous, heading }) {
  const [before, after] = wordsAround(sentence, date);
  const spelled = sentence.text.slice(date.start, date.end);
  // "It is due on 4 May" takes its subject from the sentence or heading before it.
  const isBare = Buffer.byteLength((before + after).replace(/\P{L}/gu, '')) <= BYTES_OF_A_LABEL;
  const leans = isBare && previous?.line === sentence.line && previous.dates.length === 0;
  const lead = leans ? `${firstCharacters(previous.text, LETTERS_AROUND)} ` : '';
  const marked = sentence.dates
    .map(({ start, end }) => sentence.text.slice(start, end))
    .filter((other) => other !== spelled)
    .reduce((text, other) => text.replace(other, '…'), `${before}\0${after}`)
    .replace('\0', () => `[[${spelled}]]`);
  return {
    ask: askAbout(isBare && heading, lead + marked),
    quote: firstCharacters(before + spelled + after, QUOTE_LENGTH),
  };
}

/** A sentence's heading, unless it stands over so many dates that it can name none. */
function headingOf({ heading }, sentences) {
  const dated = sentences.filter((other) => other.heading === heading && other.dates[0]);
  return dated.length > MOST_DATES_OF_A_HEADING ? '' : heading;
}

/** "The form is due" under "Ethics form" means the ethics form. */
function fullName(name, heading) {
  const terms = termsOf(name);
  const isPartOfHeading = terms[0] && terms.every((term) => termsOf(heading).includes(term));
  return isPartOfHeading &&
    /^[\p{L} ]+$/u.test(heading) &&
    fitsIn(heading, TEXT_LIMITS.categoryName)
    ? heading
    : name;
}

/** A deadline is not lost for a name that is one long word. */
const nameFrom = (text, categories) =>
  cleanCategory(text, categories) ??
  cleanCategory(shortened(text, TEXT_LIMITS.categoryName - 1), categories);

const datesOf = ({ dueDate, dateChoices }) => (dueDate ? [dueDate] : Object.values(dateChoices));

function distinctName(name, deadlines) {
  const isTaken = (other) => deadlines.some((each) => comparable(each.name) === comparable(other));
  const stem = firstCharacters(name, TEXT_LIMITS.categoryName - 3).trimEnd();
  let distinct = name;
  for (let number = 2; isTaken(distinct); number += 1) distinct = `${stem} ${number}`;
  return distinct;
}

function isMentionOf(deadline, name, date) {
  const sharesTerm = termsOf(name).some((term) => termsOf(deadline.name).includes(term));
  return sharesTerm && `${datesOf(deadline)}` === `${datesOf(date)}`;
}

/** The first day that a deadline can mean, by which deadlines are put in order. */
export const soonestDay = (deadline, today) =>
  datesOf(deadline)
    .sort()
    .find((date) => date >= today);

/**
 * The deadlines still to come among the sentences' dates, soonest first, and the number of dates
 * left unread. Each is { name, dueDate, quote, dateChoices?, sentences }.
 */
export async function findDeadlines(sentences, { ask, today, categories, onDeadline }) {
  const coming = sentences.flatMap((sentence, at) =>
    sentence.dates
      .filter((date) => soonestDay(date, today))
      .map((date) => ({ sentence, date, previous: sentences[at - 1] })),
  );
  const deadlines = [];
  let read = 0;
  for (const { sentence, date, previous } of coming.slice(0, MOST_DATES_READ)) {
    if (deadlines.length === MOST_DEADLINES) break;
    read += 1;
    const heading = headingOf(sentence, sentences);
    const { quote: words, ...question } = describeDate({ sentence, date, previous, heading });
    const [name, kind, isAwaited] = await ask({
      name: 'deadline',
      instruction: INSTRUCTION,
      examples: EXAMPLES,
      fields: [
        { ...FIELDS[0], keep: (text) => nameFrom(fullName(text, heading), categories) },
        ...FIELDS.slice(1),
      ],
      ...question,
    });
    const isDue = isAwaited === 'yes' || (sentence.isOfGoal && !NOT_DUE_IN_A_GOAL.includes(kind));
    if (!name || !isDue) continue;
    const known = deadlines.find((deadline) => isMentionOf(deadline, name, date));
    known?.sentences.push(sentence);
    if (known) continue;
    const { dueDate, dateChoices } = date;
    const deadline = { name: distinctName(name, deadlines), dueDate, quote: words, dateChoices };
    onDeadline(deadline);
    deadlines.push({ ...deadline, sentences: [sentence] });
  }
  deadlines.sort((a, b) => soonestDay(a, today).localeCompare(soonestDay(b, today)));
  return { deadlines, datesUnread: coming.length - read };
}
