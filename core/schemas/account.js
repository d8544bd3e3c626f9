import { PASSWORD_LENGTH, TEXT_LIMITS } from '../limits.js';
import { cleanLine } from '../text.js';
import { cleaned, flag, id, line, paragraphs, record, rule } from './fields.js';

const MAX_ADDRESS_LENGTH = 254;

export const displayName = line(TEXT_LIMITS.displayName).required('Enter your name.');

export const email = rule(
  cleaned((text) => cleanLine(text).normalize('NFKC').toLowerCase()),
  'Enter an address such as name@example.com.',
  (text) => text.length <= MAX_ADDRESS_LENGTH && /^[^\s@<>,]+@[^\s@<>,]+\.[^\s@<>,.]+$/.test(text),
).required('Enter your e-mail address.');

// Keyboards differ in how they compose the same letters; spaces stay as typed.
const password = cleaned((text) => text.normalize('NFKC'))
  .max(PASSWORD_LENGTH.max, `Use ${PASSWORD_LENGTH.max} characters or fewer.`)
  .required('Enter a password.');

export const newPassword = password.min(
  PASSWORD_LENGTH.min,
  `Use ${PASSWORD_LENGTH.min} characters or more.`,
);

export const signInSchema = record({ email, password });
export const signUpSchema = record({ displayName, email, password: newPassword });

export const profileSchema = record({
  displayName,
  avatarKey: id().nullable(),
  notifyPrefs: record({ nudge: flag(), assigned: flag(), event: flag() }),
});

export const inquirySchema = record({
  id: id(),
  message: paragraphs(TEXT_LIMITS.inquiry).required('Write your message.'),
  screenshotKey: id().nullable(),
  appVersion: line(40).required(),
});
