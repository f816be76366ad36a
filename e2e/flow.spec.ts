import {
  expect,
  findButton,
  openSignedIn,
  openTab,
  test,
} from './support/fixtures';
import {
  dragCard,
  enterExitPin,
  EXIT_PIN,
  openWaitingRoom,
} from './support/queue';

test(
  'Start moves a patient to In consultation on Flow and to Now seeing on the board',
  { tag: '@acceptance' },
  async ({ page, secondPage: boardPage, clinic }) => {
    await clinic.addAppointment(await clinic.addDoctor(), {
      shouldCheckIn: true,
    });
    await openSignedIn(boardPage, await clinic.addMember('frontdesk'));
    await openWaitingRoom(boardPage);
    await expect(boardPage.getByLabel('Next, token 1, A. K.')).toBeVisible();
    await openSignedIn(page, clinic.admin);
    await openTab(page, 'Flow');

    await findButton(page, /^Asha Kulkarni, Waiting/).click();
    await findButton(page, 'Start').click();

    await expect(
      findButton(page, /^Asha Kulkarni, In consultation/),
    ).toBeVisible();
    await expect(
      boardPage.getByLabel('Now seeing, Token 1, A. K.'),
    ).toBeVisible();
  },
);

test.describe('swipe', () => {
  test.beforeEach(async ({ page, clinic }) => {
    await clinic.addAppointment(await clinic.addDoctor(), {
      shouldCheckIn: true,
    });
    await openSignedIn(page, clinic.admin);
    await openTab(page, 'Flow');
  });

  test('moves a card through each column', async ({ page }) => {
    await dragCard(page, /^Asha Kulkarni, Waiting/, 120);
    await page.mouse.up();
    await dragCard(page, /^Asha Kulkarni, In consultation/, 120);
    await page.mouse.up();

    await expect(findButton(page, /^Asha Kulkarni, Done/)).toBeVisible();
  });

  test('returns a card that is released early', async ({ page }) => {
    const card = findButton(page, /^Asha Kulkarni, Waiting/);
    await dragCard(page, /^Asha Kulkarni, Waiting/, 50);

    await page.mouse.up();

    await expect.poll(async () => (await card.boundingBox())?.x).toBe(16);
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});

test.describe('waiting-room board', () => {
  test.beforeEach(async ({ page, clinic }) => {
    await clinic.addAppointment(await clinic.addDoctor(), {
      shouldCheckIn: true,
    });
    await openSignedIn(page, clinic.admin);
    await openWaitingRoom(page);
  });

  test('returns after a relaunch', async ({ page }) => {
    await page.reload();

    await expect(page.getByLabel('Next, token 1, A. K.')).toBeVisible();
  });

  test('closes with the staff code', async ({ page }) => {
    await findButton(page, 'Leave the board').click();

    await enterExitPin(page, EXIT_PIN);

    await expect(findButton(page, 'Start, Asha Kulkarni')).toBeVisible();
  });

  test('signs out after five wrong codes', async ({ page }) => {
    await findButton(page, 'Leave the board').click();

    for (let attempt = 0; attempt < 5; attempt++) {
      await enterExitPin(page, '0000');
    }

    await expect(findButton(page, 'Sign in')).toBeVisible();
  });
});
