import { createHash } from 'node:crypto';

/** The algorithm names that the native module accepts, mapped to Node's. */
const NODE_ALGORITHMS = { 'SHA-1': 'sha1', 'SHA-256': 'sha256', 'SHA-512': 'sha512', MD5: 'md5' };

const nativeCrypto = { digestStringAsync: jest.fn() };

/** Replaces only the native module, so that expo-crypto's argument checks and defaults run. */
function importDeviceHashing() {
  const modulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = modulesCore;
  const spy = jest
    .spyOn(modulesCore, 'requireNativeModule')
    .mockImplementation((name) =>
      name === 'ExpoCrypto' ? nativeCrypto : requireNativeModule(name),
    );
  const { deviceHashing } = jest.requireActual('./hashing');
  spy.mockRestore();
  return deviceHashing;
}

const deviceHashing = importDeviceHashing();

beforeEach(() => {
  nativeCrypto.digestStringAsync.mockImplementation(async (algorithm, text, { encoding }) =>
    createHash(NODE_ALGORITHMS[algorithm]).update(text, 'utf8').digest(encoding),
  );
});

// Stored PINs depend on this algorithm and encoding. The digest is the test vector of FIPS 180.
it('returns the SHA-256 digest in lowercase hexadecimal', async () => {
  expect(await deviceHashing.computeDigest('abc')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

it('rejects when the native module rejects', async () => {
  nativeCrypto.digestStringAsync.mockRejectedValueOnce(new Error('digest failed'));

  await expect(deviceHashing.computeDigest('abc')).rejects.toThrow('digest failed');
});
