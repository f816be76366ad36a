import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildAppointment,
  drMenon,
  drRao,
} from '../../../../dev/fake-server/fixtures';
import { openPracticeTile } from '../../../../dev/testing/practice';
import {
  fillField,
  findUser,
  pressControl,
  server,
} from '../../../../dev/testing/renderApp';

async function openDrRao() {
  await openPracticeTile('Doctors');
  await pressControl(/Dr Anjali Rao/);
}

it('says that a clinic without doctors needs one', async () => {
  server.state.doctors = [];
  await openPracticeTile('Doctors');

  expect(await screen.findByText('No doctors yet')).toBeOnTheScreen();
});

it('lists an added doctor with the fee as typed', async () => {
  await openPracticeTile('Doctors');
  await pressControl('Add doctor');
  await fillField("Doctor's name", 'Dr Zoya Shaikh');
  await fillField('Specialty', 'Dentistry');
  await fillField('Medical registration number', 'A-1234');
  await fillField('Consultation fee', '₹1,200/-');
  await pressControl('Department, Select');
  await pressControl(/Dental/, 'radio');

  await pressControl('Save');

  expect(await screen.findByText('Dentistry · ₹1,200.00')).toBeOnTheScreen();
});

it.each(['', '1.234', '1,00,001'])('refuses the fee %j', async fee => {
  await openDrRao();

  await fillField('Consultation fee', fee);
  await pressControl('Save');

  expect(
    await screen.findByText('Enter a fee from ₹0 to ₹1,00,000'),
  ).toBeOnTheScreen();
});

it('selects a department that is created from the form', async () => {
  await openDrRao();

  await pressControl('New department');
  await fillField('Department name', 'ENT');
  fireEvent(screen.getByLabelText('Department name'), 'submitEditing');

  expect(
    await screen.findByRole('button', { name: 'Department, ENT' }),
  ).toBeOnTheScreen();
});

it('offers only the admin and doctor logins that are not linked', async () => {
  server.state.doctors = [drRao, { ...drMenon, staffId: 'member-doctor' }];
  await openDrRao();

  await pressControl('Login, Not linked');

  expect(await screen.findByRole('radio', { name: /@/ })).toHaveTextContent(
    findUser('admin').member.email,
    { exact: false },
  );
});

it('lists upcoming bookings before a deactivation', async () => {
  server.state.appointments = [buildAppointment()];
  await openDrRao();

  await pressControl('Deactivate doctor');

  expect(
    await screen.findByRole('button', { name: 'Reschedule, Asha Kulkarni' }),
  ).toBeOnTheScreen();
});

it('warns that deactivating the only doctor hides the clinic', async () => {
  server.state.doctors = [drRao];
  await openDrRao();

  await pressControl('Deactivate doctor');

  expect(await screen.findByText(/only active doctor/)).toBeOnTheScreen();
});

it('marks a deactivated doctor in the list', async () => {
  await openDrRao();

  await pressControl('Deactivate doctor');
  await pressControl('Deactivate');

  expect(
    await screen.findByRole('button', { name: 'Deactivated' }),
  ).toBeOnTheScreen();
});

it('reactivates a doctor', async () => {
  server.state.doctors = [{ ...drRao, active: false }];
  await openDrRao();

  await pressControl('Reactivate doctor');

  expect(
    await screen.findByRole('button', { name: 'Deactivate doctor' }),
  ).toBeOnTheScreen();
});
