export const queuedFiles = {};
