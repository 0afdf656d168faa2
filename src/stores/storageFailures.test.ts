import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { generateHistory, seedHistory } from '../../dev/seeds/generateHistory';
import { restoreUserData } from '../../dev/seeds/userData';
import { readExportedData } from '../../test/exportAndRestore';
import storedFixture from '../../test/fixtures/stored-data-v1.json';
import { flushPromises, launchStores } from '../../test/launchStores';
import { createRepositories } from '../repositories/createRepositories';

/** `rejectAfterStoring` is a write on iOS. After `kill`, no call has an effect or returns. */
const FAILURE_MODES = ['reject', 'rejectAfterStoring', 'kill'];

const openRepositories = (storage) => createRepositories(storage, () => undefined);

function copyStorage({ values }) {
  const storage = createFakeStorage();
  storage.values = new Map(values);
  return storage;
}

/** Returns `storage` with a failure of call number `callIndex`, counted from `startCounting`. */
function injectFailure(storage, callIndex, mode) {
  const injection = { hasFailed: false, startCounting: () => (remainingCount = callIndex) };
  let remainingCount = Infinity;
  let reportKill;
  injection.killed = new Promise((resolve) => (reportKill = resolve));
  const wrapMethod =
    (name) =>
    async (...args) => {
      const isFailing = remainingCount-- === 0;
      injection.hasFailed ||= isFailing;
      if (injection.hasFailed && mode === 'kill') return new Promise(() => reportKill('killed'));
      if (!isFailing) return storage[name](...args);
      if (mode === 'rejectAfterStoring') await storage[name](...args);
      throw new Error(`Simulated failure of ${name}`);
    };
  const names = ['getItem', 'setItem', 'removeItem', 'getAllKeys'];
  injection.storage = Object.fromEntries(names.map((name) => [name, wrapMethod(name)]));
  return injection;
}

/**
 * Runs an operation on a copy of `initialStorage` once for each of its storage calls, with that call
 * failing, then passes the copy and the outcome to `checkResult`.
 */
async function failEachCall(initialStorage, mode, prepareOperation, checkResult) {
  for (let callIndex = 0; ; callIndex += 1) {
    const storage = copyStorage(initialStorage);
    const injection = injectFailure(storage, callIndex, mode);
    const runOperation = await prepareOperation(injection.storage);
    injection.startCounting();
    const outcome = await Promise.race([
      runOperation().then(
        () => 'resolved',
        () => 'rejected',
      ),
      injection.killed,
    ]);
    await checkResult(storage, outcome);
    if (!injection.hasFailed) return expect(callIndex).toBeGreaterThan(1);
  }
}

/** Calls `checkHistory` with the storage of each of a few generated histories that span two months. */
function forEachHistory(checkHistory, numRuns = 3) {
  const property = fc.asyncProperty(
    fc.integer({ min: 2, max: 4 }),
    fc.integer({ min: 1, max: 1e6 }),
    async (dayCount, seed) => {
      const storage = createFakeStorage();
      const options = { seed, lastDate: '2027-01-01' };
      await checkHistory(
        storage,
        await seedHistory(openRepositories(storage), dayCount, options),
        seed,
      );
    },
  );
  return fc.assert(property, { seed: 12, numRuns, endOnFailure: true });
}

/** Expects `performWrite` to happen wholly or not at all, as its outcome says, and a retry to finish it. */
async function expectAtomicWrite(initialStorage, mode, performWrite) {
  const readData = (storage) => readExportedData(openRepositories(storage));
  const reference = copyStorage(initialStorage);
  const dataBefore = await readData(reference);
  await performWrite(openRepositories(reference));
  const dataAfter = await readData(reference);
  expect(dataAfter).not.toEqual(dataBefore);
  const allowedData = {
    resolved: [dataAfter],
    rejected: [dataBefore],
    killed: [dataBefore, dataAfter],
  };

  await failEachCall(
    initialStorage,
    mode,
    (storage) => () => performWrite(openRepositories(storage)),
    async (storage, outcome) => {
      expect(allowedData[outcome]).toContainEqual(await readData(storage));
      await performWrite(openRepositories(storage));
      expect(storage.values).toEqual(reference.values);
    },
  );
}

describe.each(FAILURE_MODES)('with a %s at each storage call', (mode) => {
  it('a save stores its record once or not at all', () =>
    forEachHistory((storage, { moodEntries: [entry] }) =>
      expectAtomicWrite(storage, mode, ({ moodEntries }) =>
        moodEntries.saveRecord({ ...entry, id: 'new' }),
      ),
    ));

  it('a removal persists or is reported', () =>
    forEachHistory((storage, { screeners: [screener] }) =>
      expectAtomicWrite(storage, mode, ({ screeners }) => screeners.removeRecord(screener)),
    ));

  it.each(['2027-01-01', '2025-05-05'])(
    'a move to %s neither loses nor doubles its record',
    (date) =>
      forEachHistory((storage, { moodEntries: [entry] }) =>
        expectAtomicWrite(storage, mode, ({ moodEntries }) =>
          moodEntries.moveRecord(entry, { ...entry, date }),
        ),
      ),
  );

  it('the migration of a format 1 key loses nothing', async () => {
    const storage = copyStorage({
      values: Object.entries(storedFixture).map(([key, value]) => [key, JSON.stringify(value)]),
    });
    const [entry] = await openRepositories(storage).moodEntries.readAll();

    await expectAtomicWrite(storage, mode, ({ moodEntries }) =>
      moodEntries.saveRecord({ ...entry, id: 'new' }),
    );
  });

  it('a restore keeps the records of the phone, and a repetition completes it', () =>
    forEachHistory(async (initialStorage, history, seed) => {
      initialStorage.values.delete('aolado:firstRunCompleted');
      const [card] = history.communicationCards;
      const file = generateHistory(2, { seed: seed + 1, lastDate: '2027-01-02' });
      file.communicationCards.push({ ...card, text: 'Outra versão' });
      file.moodEntries.push({
        ...history.moodEntries[0],
        date: '2027-01-02',
        updatedAt: '2027-01-03T12:00:00Z',
      });
      const restoreFile = (storage) =>
        restoreUserData(openRepositories(storage), file, { isFirstRun: true });
      const reference = copyStorage(initialStorage);
      await restoreFile(reference);
      const listIds = (records) => records.map(({ id }) => id);

      await failEachCall(
        initialStorage,
        mode,
        (storage) => () => restoreFile(storage),
        async (storage, outcome) => {
          const { moodEntries, communicationCards, firstRunCompleted } = openRepositories(storage);
          const entryIds = listIds(await moodEntries.readAll());
          expect(entryIds).toEqual(expect.arrayContaining(listIds(history.moodEntries)));
          expect(new Set(entryIds).size).toBe(entryIds.length);
          expect(await communicationCards.readAll()).toContainEqual(card);
          expect(await firstRunCompleted.hasValue()).toBe(outcome === 'resolved');
          await restoreFile(storage);
          expect(await readExportedData(openRepositories(storage))).toEqual(
            await readExportedData(openRepositories(reference)),
          );
        },
      );
    }, 2));

  it.each([false, true])(
    'delete all, with isDiskFull %s, ends at the next launch or never looks finished',
    (isDiskFull) =>
      forEachHistory(async (initialStorage) => {
        let services;
        await failEachCall(
          initialStorage,
          mode,
          async (storage) => {
            services = createFakeServices();
            await services.mediaStore.save('file:///photo.jpg');
            const { setItem } = storage;
            let hasRoom = !isDiskFull;
            const app = await launchStores({
              ...services,
              storage: {
                ...storage,
                setItem: (...args) =>
                  hasRoom ? setItem(...args) : Promise.reject(new Error('Simulated full disk')),
                removeItem: (key) =>
                  storage
                    .removeItem(key)
                    .then(() => (hasRoom ||= !key.includes('pendingDeletion'))),
              },
            });
            return async () => {
              await app.getDeletion().deleteAll();
              await app.getDeletion().resumeServerDeletion({ isOnline: true });
            };
          },
          async (storage, outcome) => {
            await flushPromises();
            const hasStarted =
              outcome === 'resolved' || storage.values.has('aolado:pendingDeletion');
            const app = await launchStores({ ...services, storage });
            await app.getDeletion().resumeServerDeletion({ isOnline: true });

            expect({
              phase: app.getSession().phase,
              isPhoneEmpty: storage.values.size + services.mediaStore.urisById.size === 0,
              isServerCalled: services.friendsApi.calls.some(
                ({ name }) => name === 'deleteAccount',
              ),
            }).toEqual({
              phase: hasStarted ? 'firstRun' : 'ready',
              isPhoneEmpty: hasStarted,
              isServerCalled: hasStarted,
            });
            await app.saveNickname('Bia');
            await launchStores({ ...services, storage });
            expect(await openRepositories(storage).settings.readFields()).toMatchObject({
              nickname: 'Bia',
            });
          },
        );
      }, 1),
  );
});
