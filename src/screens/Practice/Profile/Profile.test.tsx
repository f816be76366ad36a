import { screen } from '@testing-library/react-native';

import { openPracticeTile } from '../../../../dev/testing/practice';
import {
  fillField,
  pressControl,
  server,
} from '../../../../dev/testing/renderApp';

function getSavedPatch() {
  return server.getRequests('PATCH /clinic')[0]?.body;
}

beforeEach(() => openPracticeTile('Profile & photos'));

describe('profile', () => {
  it.each([
    ['Clinic phone', '011-23456789', { phone: '+911123456789' }],
    ['Clinic phone', ' ', { phone: null }],
    ['PIN code', '110 001', { pincode: '110001' }],
    ['PIN code', '', { pincode: null }],
  ])('saves %s typed as %j', async (label, text, expected) => {
    await fillField(label, text);
    await pressControl('Save');

    await screen.findByText('Profile saved');
    expect(getSavedPatch()).toMatchObject(expected);
  });

  it.each([
    ['Clinic name', ' ', "Enter your clinic's name"],
    ['PIN code', '011004', 'Enter a 6-digit PIN code'],
    ['Clinic phone', '2345', /^Enter a mobile number/],
  ])('shows an error beside an invalid %s', async (label, text, message) => {
    await fillField(label, text);
    await pressControl('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it('warns before a change that would hide a live clinic', async () => {
    await fillField('Registration number', '  ');

    expect(await screen.findByText(/hidden from patients/)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails', async () => {
    server.failRoute('PATCH /clinic', 500, { code: 'internal_error' });
    await fillField('City', 'Nashik');
    await pressControl('Save');

    await screen.findByText(/Something went wrong/);
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Nashik');
  });

  it('asks before discarding a change', async () => {
    await fillField('City', 'Nashik');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('GST rate', () => {
  beforeEach(() => pressControl(/GST rate/));

  it('saves a preset', async () => {
    await pressControl(/No GST/, 'radio');
    await pressControl('Confirm rate');

    await screen.findByText('GST rate set to 0%');
    expect(getSavedPatch()).toEqual({ gstRateBasisPoints: 0, gstin: null });
  });

  it('shows what a patient pays at a typed rate', async () => {
    await pressControl(/Another rate/, 'radio');
    await fillField('Rate in per cent', '12.5');

    expect(await screen.findByText('₹562.50')).toBeOnTheScreen();
  });

  it('warns that charging GST needs a GSTIN', async () => {
    expect(
      await screen.findByText('You need a GSTIN to charge GST.'),
    ).toBeOnTheScreen();
  });

  it('shows a refused GSTIN beside its field', async () => {
    server.failRoute('PATCH /clinic', 422, {
      code: 'validation_failed',
      fieldErrors: { gstin: 'check character does not match' },
    });
    await fillField('GSTIN', '27AAPFU0939F1ZW');
    await pressControl('Confirm rate');

    expect(await screen.findByText(/isn't a valid GSTIN/)).toBeOnTheScreen();
  });
});
