import { DEFAULT_LOCK_OPTIONS } from '../../src/domain/lock/lockRules';
import type { AppLock } from '../../src/schemas/appLock';
import { createLockStore } from '../../src/stores/lockStore';
import type { AppContext } from '../prepareApp';

export const SAMPLE_PIN = '2580';

/** Stores a lock with `SAMPLE_PIN`. */
export async function seedLock(context: AppContext, fields: Partial<AppLock> = {}): Promise<void> {
  await createLockStore(context).getState().savePin(SAMPLE_PIN, DEFAULT_LOCK_OPTIONS);
  const { appLock } = context.repositories;
  const lock = await appLock.readValue();
  if (lock) await appLock.updateValue(() => ({ ...lock, ...fields }));
}

/** Stores an "Esqueci o PIN" request that was made `elapsedHours` ago. */
export async function seedLockReset(
  { services, repositories }: AppContext,
  elapsedHours: number,
): Promise<void> {
  const requestedAt = new Date(services.clock.getNow().getTime() - elapsedHours * 3_600_000);
  await repositories.lockReset.updateValue(() => ({
    requestedAt: requestedAt.toISOString(),
    removedAt: null,
    isNoticeDismissed: false,
  }));
}

export function seedDamagedLock({ services }: AppContext): Promise<void> {
  return services.storage.setItem('aolado:appLock', '{"version":2,"data":{"sa');
}
