import { formatPhone, parsePhone } from './phone';

it.each(['098220 12345', '+91-9822012345', '9822012345', '91 98220 12345'])(
  'normalises "%s"',
  text => {
    expect(parsePhone(text)).toBe('+919822012345');
  },
);

it('refuses nine digits', () => {
  expect(parsePhone('982201234')).toBeNull();
});

it('formats a mobile number', () => {
  expect(formatPhone('+919822012345')).toBe('+91 98220 12345');
});
