// A list from a chat, a word processor or Markdown.
import { cleanLine } from '../../../../../core/text.js';
import { withoutNumbering } from './numbering.js';

const VARIANT = '[\\ufe0e\\ufe0f]?';
// Word's bullets are letters of a symbol font: private-use characters, or an "o" or "§" and a tab.
const GLYPHS = '•◦▪▫·‣⁃∙⋅・･ㆍᆞ※■-◿☐-☒⚪⚫⬛⬜✅✓✔❏-❒❖➔-➤→⇒★☆①-⒛ⓐ-ⓩ❶-➓㉠-㉻\\ue000-\\uf8ff';
const MARK = `[${GLYPHS}]${VARIANT}|🔹|🔸|\\d\\ufe0f?\\u20e3|[-*+–—>ㅇ](?=\\s|$)|[-–](?=\\p{L}{2})|[o§Øüvq](?=\\t)|\\[[ xv✓✔]?\\](?!\\()`;
export const MARKS = new RegExp(`^(?:(?:${MARK})\\s*)+`, 'iu');
const TICK = /[☑☒✅✓✔\uf0fe]|\[[xv]\]/i;
const LAST_TICK = new RegExp(`\\s*[☑✅✓✔]${VARIANT}$`);
const STRUCK_OUT = /^(~~?)[^~]+\1$/;
// "[10:32, 9/4/2027] Ana: " and "[Ana] [오후 3:12] ", as messengers copy several messages.
const SENDER =
  /^\[(?=[^\]]*\d:\d\d)(?=[^\]]*\d[/.-]\d)[\d\s.,:/apm-]{10,30}\] [^:]{1,30}: |^\[[^\]]{1,30}\] \[[^\]]{0,4}\d\d?:\d\d[^\]]{0,4}\] /i;
const RULE = /^(?:[-_*=~─━—–+|]\s*){3,}$|^```\w*$/;
const HEADING = /^#{1,6}\s+/;
const LINK = /!?\[([^[\]]+)\]\((https?:\/\/(?:[^\s()]|\([^\s()]*\))+)\)/g;
const STRESS = /(?<![\w/*~`])(\*{1,3}|_{1,3}|~~?|`)(?=[^\s*_~`])(.{0,300}?\S)\1(?![A-Za-z\d*_~`])/g;

const withoutStress = (text) => text.replace(STRESS, (_, __, inner) => withoutStress(inner));

const plainText = (text) =>
  cleanLine(withoutStress(text.replace(LINK, '$1')).replace(/\\([*_#.[\]()!-])/g, '$1'));

function splitMarks(line) {
  const [marks = ''] = MARKS.exec(line) ?? [];
  return { marks, rest: line.slice(marks.length) };
}

/** { title, memo, isDone, isMarked } for each line. The address of a Markdown link goes to the memo. */
export function readTitles(lines) {
  const outer = lines.map((line) => splitMarks(line.trim()));
  // "**1. Read**" hides its number.
  const unwrapped = outer.map(({ rest }) => rest.replace(/^\*\*(\d[^*]+)\*\*/, '$1'));
  return withoutNumbering(unwrapped).map((line, index) => {
    const { marks, rest } = splitMarks(line);
    return {
      title: plainText(rest.replace(LAST_TICK, '')),
      memo: [...rest.matchAll(LINK)].map((link) => link[2]).join('\n'),
      isDone:
        TICK.test(outer[index].marks + marks) || LAST_TICK.test(rest) || STRUCK_OUT.test(rest),
      isMarked: rest !== lines[index].trim(),
    };
  });
}

export function readLines(given) {
  const lines = given.map((line) => line.trim().replace(SENDER, ''));
  const read = readTitles(lines.map((line) => (RULE.test(line) ? '' : line.replace(HEADING, ''))));
  return read.map(({ isMarked, ...item }, index) => {
    const leadsAList = !isMarked && read.slice(index + 1).find(({ title }) => title)?.isMarked;
    const isHeading =
      HEADING.test(lines[index]) ||
      (!isMarked && /^={3,}$/.test(lines[index + 1] ?? '')) ||
      Boolean(leadsAList && /[:：][*_]*$|^(\*\*?)[^*]+\1$|^\[.+\]$/.test(lines[index]));
    return { ...item, line: index + 1, isHeading };
  });
}
