// Loaded before Expo's preset, which replaces the global with one that reaches nothing.
export const nodeFetch = globalThis.fetch;
