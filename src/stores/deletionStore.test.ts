import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { seedHistory } from '../../dev/seeds/generateHistory';
import { flushPromises, launchStores } from '../../test/launchStores';
import { createRepositories } from '../repositories/createRepositories';
import { createSettingsStore } from './settingsStore';

const MARKER_KEY = 'aolado:pendingDeletion';
const ONLINE = { isOnline: true };

const openRepositories = ({ storage }) => createRepositories(storage, () => undefined);

async function createSeededServices() {
  const services = createFakeServices();
  await seedHistory(openRepositories(services), 3);
  await services.mediaStore.save('file:///photo.jpg');
  return services;
}

/** Delays the next call of `service[methodName]` until the returned function is called. */
function delayNextCall(service, methodName) {
  const callMethod = service[methodName];
  let finishCall;
  const delay = new Promise((resolve) => (finishCall = resolve));
  jest
    .spyOn(service, methodName)
    .mockImplementationOnce((...args) => delay.then(() => callMethod(...args)));
  return finishCall;
}

describe('delete all', () => {
  it('keeps the keys of other libraries', async () => {
    const services = await createSeededServices();
    services.storage.values.set('firebase:user', 'x');

    await (await launchStores(services)).getDeletion().deleteAll();

    expect([...services.storage.values.keys()].sort()).toEqual([MARKER_KEY, 'firebase:user']);
  });

  it('shares no file of an export that was still reading', async () => {
    const services = await createSeededServices();
    const app = await launchStores(services);
    const finishRead = delayNextCall(services.storage, 'getAllKeys');
    const shareJson = jest.spyOn(services.files, 'shareJson');
    const exportResult = app.getUserData().exportData({ isIncompleteAllowed: false });
    await flushPromises();

    await app.getDeletion().deleteAll();
    finishRead();

    await expect(exportResult).rejects.toMatchObject({ code: 'closed' });
    expect(shareJson).not.toHaveBeenCalled();
  });

  it('purges a PDF that is finished after the deletion', async () => {
    const services = await createSeededServices();
    const app = await launchStores(services);
    const finishPdf = delayNextCall(services.files, 'sharePdf');
    const sharing = app.stores.services.files.sharePdf('resumo.pdf', '<p></p>');

    await app.getDeletion().deleteAll();
    finishPdf();
    await sharing;

    expect(services.files.cachedFiles).toEqual([]);
  });

  it('shows no welcome while a removal keeps failing', async () => {
    const services = await createSeededServices();
    const { removeItem } = services.storage;
    services.storage.removeItem = (key) =>
      key.includes('screeners') ? Promise.reject(new Error('Simulated failure')) : removeItem(key);
    await (await launchStores(services)).getDeletion().deleteAll();

    const app = await launchStores(services);

    expect([app.getSession().phase, app.getDeletion().status]).toEqual(['ready', 'localFailed']);
  });

  it('accepts new data when only the reminder could not be cancelled', async () => {
    const services = await createSeededServices();
    jest
      .spyOn(services.reminders, 'cancelReminder')
      .mockRejectedValue(new Error('Simulated failure'));
    const app = await launchStores(services);
    await app.getDeletion().deleteAll();

    await app.saveNickname('Bia');

    expect(await openRepositories(services).settings.readFields()).toEqual({ nickname: 'Bia' });
  });

  it('keeps later data when the marker could not be rewritten', async () => {
    const services = await createSeededServices();
    await openRepositories(services).pendingDeletion.updateValue(() => 'phoneAndServer');
    services.storage.isFull = true;
    const app = await launchStores(services);
    services.storage.isFull = false;

    await app.saveNickname('Bia');
    await launchStores(services);

    expect(await openRepositories(services).settings.readFields()).toEqual({ nickname: 'Bia' });
  });

  it('refuses new data while an unread marker may require a deletion', async () => {
    const services = await createSeededServices();
    await openRepositories(services).pendingDeletion.updateValue(() => 'phoneAndServer');
    services.storage.failingReadKeys = /pendingDeletion/;
    const app = await launchStores(services);
    services.storage.failingReadKeys = null;

    await expect(app.saveNickname('Bia')).rejects.toMatchObject({ code: 'closed' });
  });

  it('deletes nothing because of a damaged marker', async () => {
    const services = await createSeededServices();
    services.storage.values.set(MARKER_KEY, '{');

    const app = await launchStores(services);

    expect(app.getDeletion().status).toBe('serverQueued');
    expect(await openRepositories(services).moodEntries.readAll()).toHaveLength(9);
  });

  it('stores the marker once the disk has room', async () => {
    const services = await createSeededServices();
    const app = await launchStores(services);
    services.storage.isFull = true;
    await app.getDeletion().deleteAll();
    services.storage.isFull = false;

    await app.getDeletion().resumeServerDeletion({ isOnline: false });

    expect(await openRepositories(services).pendingDeletion.readValue()).toBe('server');
  });

  it('deletes a write that is in flight, and refuses a later one', async () => {
    const services = await createSeededServices();
    const app = await launchStores(services);
    const oldSettings = app.stores.getStore(createSettingsStore).getState();
    const finishWrite = delayNextCall(services.storage, 'setItem');
    const write = oldSettings.updateSettings({ nickname: 'Bia' });
    await flushPromises();

    const deletion = app.getDeletion().deleteAll();
    await flushPromises();
    finishWrite();
    await Promise.all([write, deletion]);

    await expect(oldSettings.updateSettings({ nickname: 'Bia' })).rejects.toMatchObject({
      code: 'closed',
    });
    expect([...services.storage.values.keys()]).toEqual([MARKER_KEY]);
  });

  it('stays pending when the marker cannot be removed', async () => {
    const services = await createSeededServices();
    const app = await launchStores(services);
    await app.getDeletion().deleteAll();
    jest.spyOn(services.storage, 'removeItem').mockRejectedValue(new Error('Simulated failure'));

    await app.getDeletion().resumeServerDeletion(ONLINE);

    expect(app.getDeletion().status).toBe('serverFailed');
  });
});

it('purges cached copies at launch', async () => {
  const services = createFakeServices();
  await services.files.shareJson('ao-lado.json', '{}');

  await launchStores(services);

  expect(services.files.cachedFiles).toEqual([]);
});
