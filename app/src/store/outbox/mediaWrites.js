export const mediaWrites = {};
