import { createHmac } from 'node:crypto';

import ipaddr from 'ipaddr.js';

/** A subscriber commonly controls a whole /56 network, which is the first seven bytes. */
const IPV6_PREFIX_BYTE_COUNT = 7;

/**
 * Returns the keyed hash of the caller's IPv4 address or IPv6 prefix. Only the last entry of
 * `forwardedFor` is used: Google appends it, and the client controls the earlier ones. All callers
 * without a valid entry, as in the emulator, share one hash.
 */
export function hashCallerAddress(forwardedFor: string | undefined, key: string): string {
  if (!key) throw new Error('the secret ADDRESS_HASH_KEY is empty');
  const address = forwardedFor?.split(',').at(-1)?.trim() ?? '';
  const bytes = ipaddr.isValid(address) ? ipaddr.process(address).toByteArray() : [];
  return createHmac('sha256', key)
    .update(Uint8Array.from(bytes.slice(0, IPV6_PREFIX_BYTE_COUNT)))
    .digest('hex');
}
