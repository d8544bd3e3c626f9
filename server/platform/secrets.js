import { createHash, randomInt } from 'node:crypto';
import { INVITE_ALPHABET } from '../../core/inviteCode.js';

/** What is stored in a secret's place, so that a copy of the database opens nothing. */
export const idOfSecret = (secret) => createHash('sha256').update(secret).digest('base64url');

/** None of them can be mistaken for another. */
export const randomLetters = (length) =>
  Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join('');
