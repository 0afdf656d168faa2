import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createPickedFile } from '../../dev/fakes/fakeFiles';
import { generateHistory, seedHistory } from '../../dev/seeds/generateHistory';
import { createRepositories } from '../repositories/createRepositories';
import { mergeUserData, readUserData } from '../repositories/userDataRepository';
import { createStores } from './createStores';
import { createSessionStore } from './sessionStore';
import { createSettingsStore } from './settingsStore';
import { createUserDataStore } from './userDataStore';

const MARKER_KEY = 'aolado:pendingDeletion';
const ONLINE = { isOnline: true };

const flushPromises = () => new Promise((resolve) => setTimeout(resolve));
const openRepositories = ({ storage }) => createRepositories(storage, () => undefined);

/** Starts the stores as `App` does. `app.stores` follows each restart. */
async function launchApp(services) {
  const app = {
    getUserData: () => app.stores.getStore(createUserDataStore).getState(),
    saveNickname: (nickname) =>
      app.stores.getStore(createSettingsStore).getState().updateSettings({ nickname }),
  };
  function startStores(eraseOutcome) {
    app.stores = createStores(services, startStores, eraseOutcome);
    return app.stores.getStore(createSessionStore).getState().startSession();
  }
  await startStores();
  await flushPromises();
  return app;
}

async function createUsedPhone() {
  const services = createFakeServices();
  await seedHistory(openRepositories(services), 3);
  await services.mediaStore.save('file:///photo.jpg');
  return services;
}

/** Returns `services` with a process that is terminated at storage write or removal number `stepCount`. */
function killAfterSteps(services, stepCount, { isDiskFull }) {
  const { storage } = services;
  const process = { isKilled: false };
  const initialKeyCount = storage.values.size;
  const wrapOperation =
    (name) =>
    (...args) => {
      process.isKilled ||= stepCount-- === 0;
      if (process.isKilled) return new Promise(() => undefined);
      const isRefused = isDiskFull && name === 'setItem' && storage.values.size >= initialKeyCount;
      return isRefused ? Promise.reject(new Error('Simulated full disk')) : storage[name](...args);
    };
  process.services = {
    ...services,
    storage: {
      ...storage,
      setItem: wrapOperation('setItem'),
      removeItem: wrapOperation('removeItem'),
    },
  };
  return process;
}

it('restores equal data after export and delete all, for generated histories', async () => {
  const textArbitrary = fc.string({ unit: 'binary', minLength: 1, maxLength: 100 });
  const property = fc.asyncProperty(
    fc.nat(100),
    fc.integer({ min: 1, max: 1e6 }),
    textArbitrary,
    async (dayCount, seed, text) => {
      const services = createFakeServices();
      const history = generateHistory(dayCount, { seed });
      history.communicationCards.push({ id: 'card-1', text }, { id: 'card-2', text: 'ação 🐕' });
      await mergeUserData(openRepositories(services), history, { isFirstRun: true });
      const app = await launchApp(services);

      await app.getUserData().exportData({ isIncompleteAllowed: false });
      const fileBytes = Buffer.from(services.files.cachedFiles[0].content);
      await app.getUserData().deleteAll();
      await app.getUserData().resumeServerDeletion(ONLINE);
      expect(services.storage.values.size).toBe(0);
      services.files.pickedFile = createPickedFile(fileBytes.toString());
      await app
        .getUserData()
        .restoreData(await app.getUserData().pickExportFile(), { isFirstRun: true });

      expect(await readUserData(services.storage)).toEqual({ data: history, problem: null });
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 25 });
});

describe('delete all', () => {
  it.each([false, true])(
    'survives a kill at every storage step, with isDiskFull %s',
    async (isDiskFull) => {
      let stepCount = 0;
      for (let isKilled = true; isKilled; stepCount += 1) {
        const services = await createUsedPhone();
        const process = killAfterSteps(services, stepCount, { isDiskFull });
        const killedApp = await launchApp(process.services);
        void killedApp
          .getUserData()
          .deleteAll()
          .then(() => killedApp.getUserData().resumeServerDeletion(ONLINE));
        await flushPromises();
        isKilled = process.isKilled;
        const hasStarted = services.storage.values.has(MARKER_KEY) || !isKilled;

        const app = await launchApp(services);
        await app.getUserData().resumeServerDeletion(ONLINE);

        // Without a marker the deletion has not begun for the next launch, and must not look finished.
        expect({
          phase: app.stores.getStore(createSessionStore).getState().phase,
          isPhoneEmpty: services.storage.values.size + services.mediaStore.urisById.size === 0,
          isServerCalled: services.friendsApi.calls.some(({ name }) => name === 'deleteAccount'),
        }).toEqual({
          phase: hasStarted ? 'firstRun' : 'ready',
          isPhoneEmpty: hasStarted,
          isServerCalled: hasStarted,
        });

        await app.saveNickname('Bia');
        await launchApp(services);
        expect(await openRepositories(services).settings.readFields()).toMatchObject({
          nickname: 'Bia',
        });
      }

      expect(stepCount).toBeGreaterThan(10);
    },
  );

  it('keeps later data when the marker could not be rewritten', async () => {
    const services = await createUsedPhone();
    await openRepositories(services).pendingDeletion.updateValue(() => 'phoneAndServer');
    services.storage.isFull = true;
    const app = await launchApp(services);
    services.storage.isFull = false;

    await app.saveNickname('Bia');
    await launchApp(services);

    expect(await openRepositories(services).settings.readFields()).toEqual({ nickname: 'Bia' });
  });

  it('refuses new data while an unread marker may require an erase', async () => {
    const services = await createUsedPhone();
    await openRepositories(services).pendingDeletion.updateValue(() => 'phoneAndServer');
    services.storage.failingReadKeys = /pendingDeletion/;
    const app = await launchApp(services);
    services.storage.failingReadKeys = null;

    await expect(app.saveNickname('Bia')).rejects.toMatchObject({ code: 'write_failed' });
  });

  it('erases nothing because of a damaged marker', async () => {
    const services = await createUsedPhone();
    services.storage.values.set(MARKER_KEY, '{');

    const app = await launchApp(services);

    expect(app.getUserData().isServerDeletionPending).toBe(true);
    expect(await openRepositories(services).moodEntries.readAll()).toHaveLength(9);
  });

  it('stores the marker once the disk has room', async () => {
    const services = await createUsedPhone();
    const app = await launchApp(services);
    services.storage.isFull = true;
    await app.getUserData().deleteAll();
    services.storage.isFull = false;

    await app.getUserData().resumeServerDeletion({ isOnline: false });

    expect(await openRepositories(services).pendingDeletion.readValue()).toBe('server');
  });

  it('erases a write that is in flight, and refuses a later one', async () => {
    const services = await createUsedPhone();
    const app = await launchApp(services);
    const oldSettings = app.stores.getStore(createSettingsStore).getState();
    const { setItem } = services.storage;
    let finishWrite;
    jest.spyOn(services.storage, 'setItem').mockImplementationOnce(async (key, value) => {
      await new Promise((resolve) => (finishWrite = resolve));
      await setItem(key, value);
    });
    const write = oldSettings.updateSettings({ nickname: 'Bia' });
    await flushPromises();

    const deletion = app.getUserData().deleteAll();
    await flushPromises();
    finishWrite();
    await Promise.all([write, deletion]);

    await expect(oldSettings.updateSettings({ nickname: 'Bia' })).rejects.toMatchObject({
      code: 'closed',
    });
    expect([...services.storage.values.keys()]).toEqual([MARKER_KEY]);
  });

  it('stays pending when the marker cannot be removed', async () => {
    const services = await createUsedPhone();
    const app = await launchApp(services);
    await app.getUserData().deleteAll();
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('Simulated failure'));

    await app.getUserData().resumeServerDeletion(ONLINE);

    expect(app.getUserData().isServerDeletionPending).toBe(true);
  });
});

it('purges cached copies at launch', async () => {
  const services = createFakeServices();
  await services.files.shareJson('ao-lado.json', '{}');

  await launchApp(services);

  expect(services.files.cachedFiles).toEqual([]);
});
