import type { Page } from '@playwright/test';
import { randomBytes, randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';

import { findButton, test } from './fixtures';

export const MEGABYTE = 1024 * 1024;

/** A JPEG of grey noise, about 0.8 MB for each million pixels. */
export async function generateJpeg(page: Page, width: number, height: number) {
  const dataUri = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pixels = new ImageData(size.width, size.height);
      for (let offset = 0; offset < pixels.data.length; offset += 4) {
        pixels.data.fill(Math.random() * 256, offset, offset + 3);
        pixels.data[offset + 3] = 255;
      }
      const context = canvas.getContext('2d')!;
      context.putImageData(pixels, 0, 0);
      return canvas.toDataURL('image/jpeg', 0.95);
    },
    { width, height },
  );
  return Buffer.from(dataUri.split(',')[1]!, 'base64');
}

/** An uncompressed PNG of noise, 3 bytes for each pixel. */
export function generatePng(edgePixels: number): Buffer {
  const png = new PNG({ width: edgePixels, height: edgePixels });
  png.data = randomBytes(edgePixels * edgePixels * 3);
  return PNG.sync.write(png, {
    colorType: 2,
    inputColorType: 2,
    inputHasAlpha: false,
    filterType: 0,
    deflateLevel: 0,
  });
}

/** Answers the file dialog that `buttonName` opens. Each file is named `.jpg`. */
export async function chooseImages(
  page: Page,
  buttonName: string,
  ...buffers: Buffer[]
) {
  const paths = buffers.map(buffer => {
    const path = test.info().outputPath(`${randomUUID()}.jpg`);
    writeFileSync(path, buffer);
    return path;
  });
  const chooserPromise = page.waitForEvent('filechooser');
  await findButton(page, buttonName).click();
  const chooser = await chooserPromise;
  await chooser.setFiles(paths);
}

/** Limits the page to 50 kB a second upstream. */
export async function throttleUploads(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 50_000,
  });
}
