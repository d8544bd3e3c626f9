export const linkWrites = {};
