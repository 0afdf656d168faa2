import { prepareApp } from '../../dev/prepareApp';
import { SAMPLE_PIN, seedDamagedLock, seedLock, seedLockReset } from '../../dev/seeds/seedLock';
import { exportAndRestore, readExportedData } from '../../test/exportAndRestore';
import { createLockStore, selectRetryTimeMs } from './lockStore';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

beforeEach(() => jest.useFakeTimers());

async function launchStore(context) {
  const store = createLockStore(context);
  await store.getState().loadLock();
  return store.getState;
}

async function createLockedPhone(fields = {}) {
  const context = await prepareApp({ setUp: (phone) => seedLock(phone, fields) });
  const { clock } = context.services;
  const moveClock = (offsetMs) => clock.setNow(new Date(clock.getNow().getTime() + offsetMs));
  return { ...context, context, clock, moveClock, getState: await launchStore(context) };
}

async function failAttempts(getState, count) {
  for (let index = 0; index < count; index += 1) await getState().verifyPin('0000');
}

describe('the stored PIN', () => {
  it('is not in storage as text', async () => {
    const { services } = await createLockedPhone();

    expect([...services.storage.values.values()].join()).not.toContain(SAMPLE_PIN);
  });

  it('has a different hash each time that it is saved', async () => {
    const { getState } = await createLockedPhone();
    const { pinHash } = getState().lock;

    await getState().savePin(SAMPLE_PIN);

    expect(getState().lock.pinHash).not.toBe(pinHash);
  });

  it('is not exported', async () => {
    const { getState, repositories } = await createLockedPhone();

    const exportedText = JSON.stringify(await readExportedData(repositories));

    expect(exportedText).not.toMatch(new RegExp(`${getState().lock.pinHash}|appLock|lockReset`));
  });

  it('is unchanged by a restore', async () => {
    const { getState, repositories } = await createLockedPhone();

    await exportAndRestore((await prepareApp({})).repositories, repositories);

    expect(await repositories.appLock.readValue()).toEqual(getState().lock);
  });
});

describe('wrong PINs', () => {
  it.each([
    [3, null],
    [4, 1],
    [5, 5],
    [6, 15],
    [7, 60],
    [30, 60],
  ])('after %i earlier ones cause a delay of %s minutes', async (count, expectedMinutes) => {
    const failures = { count, lastAt: '2027-01-01T00:00:00.000Z' };
    const { getState, clock } = await createLockedPhone({ failures });

    await failAttempts(getState, 1);

    expect(selectRetryTimeMs(getState())).toBe(
      expectedMinutes && clock.getNow().getTime() + expectedMinutes * MINUTE_MS,
    );
  });

  it('refuse the correct PIN during the delay, also after a restart', async () => {
    const { getState, context } = await createLockedPhone();
    await failAttempts(getState, 5);

    const getRestartedState = await launchStore(context);

    expect(await getRestartedState().verifyPin(SAMPLE_PIN)).toBe(false);
  });

  it('are counted when the app closes before the result is known', async () => {
    const { getState, services, repositories } = await createLockedPhone();
    const digest = jest.spyOn(services.hashing, 'computeDigest');
    digest.mockReturnValueOnce(new Promise(() => {}));

    void getState().verifyPin('0000');
    await jest.advanceTimersByTimeAsync(0);

    expect((await repositories.appLock.readValue()).failures.count).toBe(1);
  });

  it('are cleared by the correct PIN', async () => {
    const { getState, repositories } = await createLockedPhone();
    await failAttempts(getState, 4);

    await getState().verifyPin(SAMPLE_PIN);

    expect((await repositories.appLock.readValue()).failures).toBeNull();
  });

  it('keep the length of the delay when the clock moves back a year', async () => {
    const { getState, clock, moveClock } = await createLockedPhone();
    await failAttempts(getState, 5);

    moveClock(-365 * 24 * HOUR_MS);
    await getState().checkDeadlines();

    expect(selectRetryTimeMs(getState())).toBe(clock.getNow().getTime() + MINUTE_MS);
  });

  it('cause a delay on a full disk', async () => {
    const { getState, services } = await createLockedPhone();
    services.storage.isFull = true;

    await failAttempts(getState, 5);

    expect(selectRetryTimeMs(getState())).not.toBeNull();
  });
});

it('accepts the correct PIN on a full disk', async () => {
  const { getState, services } = await createLockedPhone();
  services.storage.isFull = true;

  await getState().verifyPin(SAMPLE_PIN);

  expect(getState().status).toBe('unlocked');
});

it.each([
  ['stays unlocked within the timeout', 59_000, 0, 'unlocked'],
  ['locks at the timeout', MINUTE_MS, 0, 'locked'],
  ['locks when only the wall clock advanced, as in sleep', 0, HOUR_MS, 'locked'],
  ['locks when the clock was set back into the timeout', HOUR_MS, 1000 - HOUR_MS, 'locked'],
  ['locks when the clock is before the departure', 1000, -HOUR_MS, 'locked'],
])('on return from the background, %s', async (_case, elapsedMs, offsetMs, expectedStatus) => {
  const { getState, moveClock } = await createLockedPhone();
  await getState().verifyPin(SAMPLE_PIN);

  getState().handleForegroundChange(false);
  jest.advanceTimersByTime(elapsedMs);
  moveClock(offsetMs);
  getState().handleForegroundChange(true);

  expect(getState().status).toBe(expectedStatus);
});

describe('the reset wait', () => {
  it.each([
    [71.9, 'locked'],
    [72, 'missing'],
  ])('after %f hours leaves the status %s at launch', async (elapsedHours, expectedStatus) => {
    const { context } = await createLockedPhone();
    await seedLockReset(context, elapsedHours);

    expect((await launchStore(context))().status).toBe(expectedStatus);
  });

  it('removes a damaged lock', async () => {
    const context = await prepareApp({ setUp: seedDamagedLock });
    await seedLockReset(context, 72);

    expect((await launchStore(context))().status).toBe('missing');
  });

  it('is cancelled by the correct PIN', async () => {
    const { getState, repositories } = await createLockedPhone();
    await getState().requestReset();

    await getState().verifyPin(SAMPLE_PIN);

    expect(await repositories.lockReset.hasValue()).toBe(false);
  });

  it('continues after a biometric unlock', async () => {
    const { getState } = await createLockedPhone({ isBiometricsEnabled: true });
    await getState().requestReset();

    await getState().unlockWithBiometrics();

    expect(getState()).toMatchObject({ status: 'unlocked', reset: { removedAt: null } });
  });

  it('starts again from a clock that moved back before the request', async () => {
    const { getState, clock, moveClock } = await createLockedPhone();
    await getState().requestReset();

    moveClock(-365 * 24 * HOUR_MS);
    await getState().checkDeadlines();

    expect(getState().reset.requestedAt).toBe(clock.getNow().toISOString());
  });
});

it.each([
  ['the switch is off', false, 'accepted'],
  ['the prompt is cancelled', true, 'cancelled'],
  ['the prompt fails', true, 'failed'],
])('stays locked to biometrics when %s', async (_case, isBiometricsEnabled, result) => {
  const { getState, services } = await createLockedPhone({ isBiometricsEnabled });
  services.biometrics.result = result;

  await getState().unlockWithBiometrics();

  expect(getState().status).toBe('locked');
});
