import { buildBill } from '../../../../dev/fake-server/billingFixtures';
import { buildAppointment } from '../../../../dev/fake-server/fixtures';
import { buildUpiUrl } from './upiUrl';

it('carries the exact total, without digit grouping', () => {
  const bill = buildBill(buildAppointment({ token: 12 }));

  expect(buildUpiUrl('clinic@ybl', bill, 118005)).toBe(
    'upi://pay?pa=clinic@ybl&pn=Sahyadri%20Family%20Clinic&am=1180.05&cu=INR&tn=Token%2012',
  );
});

it("keeps the clinic's name in one parameter", () => {
  const bill = buildBill(buildAppointment());
  bill.clinic.name = 'Rao & Sons';

  expect(buildUpiUrl('clinic@ybl', bill, 59000)).toContain(
    '&pn=Rao%20%26%20Sons&am=590.00&',
  );
});
