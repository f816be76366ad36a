import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { PNG } from 'pngjs';

import type { Login } from './backend';
import { findButton, findField, openSignedIn, openTab } from './fixtures';

export const CLINIC_PROFILE = {
  address: '12 FC Road, Shivajinagar',
  city: 'Pune',
  pincode: '411004',
  phone: '020 2553 1234',
  registrationNo: 'PMC/2019/0421',
};

/** `tileTitle` is the title of one of the Practice tab's tiles. */
export async function openPracticeTile(
  page: Page,
  login: Login,
  tileTitle: string,
) {
  await openSignedIn(page, login);
  await openTab(page, 'Practice');
  await findButton(page, new RegExp(`^${tileTitle}`)).click();
}

/** `value` is `YYYY-MM-DD` or `HH:MM`. */
export async function pickValue(page: Page, label: string, value: string) {
  await findButton(page, new RegExp(`^${label}, `)).click();
  await page.getByLabel(/^Picker /).fill(value);
  await findButton(page, 'OK').click();
}

export async function submitDoctorForm(page: Page) {
  await findField(page, "Doctor's name").fill('Dr Anjali Rao');
  await findField(page, 'Specialty').fill('General Medicine');
  await findField(page, 'Medical registration number').fill('MMC 1182');
  await findField(page, 'Consultation fee').fill('500/-');
  await findButton(page, 'Save').click();
}

function buildGradientPng(index: number): Buffer {
  const png = new PNG({ width: 256, height: 192 });
  for (let offset = 0; offset < png.data.length; offset += 4) {
    png.data.set(
      [(index * 70) % 256, (offset / 4) % 256, offset / 1024, 255],
      offset,
    );
  }
  return PNG.sync.write(png);
}

export async function addPhotos(page: Page, photoCount: number) {
  const fileChooser = page.waitForEvent('filechooser');
  await findButton(page, 'Add photos').click();
  const files = Array.from({ length: photoCount }, (_, index) => ({
    name: `photo-${index}.png`,
    mimeType: 'image/png',
    buffer: buildGradientPng(index),
  }));
  await (await fileChooser).setFiles(files);
}

/** Opens the HTML that the app hands to the share sheet in a new page, at A4 size. */
export async function openPoster(page: Page): Promise<Page> {
  const download = page.waitForEvent('download');
  await findButton(page, 'Print or share poster').click();
  const html = await readFile(await (await download).path(), 'utf8');
  const poster = await page.context().newPage();
  await poster.setViewportSize({ width: 794, height: 1123 });
  await poster.setContent(html);
  return poster;
}
