// Pages are written with markup`…`, which escapes every value that is not itself such markup.
class Markup {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function textOf(value) {
  if (Array.isArray(value)) return value.map(textOf).join('');
  if (value instanceof Markup) return value.text;
  if (value === null || value === undefined || value === false) return '';
  return escaped(String(value));
}

export const escaped = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** A list is joined, and null, undefined and false leave nothing. */
export const markup = (parts, ...values) =>
  new Markup(parts.reduce((text, part, index) => text + textOf(values[index - 1]) + part));
