import {
  buildBill,
  buildTransaction,
} from '../../../../dev/fake-server/billingFixtures';
import { buildAppointment } from '../../../../dev/fake-server/fixtures';
import { buildReceiptHtml } from './receiptHtml';

it.each([
  'R/26-27/000001',
  '<th>Consultation fee</th><td>₹500.00</td>',
  '<th>GST (18%)</th><td>₹90.00</td>',
  '<th>Total paid</th><td>₹590.00</td>',
  'GSTIN 27AAPFU0939F1ZV',
  'This is a payment receipt, not a tax invoice.',
])('prints %s', expected => {
  expect(
    buildReceiptHtml(buildBill(buildAppointment()), buildTransaction()),
  ).toContain(expected);
});

it('escapes every text that a user typed', () => {
  const bill = buildBill(buildAppointment());
  Object.assign(bill.clinic, {
    name: '<b>',
    address: '<b>',
    city: '<b>',
    registrationNo: '<b>',
  });
  const payment = buildTransaction({
    patientName: '<b>',
    doctorName: '<b>',
    staffName: '<b>',
  });

  expect(buildReceiptHtml(bill, payment).match(/&lt;b&gt;/g)).toHaveLength(7);
});

it('says that a payment was refunded', () => {
  const payment = buildTransaction({ refundedAt: '2027-01-10T18:45:00Z' });

  expect(buildReceiptHtml(buildBill(buildAppointment()), payment)).toContain(
    'Refunded in full on 11 Jan 2027, 12:15 am',
  );
});
