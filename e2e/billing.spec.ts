import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { runApiAtTime } from './support/apiAtTime';
import { createAccessToken } from './support/backend';
import {
  addVisit,
  collectCash,
  findHeadlineAmount,
  openCollectionForm,
  payOnline,
  readDownload,
} from './support/billing';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';

test(
  'a ₹500 collection at 18 % shows in the ledger and raises the day total by ₹590',
  { tag: '@acceptance' },
  async ({ page, clinic }) => {
    await collectCash(
      clinic,
      (await addVisit(clinic, 'Imran Qureshi')).id,
      10000,
    );
    await addVisit(clinic);
    await openSignedIn(page, await clinic.addMember('accounts'));
    await expect(findHeadlineAmount(page)).toHaveText('₹118.00');

    await findButton(page, 'Collect').click();
    await findButton(page, /Asha Kulkarni/).click();
    await findField(page, 'Amount before GST').fill('₹500');
    await findButton(page, 'Collect ₹590.00').click();
    await findButton(page, 'Done').click();

    await expect(findHeadlineAmount(page)).toHaveText('₹708.00');
    await findButton(page, /Asha Kulkarni/).click();
    await expect(
      page.getByText('Base₹500.00GST (18%)₹90.00Total₹590.00'),
    ).toBeVisible();
  },
);

test.describe('on a phone that is already in the next day', () => {
  test.use({ timezoneId: 'Asia/Tokyo' });

  test(
    'a collection at 23:50 IST counts in that day, not the next',
    { tag: '@acceptance' },
    async ({ page, clinic, request }) => {
      const { id } = await addVisit(clinic);
      const accessToken = await createAccessToken(clinic.admin);
      await runApiAtTime('2027-01-10T23:50:00+05:30', async url => {
        await request.post(`${url}/appointments/${id}/collections`, {
          headers: { Authorization: `Bearer ${accessToken}` },
          data: { id: randomUUID(), basePaise: 50000, method: 'cash' },
          failOnStatusCode: true,
        });
      });

      await openSignedIn(page, await clinic.addMember('accounts'));

      await expect(findButton(page, /Mon, 11 Jan/)).toContainText('₹0.00');
      await findButton(page, 'Previous day').click();
      await expect(findButton(page, /Sun, 10 Jan/)).toContainText('₹590.00');
      await expect(page.getByText(/10 Jan, 11:5\d pm · Cash/)).toBeVisible();
    },
  );
});

test('the desk collects the usual fee in three taps', async ({
  page,
  clinic,
}) => {
  await addVisit(clinic);
  await openSignedIn(page, await clinic.addMember('frontdesk'));

  await page.getByText('Asha Kulkarni').click();
  await findButton(page, /Collect fee/).click();
  await findButton(page, 'Collect ₹590.00').click();

  await expect(page.getByText('R/26-27/000001')).toBeVisible();
  await findButton(page, 'Done').click();
  await findButton(page, /counter total/i).click();
  await expect(page.getByText('Cash1 payment₹590.00')).toBeVisible();
});

test('a lost response leaves one payment', async ({ page, clinic }) => {
  await addVisit(clinic);
  await openSignedIn(page, clinic.admin);
  await openCollectionForm(page);
  await page.route('**/collections', async route => {
    await route.fetch();
    await route.abort();
  });

  await findButton(page, 'Collect ₹590.00').click();

  await findButton(page, 'View receipt').click();
  await findButton(page, 'Done').click();
  await openTab(page, 'Accounts');
  await expect(findHeadlineAmount(page)).toHaveText('₹590.00');
});

/** Saves the first attempt but reports a failure. The bill stays stale until the retry. */
async function collectWithLostResponse(page: Page) {
  const failure = { status: 500, json: { code: 'internal_error' } };
  let attemptCount = 0;
  await page.route('**/bill', route =>
    attemptCount === 1 ? route.fulfill(failure) : route.continue(),
  );
  await page.route('**/collections', async route => {
    attemptCount += 1;
    const response = await route.fetch();
    await route.fulfill(attemptCount === 1 ? failure : { response });
  });
  await findButton(page, 'Collect ₹590.00').click();
  await expect(
    page.getByText(/Something went wrong on our side/),
  ).toBeVisible();
}

test('an unchanged retry after a lost response opens the receipt', async ({
  page,
  clinic,
}) => {
  await addVisit(clinic);
  await openSignedIn(page, clinic.admin);
  await openCollectionForm(page);
  await collectWithLostResponse(page);

  await findButton(page, 'Collect ₹590.00').click();

  await expect(page.getByText('Paid · Cash')).toBeVisible();
});

test('an edited retry after a lost response names the saved payment', async ({
  page,
  clinic,
}) => {
  await addVisit(clinic);
  await openSignedIn(page, clinic.admin);
  await openCollectionForm(page);
  await collectWithLostResponse(page);
  await findField(page, 'Amount before GST').fill('100');
  await page.getByRole('radio', { name: 'Card' }).click();

  await findButton(page, 'Collect ₹118.00').click();

  await expect(
    page.getByText('Your earlier attempt was saved as ₹590.00 (Cash)'),
  ).toBeVisible();
});

test('accounts corrects a wrong collection in a new clinic', async ({
  page,
  clinic,
}) => {
  await addVisit(clinic);
  await openSignedIn(page, await clinic.addMember('accounts'));
  await findButton(page, 'Collect').click();
  await findButton(page, /Asha Kulkarni/).click();
  await findButton(page, 'Collect ₹590.00').click();
  await findButton(page, 'Refund').click();
  await findField(page, 'Reason for the refund').fill('Wrong amount');
  await findButton(page, 'Refund ₹590.00').click();
  await findButton(page, 'Done').click();

  await findButton(page, 'Collect').click();
  await findButton(page, /Asha Kulkarni.*Dr Anjali Rao/).click();
  await findField(page, 'Amount before GST').fill('300');
  await findButton(page, 'Collect ₹354.00').click();
  await findButton(page, 'Done').click();

  await expect(findHeadlineAmount(page)).toHaveText('₹354.00');
});

test('the receipt prints a name as typed', async ({
  page,
  secondPage,
  clinic,
}) => {
  await collectCash(clinic, (await addVisit(clinic, '<b>प्रिया</b> & Co')).id);
  await openSignedIn(page, await clinic.addMember('accounts'));
  await findButton(page, /प्रिया/).click();
  await findButton(page, 'Receipt').click();

  await secondPage.setContent(await readDownload(page, 'Print or share'));

  await expect(
    secondPage.getByRole('cell', { name: '<b>प्रिया</b> & Co' }),
  ).toBeVisible();
});

test('a refund with a reason returns the day total to zero', async ({
  page,
  clinic,
}) => {
  await collectCash(clinic, (await addVisit(clinic)).id);
  await openSignedIn(page, await clinic.addMember('accounts'));

  await findButton(page, /Asha Kulkarni/).click();
  await findButton(page, 'Refund').click();
  await findField(page, 'Reason for the refund').fill('Wrong patient');
  await findButton(page, 'Refund ₹590.00').click();

  await expect(findHeadlineAmount(page)).toHaveText('₹0.00');
  await findButton(page, /Cash refund/).click();
  await expect(page.getByText('Wrong patient')).toBeVisible();
});

test('an online payment after a counter one appears under Refund due', async ({
  page,
  clinic,
}) => {
  const { id } = await addVisit(clinic);
  await collectCash(clinic, id);
  await openSignedIn(page, await clinic.addMember('accounts'));
  await expect(findButton(page, 'Refund due, 0')).toBeVisible();

  await payOnline(id);

  await findButton(page, 'Refund due, 1').click();
  await findButton(page, /Asha Kulkarni/).click();
  await expect(page.getByText(/paid more than once/)).toBeVisible();
});

test('the export is UTF-8 with one byte order mark', async ({
  page,
  clinic,
}) => {
  await collectCash(clinic, (await addVisit(clinic, 'प्रिया')).id);
  await openSignedIn(page, await clinic.addMember('accounts'));

  const csv = await readDownload(page, 'Export as CSV');

  expect(csv).toMatch(/^\uFEFFDate \(IST\),/);
  expect(csv).toContain(',प्रिया,Dr Anjali Rao,Cash,500.00,18.00,90.00,590.00,');
});
