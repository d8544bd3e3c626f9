// Built-ins that the phone's engine lacks. Node and Chromium have them, so no test would notice.
const lacking = (advice, ...selectors) =>
  selectors.map((selector) => ({ selector, message: `Hermes lacks this. ${advice}` }));
const member = (objects, properties) =>
  `MemberExpression[object.name=/^(${objects})$/][property.name=/^(${properties})$/]`;

// Without types, an iterator is known only by the call that makes it.
const HELPER =
  'MemberExpression[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]';

export const missingInHermes = [
  ...lacking('Sort a copy: [...list].sort().', 'MemberExpression[property.name="toSorted"]'),
  ...lacking('Group in a loop.', member('Object|Map', 'groupBy')),
  ...lacking('Collect with for await.', member('Array', 'fromAsync')),
  ...lacking(
    'Spread the iterator into an array first.',
    `${HELPER}[object.callee.property.name=/^(entries|keys|values)$/][object.arguments.length=0]`,
    `${HELPER}[object.callee.property.name="matchAll"]`,
    member('Iterator', '.*'),
  ),
  ...lacking(
    'Its Intl has only Collator, DateTimeFormat and NumberFormat.',
    member(
      'Intl',
      'DisplayNames|DurationFormat|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf',
    ),
  ),
];
