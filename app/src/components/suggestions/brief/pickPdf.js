import { getDocumentAsync } from 'expo-document-picker';
import { forgetPicked } from '../../../ui/sharing/documents';

const PDF = 'application/pdf';

/**
 * Hands the chosen document, if any, to `read` as { size, file }, with `file` as FormData takes it.
 * Nothing of it is kept afterwards.
 */
export async function pickPdf(read) {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  if (!assets?.[0]) return;
  // A browser gives the file itself, and a phone its address.
  const { size, uri, file = { uri, name: 'brief.pdf', type: PDF } } = assets[0];
  try {
    await read({ size, file });
  } finally {
    forgetPicked(uri);
  }
}
