// Rows from a spreadsheet, a CSV file or a Markdown table.
import Papa from 'papaparse';
import { cleanLine, comparable } from '../../../../../core/text.js';
import { membersNamed } from './namedMembers.js';
import { MARKS, readTitles } from './readLines.js';
import { datesOfColumn } from './typedDates.js';

const HEADERS = Object.entries({
  title:
    /^(task( name)?|title|to[- ]?do|(action )?item|what|activity|할 ?일|업무|작업|과제|제목|내용|항목|aufgabe|titel|tarea|tâche)s?$/,
  who: /^(who|assignee|assigned( to)?|owner|member|person|responsible|담당자?|wer|zuständig|responsable)$/,
  date: /^(due( date| by)?|date|deadline|when|end( date)?|마감일?|기한|날짜|일정|datum|frist|fällig|fecha|échéance)$/,
  done: /^(done|status|completed?|상태|완료( ?여부)?|erledigt|estado|statut)$/,
  number: /^(#|no|nr|id|번호|순번)$/,
  other:
    /^(name|notes?|memo|description|comments?|start( date)?|priority|category|이름|비고|메모)$/,
});
const DONE = /^(true|yes|y|x|o|done|completed?|finished|완료|erledigt|wahr|ja|[☑✅✓✔]\ufe0f?)$/i;
const A_STATUS =
  /^(true|false|done|open|to ?do|in progress|not started|완료|미완료|진행 ?중|[☐☑✅✓✔]\ufe0f?)$/i;
const NOTHING = /^([-–—?]*|n\/a|#n\/a|none|null|tbd|tba|미정|없음)$/i;
// A word processor puts a tab after a list's number, where a spreadsheet's row has more to follow.
const NUMBER_AND_TAB = /^[([]?[\w가-하.]{1,6}[.)\]]\t|^\d+(\.\d+)+\t/;
const HEADER_WITHIN = 6;
const MOST_COLUMNS = 30;

const roleOf = (cell) =>
  HEADERS.find(([, words]) => words.test(comparable(cell).replace(/^\*+|[*.:?]+$/g, '')))?.[0];
const isHeader = (cells) => cells.filter(roleOf).length >= 2;
const filled = (cells) => cells.filter((cell) => !NOTHING.test(cell));

function delimiterOf(lines) {
  const hasCells = (line) =>
    line.trim().replace(MARKS, '').replace(NUMBER_AND_TAB, '').includes('\t');
  // Sentences have commas too, so those count only under a header.
  const top = lines.slice(0, HEADER_WITHIN).map((line) => line.replace(/"/g, ''));
  const headed = [...'\t,;|'].find((mark) => top.some((line) => isHeader(line.split(mark))));
  if (headed) return headed;
  if (lines.some(hasCells)) return '\t';
  return lines.filter((line) => /^\s*\|.+\|\s*$/.test(line)).length > 1 ? '|' : null;
}

function rowsOf(text, delimiter) {
  const parsed = Papa.parse(text, { delimiter, newline: '\n' });
  // A title may begin with a quotation mark that is no quoting.
  const rows =
    parsed.errors.length > 0 ? text.split('\n').map((line) => line.split(delimiter)) : parsed.data;
  return rows
    .map((cells, index) => ({ line: index + 1, cells: cells.map(cleanLine) }))
    .filter(({ cells }) => cells.some((cell) => !/^(?:[-:=]*|```\w*)$/.test(cell)));
}

/** A header in any language has words above what are otherwise members and dates. */
function headerIndex(rows, { members, today }) {
  const known = rows.slice(0, HEADER_WITHIN).findIndex(({ cells }) => isHeader(cells));
  if (known >= 0) return known;
  const holdsData = ({ cells }) =>
    cells.some((cell) => membersNamed(cell, members).length > 0) ||
    datesOfColumn(cells, today).flat().length > 0;
  const [first, ...rest] = rows;
  const isFull = first.cells.length > 2 && filled(first.cells).length === first.cells.length;
  const isWorded = first.cells.some(roleOf) || (isFull && rest.length > 0 && rest.every(holdsData));
  return isWorded && !holdsData(first) ? 0 : -1;
}

/** Which column holds what, by its header or else by what most of its cells hold. */
function findColumns(columns, header, { members, today }) {
  const free = new Set(columns.keys());
  const headed = (role) => [...free].find((at) => roleOf(header[at] ?? '') === role);
  const mostly = (fits, share = 0.5) =>
    [...free].find((at) => {
      const cells = filled(columns[at]);
      return cells.length > 0 && cells.filter(fits).length >= cells.length * share;
    });
  const take = (at) => (free.delete(at) ? at : undefined);

  const headedTitle = take(headed('title'));
  const date = take(headed('date') ?? mostly((cell) => datesOfColumn([cell], today)[0].length > 0));
  const done = take(headed('done') ?? mostly((cell) => A_STATUS.test(cell), 1));
  take(headed('number') ?? mostly((cell) => /^\d{1,3}[.)]?$/.test(cell), 1));
  const isMember = (cell) => membersNamed(cell, members).length > 0;
  const who = take(
    headed('who') ??
      (free.size > 1 || headedTitle >= 0
        ? (mostly(isMember, 1) ?? mostly(isMember, 0.3))
        : undefined),
  );
  const title = headedTitle ?? take(mostly(() => true));
  return { title, who, date, done, others: [...free] };
}

/** The rows as items, or null where the text is no table. What has no field of its own goes to the memo. */
export function readTable(text, room) {
  const delimiter = delimiterOf(text.split('\n'));
  const rows = delimiter ? rowsOf(text, delimiter) : [];
  if (rows.length === 0) return null;
  const start = headerIndex(rows, room) + 1;
  const header = rows[start - 1]?.cells ?? [];
  const body = rows.slice(start);
  const width = Math.min(MOST_COLUMNS, Math.max(0, ...body.map(({ cells }) => cells.length)));
  const columns = Array.from({ length: width }, (_, at) =>
    body.map(({ cells }) => cells[at] ?? ''),
  );
  const found = findColumns(columns, header, room);
  const column = (role) => columns[found[role]] ?? body.map(() => '');
  const dates = datesOfColumn(column('date'), room.today);
  const asItem = ({ line, cells }) => ({ line, title: filled(cells).join(' · '), isHeading: true });

  const items = readTitles(column('title')).map(({ title, memo, isDone }, row) => {
    const { line, cells } = body[row];
    if (!title || isHeader(cells)) return asItem(body[row]);
    const [who] = filled([column('who')[row]]);
    const [when] = filled([column('date')[row]]);
    const notes = found.others
      .filter((at) => !NOTHING.test(columns[at][row]))
      .map((at) => [header[at], cells[at]].filter(Boolean).join(': '));
    return {
      line,
      title,
      memo: [memo, ...notes].filter(Boolean).join('\n'),
      isDone: isDone || DONE.test(column('done')[row]),
      who: who && { text: who, meanings: membersNamed(who, room.members) },
      when: when && { text: when, meanings: dates[row] },
    };
  });
  return [...rows.slice(0, start).map(asItem), ...items];
}
