import gstCases from '../../../server/tests/billing/gst_cases.json';
import { calculateGstPaise, formatPaise, parseRupees } from './money';

it.each([
  [0, '₹0.00'],
  [5, '₹0.05'],
  [59000, '₹590.00'],
  [18467000, '₹1,84,670.00'],
  [100000000, '₹10,00,000.00'],
  [-118000, '−₹1,180.00'],
])('formats %i paise as %s', (paise, expected) => {
  expect(formatPaise(paise)).toBe(expected);
});

it.each([
  ['19.99', 1999],
  ['19.9', 1990],
  ['1,00,000', 10000000],
  ['100,000', 10000000],
  ['₹500', 50000],
  [' Rs. 500 ', 50000],
  ['500/-', 50000],
])('parses "%s" as %i paise', (text, expected) => {
  expect(parseRupees(text)).toBe(expected);
});

it.each(['', '1.234', '19,99', '-5', '5e3', 'five'])('refuses "%s"', text => {
  expect(parseRupees(text)).toBeNull();
});

it.each(gstCases)(
  'previews GST on $basePaise at $rateBasisPoints basis points as the server does',
  ({ basePaise, rateBasisPoints, gstPaise }) => {
    expect(calculateGstPaise(basePaise, rateBasisPoints)).toBe(gstPaise);
  },
);
