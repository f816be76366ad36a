import { parseRate } from './gstRate';

it.each([
  ['0', 0],
  ['18', 1800],
  [' 12.5 % ', 1250],
  ['0.29', 29],
  ['100', 10000],
  ['100.01', null],
  ['1.234', null],
  ['-5', null],
  ['', null],
])('parses %j as %j basis points', (text, expected) => {
  expect(parseRate(text)).toBe(expected);
});
