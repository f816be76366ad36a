import { basePaiseField } from './collectionSchema';

it.each([
  ['1', 100],
  ['1,00,000', 10_000_000],
])('accepts "%s"', (text, expectedPaise) => {
  expect(basePaiseField.parse(text)).toBe(expectedPaise);
});

it.each([
  ['', /from ₹1 to ₹1,00,000/],
  ['0', /from ₹1 to ₹1,00,000/],
  ['0.99', /from ₹1 to ₹1,00,000/],
  ['₹1,00,000.01', /from ₹1 to ₹1,00,000/],
  ['1.234', /at most two decimals/],
  ['five', /like 500/],
])('refuses "%s" and names the cause', (text, expectedMessage) => {
  expect(basePaiseField.safeParse(text).error?.issues[0]?.message).toMatch(
    expectedMessage,
  );
});
