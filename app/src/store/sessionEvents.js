import { createAction } from '@reduxjs/toolkit';

/** { token, user, cache, writes }: each slice takes its part of what the device had stored. */
export const signedIn = createAction('session/signedIn');

/** Empties every slice that belongs to a user. */
export const signedOut = createAction('session/signedOut');
