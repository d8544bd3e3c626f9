// The report as a page that stands alone: no script, and nothing to fetch.
import { shortDate } from '../dates.js';
import { markup } from '../html.js';
import { sumOf } from '../lists.js';
import { forecastSentence } from '../progress/forecastWords.js';
import { percentLabel, percentOf } from '../progress/percent.js';
import { hoursLabel, hoursOf } from '../progress/sizes.js';
import { countLabel, doneLabel } from '../progress/standingWords.js';
import { keptLabel } from '../routines/routineWords.js';
import { pageChart } from './pageChart.js';
import { PAGE_STYLE } from './pageStyle.js';
import {
  deadlinesMetLabel,
  fullDate,
  onTimeLabel,
  outcomeLabel,
  readingNotes,
  reportFileName,
  stayLabel,
  storyNote,
  tellsOfTodos,
} from './reportWords.js';

const CHART_WIDTH = { alone: 680, besideDeadlines: 400 };

const small = (text) => Boolean(text) && markup` <small>${text}</small>`;
// A name written right to left must not reorder what stands beside it.
const typed = (text) => markup`<bdi>${text}</bdi>`;

/** `columns` are [heading, cell(item)]. A column that is false is left out. */
function table(columns, items) {
  const shown = columns.filter(Boolean);
  const row = (item) =>
    markup`<tr>${shown.map(([, cell]) => markup`<td>${cell(item)}</td>`)}</tr>\n`;
  const headings = shown.map(([heading]) => markup`<th scope="col">${heading}</th>`);
  return markup`<table><thead><tr>${headings}</tr></thead><tbody>${items.map(row)}</tbody></table>`;
}

function header({ state: { room }, progress: { period }, firstEndDate }) {
  const moved = firstEndDate !== room.endDate && ` (first set to end on ${fullDate(firstEndDate)})`;
  return markup`<header>
<p class="quiet">Team report, as of ${fullDate(period.today)}</p>
<h1>${typed(room.name)}</h1>
<p class="goal">${typed(room.goal)}</p>
<p class="quiet">${fullDate(room.startDate)} to ${fullDate(room.endDate)}${moved}</p>
</header>`;
}

function facts({ progress: { team, usesSizes }, people, deadlines }) {
  const onTime = sumOf(people, (person) => person.onTime);
  const figures = [
    [team.total > 0 && countLabel(team), `to-dos done (${percentLabel(team.percent)})`],
    [team.done > 0 && onTimeLabel({ onTime, done: team.done }), 'done on time'],
    [usesSizes && countLabel({ done: team.hoursDone, total: team.hours }), 'estimated hours done'],
    [deadlinesMetLabel(deadlines), 'deadlines met'],
    [
      team.routines.due > 0 && countLabel({ done: team.routines.kept, total: team.routines.due }),
      'routine days kept',
    ],
  ].filter(([figure]) => figure);
  return markup`<div class="facts">${figures.map(([figure, what]) => markup`<p><b>${figure}</b>${what}</p>`)}</div>`;
}

function daysKeptLabel({ routines }) {
  const total = sumOf(routines, ({ due }) => due);
  return total > 0 ? countLabel({ done: sumOf(routines, ({ kept }) => kept), total }) : '—';
}

function peopleTable(report) {
  const { period, team, usesSizes } = report.progress;
  const rate = ({ done, total }) => percentLabel(percentOf(done, total));
  const who = (person) =>
    markup`<b>${typed(person.name)}</b>${small(stayLabel(person, period.today))}`;
  const ofTodos = [
    ['Done', (person) => (person.total > 0 ? `${countLabel(person)} (${rate(person)})` : '—')],
    usesSizes && ['Hours done', ({ hoursDone }) => hoursDone],
    ['On time', onTimeLabel],
    ['Put off', ({ putOff }) => putOff],
    ['Took over', ({ tookOver }) => tookOver],
    ['Handed on', ({ handedOn }) => handedOn],
    ['Open', ({ open, overdue }) => (overdue > 0 ? `${open} (${overdue} overdue)` : open)],
  ];
  return table(
    [
      ['Person', who],
      ...(tellsOfTodos(report) ? ofTodos : []),
      team.routines.due > 0 && ['Days kept', daysKeptLabel],
    ],
    report.people,
  );
}

function deadlinesTable({ progress: { period }, deadlines }) {
  const day = (date) => shortDate(date, period.today);
  const first = ({ firstDate, dueDate }) => firstDate !== dueDate && `first ${day(firstDate)}`;
  return table(
    [
      ['Part', ({ name }) => typed(name)],
      ['Due', (deadline) => [day(deadline.dueDate), small(first(deadline))]],
      ['Outcome', (deadline) => outcomeLabel(deadline, period.today)],
    ],
    deadlines,
  );
}

function overTime(report) {
  const hasDeadlines = report.deadlines.length > 0;
  const chart = pageChart(report, CHART_WIDTH[hasDeadlines ? 'besideDeadlines' : 'alone']);
  return markup`<div class="pair">
<section><h2>Over time${small(`${forecastSentence(report.progress)}.`)}</h2>${chart}</section>
${hasDeadlines && markup`<section><h2>Deadlines</h2>${deadlinesTable(report)}</section>`}
</div>`;
}

function workRow(report, story) {
  const { todo, doneOn, dueDay, daysLate } = story;
  const { period, usesSizes } = report.progress;
  const day = doneOn ? shortDate(doneOn, period.today) : `due ${shortDate(dueDay, period.today)}`;
  return markup`<tr><td><i>${doneOn ? '✓' : '○'}</i>${typed(todo.title)}${small(storyNote(report, story))}</td>${
    usesSizes && markup`<td class="quiet">${hoursLabel(hoursOf(todo))}</td>`
  }<td class="${daysLate > 0 ? 'late' : 'quiet'}">${day}</td></tr>\n`;
}

function workList(report, { name, detail, stories, routines = [] }) {
  const span = report.progress.usesSizes ? 2 : 1;
  const routineRow = (line) =>
    markup`<tr><td><i>↻</i>${typed(line.title)}</td><td class="quiet" colspan="${span}">${keptLabel(line)}</td></tr>\n`;
  const rows = [...routines.map(routineRow), ...stories.map((story) => workRow(report, story))];
  return (
    rows.length > 0 &&
    // As a table's head, the name is repeated on the next page.
    markup`<table class="work"><thead><tr><th colspan="${span + 1}">${typed(name)}${small(detail)}</th></tr></thead>${rows}</table>`
  );
}

function work(report) {
  const lists = [
    ...report.people.map((person) => ({
      ...person,
      detail: person.total > 0 && doneLabel(person),
      stories: [...person.finished, ...person.stillOpen],
    })),
    { name: 'Unassigned', stories: report.unassigned },
  ];
  const drawn = lists.map((list) => workList(report, list)).filter(Boolean);
  return drawn.length > 0 && markup`<h2>Who did what</h2>${drawn}`;
}

/** The HTML of what reportOf gives. */
export function reportPage(report) {
  const { state, progress } = report;
  const notes = readingNotes(report).map(([term, text]) => markup`<p><b>${term}</b> ${text}</p>`);
  return String(markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${reportFileName(state.room, progress.period.today)}</title>
<style>${PAGE_STYLE}</style>
</head>
<body>
${header(report)}
<main>
${facts(report)}
<h2>People</h2>
${peopleTable(report)}
${progress.team.total > 0 && overTime(report)}
${work(report)}
</main>
<footer>${notes}<p>Made with Goal Rooms. Days are those of ${progress.period.timeZone ?? 'this device'}; a tick has its owner’s, if known.</p></footer>
</body>
</html>`);
}
