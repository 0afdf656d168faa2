import { hashCallerAddress } from './addressHash';

const KEY = 'test-key';

it.each([
  ['an entry that the client added', '198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['the IPv6 form of an IPv4 address', '::ffff:203.0.113.7', '203.0.113.7'],
  ['the part after an IPv6 /56 prefix', '2001:db8:0:1ff::1', '2001:0DB8:0:100:a:b:c:d'],
  ['an invalid entry', 'unknown', undefined],
])('ignores %s', (_description, first, second) => {
  expect(hashCallerAddress(first, KEY)).toBe(hashCallerAddress(second, KEY));
});

it.each([
  ['203.0.113.7', '203.0.113.8'],
  ['2001:db8:0:100::1', '2001:db8:0:200::1'],
])('distinguishes %s from %s', (first, second) => {
  expect(hashCallerAddress(first, KEY)).not.toBe(hashCallerAddress(second, KEY));
});

it('depends on the key', () => {
  expect(hashCallerAddress('203.0.113.7', KEY)).not.toBe(hashCallerAddress('203.0.113.7', 'other'));
});

it('refuses an empty key', () => {
  expect(() => hashCallerAddress('203.0.113.7', '')).toThrow('ADDRESS_HASH_KEY');
});
