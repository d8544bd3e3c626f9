import { File, Paths } from 'expo-file-system';

export const printAsync = jest.fn(async () => {});

/** The "PDF" holds the page that it was made from. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
});
