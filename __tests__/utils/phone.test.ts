import { formatPhone, normalizePhone } from '../../src/utils';

test.each([
  '0532 123 45 67',
  '532 123 4567',
  '0 (532) 123-45-67',
  '905321234567',
  '+90 0532 123 45 67',
  '0090 532 123 45 67',
])('normalizePhone reads %s', (text) => {
  expect(normalizePhone(text)).toBe('+905321234567');
});

test.each(['0232 123 45 67', '532 123 45', '+44 7911 123456', ''])('normalizePhone refuses "%s"', (text) => {
  expect(normalizePhone(text)).toBeNull();
});

test('formatPhone groups the digits', () => {
  expect(formatPhone('+905321234567')).toBe('+90 532 123 45 67');
});
