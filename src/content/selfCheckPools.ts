import { selectSituationIds } from '../domain/selfCheck/selfCheck';
import { getPoolVersion } from '../domain/selfCheck/selfCheckSeed';
import { type SelfCheckPool, selfCheckPoolSchema } from '../schemas/selfCheck';

/** Version 1 first. Seeds depend on a released pool, so new content goes into a new version. */
const POOL_LOADERS: (() => unknown)[] = [() => require('../../content/selfCheckPools/v1.json')];

export const LATEST_POOL_VERSION = POOL_LOADERS.length;

export function getSelfCheckPool(poolVersion: number): SelfCheckPool {
  const loadJson = POOL_LOADERS[poolVersion - 1];
  if (!loadJson) throw new RangeError(`poolVersion ${poolVersion} is not bundled`);
  return selfCheckPoolSchema.parse(loadJson());
}

export function getSeedSituationIds(seed: string): string[] {
  return selectSituationIds(getSelfCheckPool(getPoolVersion(seed)), seed);
}
