import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// In points. iOS takes a page's margins from here, and Android from its CSS.
const A4 = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const sharedFolder = () => new Directory(Paths.cache, 'shared');

/** The file stays until `forgetDocuments`, since the app that takes it may read it later. */
async function shareAs(name, fill, type) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  if (file.exists) file.delete();
  await fill(file);
  await shareAsync(file.uri, type);
}

export async function printPage(html) {
  await printAsync({ html, ...A4 }).catch((error) => {
    // How iOS says that its print dialog was closed.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf(html, name) {
  const { uri } = await printToFileAsync({ html, ...A4 });
  const type = { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' };
  await shareAs(`${name}.pdf`, (file) => new File(uri).move(file), type);
}

export function saveCsv(text, name) {
  const type = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };
  return shareAs(`${name}.csv`, (file) => file.write(text), type);
}

export async function forgetDocuments() {
  if (sharedFolder().exists) sharedFolder().delete();
}

/** The system's picker hands over a copy, which would stay in the cache. */
export function forgetPicked(uri) {
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
