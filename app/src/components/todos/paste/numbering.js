// Numbers and letters leave a line only where they number the list: "9. April" is a date.
import { ANY_MONTH } from './typedDates.js';

const ALPHABETS = [
  [...'abcdefghijklmnopqrstuvwxyz'],
  'i ii iii iv v vi vii viii ix x xi xii'.split(' '),
  [...'가나다라마바사아자차카타파하'],
  [...'ㄱㄴㄷㄹㅁㅂㅅㅇㅈㅊㅋㅌㅍㅎ'],
];
const LABEL =
  /^([([]?)(\d{1,3}|[a-z]|[ivx]{2,4}|[가-하ㄱ-ㅎ])(\.\)|[.)\]、．）:]| [-–])(\s*)(.*)$/i;
const SUB_NUMBER = /^(\d{1,3})[.-](\d{1,2})[.)]?\s+(.+)$/;
const DAY_OF_MONTH = new RegExp(`^${ANY_MONTH}`, 'iu');
// "4. 9. Talk", but not the first item of "1. 4. 9. Talk" or "1. 9. April".
const DOTTED_DATE = new RegExp(
  `^\\d\\d?\\. ?\\d\\d?(?:\\.(?! ?(?:\\d\\d?(?![\\d:시])|${ANY_MONTH}))| ?\\([월화수목금토일]\\))|^[2-9]\\d\\. ?\\d\\d?\\. ?\\d\\d?\\.`,
  'iu',
);

function labelOf(line) {
  const [, opening, name, closing, space, rest] = LABEL.exec(line) ?? [];
  if (!name || DOTTED_DATE.test(line)) return null;
  const isNumber = /\d/.test(name);
  const isBracketed = /[)）]/.test(closing);
  // "3.5 km", "9:30", "e.g."
  if (!space && !isBracketed && rest && (!isNumber || /^\d/.test(rest))) return null;
  const places = isNumber
    ? [Number(name) - 1]
    : ALPHABETS.map((letters) => letters.indexOf(name.toLowerCase()));
  if (!isNumber && places.every((place) => place < 0)) return null;
  const kind = isNumber ? '1' : name === name.toLowerCase() ? 'a' : 'A';
  return {
    places,
    rest,
    style: opening + kind + closing,
    mayBeDate: isNumber && closing === '.' && DAY_OF_MONTH.test(rest),
    // A lone "A." is more often an initial.
    standsAlone:
      (isBracketed && (isNumber || kind === 'a')) || (places.includes(0) && kind !== 'A'),
  };
}

const comesAfter = (a, b) =>
  a.style === b.style && a.places.some((place, at) => place > 0 && place - 1 === b.places[at]);

function numberingLabels(labels) {
  const isCounted = (label) =>
    labels.some(
      (other) => !other.mayBeDate && (comesAfter(label, other) || comesAfter(other, label)),
    );
  const styles = new Set(labels.filter(isCounted).map(({ style }) => style));
  return labels.filter((label) =>
    label.mayBeDate ? isCounted(label) : label.standsAlone || styles.has(label.style),
  );
}

export function withoutNumbering(lines) {
  const labels = lines.map(labelOf);
  const numbering = new Set(numberingLabels(labels.filter(Boolean)));
  let [parent, child] = [null, 0];
  return lines.map((line, index) => {
    if (numbering.has(labels[index])) {
      [parent, child] = [labels[index].places[0] + 1, 0];
      return labels[index].rest;
    }
    const [, first, second, rest] = SUB_NUMBER.exec(line) ?? [];
    if (Number(first) !== parent || Number(second) !== child + 1) return line;
    child += 1;
    return rest;
  });
}
