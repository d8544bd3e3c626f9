// What chats, Markdown and sentences put around an address, or leave raw inside it.

// Linkify knows only ASCII sentence marks, and would take these as part of the address.
const PROSE_MARKS = /[“”‘«»…。、，！？「」『』（）]|’(?!\p{L})/gu;
const MARKDOWN_LINK = /\[[^[\]]*\]\(<?(https?:\/\/(?:[^()<>"]|\([^()]*\))+)[^()]*\)/i;
const SLACK_LINK = /<(https?:\/\/[^<>|]+)\|[^<>]*>/i;
const STRESS_MARKS = /`+|\*{2,}|~~|\|\|/g;
// One such mark can end an address, so it goes only with its partner.
const STRESSED = /(?<![^\s(:])([*_~]{1,2})(?=[^\s*_~])(.{1,500}?)\1(?![\w/=&#-]|\.\w)/g;

// A Korean or Japanese particle is written against the word before it, an address too.
const PARTICLE =
  /(?<=[/=#.][\w%.~()-]*[A-Za-z\d)])(?:(?:[이가은는에로와과도의야임]|으로|이?[랑나]|이야|[이예]에?요|입니다|인데|이고|에[는도]|부터|까지)[.,!?~]*$|(?:[을를]|에서|[をは]|です).*)|(?<=\/)(?:[를을]|에서|으로|입니다|を\S+)[.,!?~]*$/;

const FILE_ENDING = String.raw`\.(?:pdf|docx?|xlsx?|pptx?|hwpx?|od[tsp]|txt|md|csv|zip|png|jpe?g|gif|mp[34]|html?|ipynb)`;
// Only an address that begins a line, or follows a label, and runs to the name of a file.
const SPACED_FILE = new RegExp(
  String.raw`(?:^|: )[<"]?(https?:\/\/[^\s/]+\/[^\s?#]*[^\s?#/,;:](?<!${FILE_ENDING})(?: [^\s?#:]+){1,12}${FILE_ENDING}(?:[?#][^\s>"]+)?)[>".]?$`,
  'i',
);

const withEscapedSpaces = (url) => url.trim().replace(/ /g, '%20');

/** The address that a line marks off as one: a Markdown or Slack link, or a file with spaces in its name. */
export function markedAddress(line) {
  const slack = SLACK_LINK.exec(line)?.[1].replace(/&amp;/g, '&');
  const url = MARKDOWN_LINK.exec(line)?.[1] ?? slack ?? SPACED_FILE.exec(asProse(line).trim())?.[1];
  return url && withEscapedSpaces(url);
}

/** With spaces for the marks that end an address. */
export const asProse = (text) =>
  text.replace(STRESS_MARKS, ' ').replace(STRESSED, ' $2 ').replace(PROSE_MARKS, ' ');

export const withoutParticle = (word) => word.replace(PARTICLE, '');
