export const nudgeWrites = {};
