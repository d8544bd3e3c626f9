import { findLink, hasOtherScheme } from '../links/address.js';
import { LINK_LIMITS } from '../links/limits.js';
import { TEXT_LIMITS } from '../limits.js';
import { choice, cleaned, id, line, record } from './fields.js';

export const NO_LINK_FOUND = 'No link found';
const TOO_LONG = `Use ${LINK_LIMITS.address} characters or fewer.`;

function faultOf(text) {
  if (hasOtherScheme(text)) return 'Use a link that starts with http:// or https://.';
  if (text.length > LINK_LIMITS.address) return TOO_LONG;
  return findLink(text) === text ? null : NO_LINK_FOUND;
}

const url = cleaned((text) => findLink(text) ?? text.trim(), LINK_LIMITS.sentText, TOO_LONG)
  .required('Paste or type a link.')
  .test('link', (text, { createError }) => {
    const message = text && faultOf(text);
    return !message || createError({ message });
  });

export const folderSchema = record({
  name: line(TEXT_LIMITS.folderName).required('Enter a name.'),
});

export const addressSchema = record({ url });

export const linkSchema = addressSchema.shape({ folderId: id().required('Choose a folder.') });

/** An empty title goes back to the domain. */
export const linkFormSchema = linkSchema.shape({ title: line(LINK_LIMITS.title) });

/** Setting aiState to pending is Retry. */
export const linkEditSchema = linkFormSchema.partial().shape({ aiState: choice('pending') });

export const summaryRequestSchema = record({ resourceId: id().required() });
