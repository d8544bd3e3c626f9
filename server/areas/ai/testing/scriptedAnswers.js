export const SCRIPTED_PLAN = [
  { name: 'Research', todos: ['Agree on the scope', 'Collect reliable sources', 'Compare notes'] },
  {
    name: 'Make',
    todos: ['Outline the work', 'Write a first version', 'Ask a friend for feedback'],
  },
  { name: 'Finish', todos: ['Fix the weak parts', 'Hand in the final version'] },
];

export const SCRIPTED_SUMMARY = {
  summary: 'A short guide to the subject, with examples.',
  tags: ['guide', 'examples', 'reference'],
};

const PART_TODOS = [
  'Outline the # | small',
  'Gather material for the # | medium all',
  'Write up the # | large',
  'Ask for comments on the # | small',
  'Correct mistakes in the # | medium',
];

const titlesIn = ({ plan = SCRIPTED_PLAN }) => plan.flatMap(({ todos }) => todos);

// For each form, its answers in order. `ask` is the question and `fields` its [key, schema] pairs.
const ANSWERS = {
  language: ({ language, inEnglish }, ask, [[, { enum: names }]]) => [
    names.includes(language) ? language : names[0],
    inEnglish ?? ask,
  ],
  wish({ wish: { add, remove = [], shorter } = {} }) {
    const asked = [
      shorter && ['none', 'shorter'],
      remove[0] && [remove.join('; '), 'remove'],
      add && [add, 'add'],
    ];
    return [...asked.filter(Boolean).flat(), 'none', 'other', 'none', 'other'];
  },
  deadline({ deadlines = {} }, ask) {
    const [, marked] = /\[\[(.*?)\]\]/.exec(ask);
    const name = Object.entries(deadlines).find(([spelled]) => marked.includes(spelled))?.[1];
    return name ? [name, 'deadline', 'yes'] : ['Day off', 'holiday', 'no'];
  },
  sameKind: ({ isOtherKind }) => [isOtherKind ? 'no' : 'yes'],
  sameWork: ({ sameWork = [] }, ask) => [
    sameWork.some((title) => ask.endsWith(`"${title}"`)) ? 'yes' : 'no',
  ],
  plan({ plan = SCRIPTED_PLAN }, _, fields) {
    const starts = fields.flatMap(([key], at) => (key.endsWith('Stage') ? at : []));
    return starts.flatMap((start, at) => {
      const { name, todos = [] } = plan[at] ?? {};
      const count = (starts[at + 1] ?? fields.length) - start - 1;
      // Lines to spare stay blank at a stage's start, so that its last to-do is still its last.
      const blanks = Array(Math.max(0, count - todos.length));
      return [fields[start][1].enum?.[0] ?? name, ...blanks, ...todos.slice(0, count)];
    });
  },
  part({ parts = {} }, ask) {
    const [, name] = /this part only: "(.*)"/.exec(ask);
    return parts[name] ?? PART_TODOS.map((title) => title.replace('#', name.toLowerCase()));
  },
  missing: titlesIn,
  steps: titlesIn,
  summary: ({ summary: { summary, tags } = SCRIPTED_SUMMARY }) => [summary, tags.join(', ')],
};

/** The JSON object that a script gives for a request. What it has no answer for is left blank. */
export function scriptedAnswer(script, { messages, response_format: format }) {
  const { name, schema } = format.json_schema;
  const fields = Object.entries(schema.properties);
  const answers = ANSWERS[name](script, messages.at(-1).content, fields);
  return Object.fromEntries(fields.map(([key], at) => [key, answers[at] ?? '']));
}
