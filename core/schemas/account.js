import { countGraphemes } from 'unicode-segmenter/grapheme';
import { PASSWORD_LENGTH, TEXT_LIMITS } from '../limits.js';
import { cleanLine, normalised, withoutUndrawn } from '../text.js';
import {
  choice,
  cleaned,
  flag,
  id,
  limitedText,
  line,
  paragraphs,
  record,
  rule,
} from './fields.js';

const MAX_ADDRESS_LENGTH = 254;
const NOT_AN_ADDRESS = 'Enter an address such as name@example.com.';

export const displayName = line(TEXT_LIMITS.displayName).required('Enter your name.');

// "Copy link" on an address brings "mailto:" along.
const cleanAddress = (text) =>
  normalised(cleanLine(withoutUndrawn(text)), 'NFKC')
    .toLowerCase()
    .replace(/^mailto:/, '');

export const email = rule(
  cleaned(cleanAddress),
  NOT_AN_ADDRESS,
  (text) => text.length <= MAX_ADDRESS_LENGTH && /^[^\s@<>,]+@[^\s@<>,]+\.[^\s@<>,.]+$/.test(text),
).required('Enter your e-mail address.');

// No mail is sent, so nothing else would catch a slip that its owner will not type again.
const newEmail = email.test('slip', NOT_AN_ADDRESS, (text) => !/["();:[\]]|[.@]\./.test(text));

// Keyboards differ in how they compose the same letters; spaces stay as typed.
const password = limitedText((text) => normalised(text, 'NFKC'), PASSWORD_LENGTH.max).required(
  'Enter a password.',
);

export const newPassword = rule(
  password,
  `Use ${PASSWORD_LENGTH.min} characters or more.`,
  (text) => countGraphemes(text) >= PASSWORD_LENGTH.min,
);

export const signInSchema = record({ email, password });
export const signUpSchema = record({ displayName, email: newEmail, password: newPassword });
export const passwordChangeSchema = record({ password, newPassword });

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
  abuse: record({ kind: choice('person', 'photo', 'nudge').required(), id: id().required() }),
});
