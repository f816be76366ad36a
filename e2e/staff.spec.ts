import { generateEmail, PASSWORD } from './support/clinic';
import {
  expect,
  findButton,
  findField,
  openSignedIn,
  test,
} from './support/fixtures';
import { receiveCode, SINGLE_USE_CODE_PATTERN } from './support/mail';
import {
  completeEnrolment,
  submitInvitationCode,
  submitPassword,
  submitRecoveryCode,
} from './support/signIn';
import { openStaff } from './support/staff';

test("an invitee enrols and gets only the role's tabs", async ({
  page,
  secondPage,
  clinic,
}) => {
  const email = generateEmail();
  await openStaff(page, clinic.admin);
  await findButton(page, 'Invite').click();
  await findField(page, 'Email').fill(email);
  await page.getByRole('radio', { name: /^Doctor/ }).click();
  await findButton(page, 'Send invite').click();

  await secondPage.goto('/');
  await submitInvitationCode(secondPage, await receiveCode(email));
  await findField(secondPage, 'Your name').fill('Dr Suresh Menon');
  await findField(secondPage, 'Password').fill(PASSWORD);
  await findButton(secondPage, 'Create account').click();
  await completeEnrolment(secondPage, email);

  await expect(secondPage.getByRole('tab')).toHaveText([
    /Today/,
    /Flow/,
    /Patients/,
  ]);
});

test("deactivation signs the member's phone out", async ({
  page,
  secondPage,
  clinic,
}) => {
  await openSignedIn(secondPage, await clinic.addMember('frontdesk'));
  await openStaff(page, clinic.admin);

  await findButton(page, /^Pooja Nair/).click();
  await findButton(page, /^Deactivate/).click();
  await findButton(page, 'Deactivate').click();

  await expect(secondPage.getByText("You've been signed out")).toBeVisible();
});

test("an admin's reset code leads to a new enrolment", async ({
  page,
  secondPage,
  clinic,
}) => {
  const desk = await clinic.addMember('frontdesk');
  await openStaff(page, clinic.admin);
  await findButton(page, /^Pooja Nair/).click();
  await findButton(page, /^Reset authenticator/).click();
  await findButton(page, 'Reset authenticator').click();
  const code = await page.getByText(SINGLE_USE_CODE_PATTERN).innerText();

  await secondPage.goto('/');
  await submitPassword(secondPage, desk);
  await submitRecoveryCode(secondPage, code);
  await completeEnrolment(secondPage, desk.email);

  await expect(findButton(secondPage, 'Walk-in')).toBeVisible();
});
