import { picture } from '../../server/areas/media/testImages.js';
import { button } from './steps.js';

export async function jpegFile(colour) {
  const buffer = await picture(400, 300, colour).jpeg().toBuffer();
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

/** Presses the button that opens the browser's file chooser, and picks these files there. */
export async function chooseFiles(page, buttonName, files) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, buttonName).click(),
  ]);
  await chooser.setFiles(files);
}

/** Waits until `count` photos of this size show, each of them decoded. */
export async function seeImages(scope, size, count) {
  const images = scope.getByTestId(`photo-${size}`).filter({ visible: true }).locator('img');
  for (let index = 0; index < count; index += 1) {
    await images.nth(index).evaluate((image) => image.decode());
  }
}
