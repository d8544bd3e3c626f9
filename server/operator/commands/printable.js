// Control codes would drive the operator's terminal, and direction marks would reorder its line.
const UNSAFE = /(?![\n\t])[\p{Cc}\p{Bidi_Control}]/gu;

export const printable = (text) => text.replace(UNSAFE, '\ufffd');
export const printableLine = (text) => printable(text.replace(/\s+/g, ' '));
