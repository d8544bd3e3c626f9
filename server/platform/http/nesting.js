export const DEEPEST_NESTING = 16;

/** Looks at JSON as text, so that nothing is built from a body that will be refused. */
export function nestsTooDeeply(json) {
  let depth = 0;
  let inString = false;
  for (let at = 0; at < json.length && depth <= DEEPEST_NESTING; at += 1) {
    const character = json[at];
    if (character === '"') inString = !inString;
    else if (character === '\\') at += 1;
    else if (inString) continue;
    else if (character === '[' || character === '{') depth += 1;
    else if (character === ']' || character === '}') depth -= 1;
  }
  return depth > DEEPEST_NESTING;
}
