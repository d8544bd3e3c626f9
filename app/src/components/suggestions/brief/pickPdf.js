import { getDocumentAsync } from 'expo-document-picker';

const PDF = 'application/pdf';

/** { name, size, file } of the chosen document, with `file` as FormData takes it, or null. */
export async function pickPdf() {
  const { assets } = await getDocumentAsync({ type: PDF, base64: false });
  if (!assets?.[0]) return null;
  // A browser gives the file itself, and a phone its address.
  const { name, size, uri, file = { uri, name: 'brief.pdf', type: PDF } } = assets[0];
  return { name, size, file };
}
