import { expect } from '@playwright/test';
import { plainImage } from '../../server/src/test-utils';
import { button } from './app';

/** Answers the file chooser that stands in for the camera and the gallery in a browser. */
export async function pickPhoto(page, source = 'Gallery', bytes?) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, source).click();
  const buffer = bytes ?? (await plainImage(3000, 4000).jpeg().toBuffer());
  await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Waits until the picture with that label has really come from the server. */
export const expectPictureLoaded = (page, name) =>
  expect
    .poll(() =>
      page
        .getByRole('img', { name })
        .locator('img')
        .evaluateAll(all => all.some(({ src, naturalWidth }) => /media/.test(src) && naturalWidth)),
    )
    .toBe(true);
