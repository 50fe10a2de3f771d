import {createPhoneUrl} from './phoneUrl';

it.each([
  ['+49 30 123-456', 'tel:+4930123456'],
  ['+49 (0)30 123456', 'tel:+4930123456'],
  ['(+48) 22 123 45 67', 'tel:+48221234567'],
  ['(0)30 / 123456', 'tel:030123456'],
])('converts %s to %s', (phone, expectedUrl) => {
  expect(createPhoneUrl(phone)).toBe(expectedUrl);
});
