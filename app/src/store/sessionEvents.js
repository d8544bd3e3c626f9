import { createAction } from '@reduxjs/toolkit';

/** { token, user, cache, writes }: each slice takes its part of what the device had stored. */
export const signedIn = createAction('session/signedIn');

/** The cache's entries whose names begin with `prefix`, by the rest of their names. */
export const cachedUnder = (cache, prefix) =>
  Object.fromEntries(
    Object.entries(cache)
      .filter(([name]) => name.startsWith(prefix))
      .map(([name, value]) => [name.slice(prefix.length), value]),
  );

/** Empties every slice that belongs to a user. */
export const signedOut = createAction('session/signedOut');
