import type { AppContext } from '../prepareApp';

/** Returns a `setUp` after which each read of a key that matches `keyPattern` rejects. */
export function failReads(keyPattern: RegExp): (context: AppContext) => void {
  return ({ services }) => {
    services.storage.failingReadKeys = keyPattern;
  };
}

/** A `setUp` after which each write rejects, as on a full disk. */
export function failWrites({ services }: AppContext): void {
  services.storage.isFull = true;
}
