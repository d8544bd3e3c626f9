const FRAME_ID = 'printed-page';

export async function forgetDocuments() {
  document.getElementById(FRAME_ID)?.remove();
}

/** Prints from a frame, which needs no pop-up. A phone goes on reading it after print() returns. */
export function printPage(html) {
  forgetDocuments();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.sandbox = 'allow-same-origin allow-modals';
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  return new Promise((resolve) => {
    frame.onload = () => {
      frame.contentWindow.print();
      resolve();
    };
    document.body.append(frame);
  });
}

/** A browser saves a PDF from its print dialog. */
export const sharePdf = null;

export function saveCsv(text, name) {
  const href = URL.createObjectURL(new Blob([text], { type: 'text/csv' }));
  Object.assign(document.createElement('a'), { href, download: `${name}.csv` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export const forgetPicked = (uri) => URL.revokeObjectURL(uri);
