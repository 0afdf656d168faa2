import fc from 'fast-check';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createPickedFile } from '../../dev/fakes/fakeFiles';
import { generateHistory } from '../../dev/seeds/generateHistory';
import { createFileText, restoreUserData } from '../../dev/seeds/userData';
import { readExportedData } from '../../test/exportAndRestore';
import { launchStores } from '../../test/launchStores';

async function restoreText(app, services, text, options) {
  services.files.pickedFile = createPickedFile(text);
  const { pickExportFile, restoreData } = app.getUserData();
  return restoreData(await pickExportFile(options), options);
}

afterEach(() => jest.restoreAllMocks());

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
      const app = await launchStores(services);
      await restoreUserData(app.stores.repositories, history, { isFirstRun: true });

      await app.getUserData().exportData({ isIncompleteAllowed: false });
      const fileBytes = Buffer.from(services.files.cachedFiles[0].content);
      await app.getDeletion().deleteAll();
      await app.getDeletion().resumeServerDeletion({ isOnline: true });
      expect(services.storage.values.size).toBe(0);
      await restoreText(app, services, fileBytes.toString(), { isFirstRun: true });

      expect(await readExportedData(app.stores.repositories)).toMatchObject(history);
    },
  );

  await fc.assert(property, { seed: 7, numRuns: 25 });
});

it('removes the photo file of a favourite person whom the file replaces', async () => {
  const services = createFakeServices();
  const app = await launchStores(services);
  const photoId = await services.mediaStore.save('file:///photo.jpg');
  await app.stores.repositories.favoritePerson.updateValue(() => ({
    name: 'Bia',
    phone: '+5521987654321',
    photoId,
  }));

  await restoreText(app, services, createFileText(generateHistory(0)), {
    isFirstRun: false,
    selections: { favoritePerson: 'file' },
  });

  expect(services.mediaStore.urisById.size).toBe(0);
});

it('parses and serializes a year in pieces of less than a tenth of the file', async () => {
  const services = createFakeServices();
  const app = await launchStores(services);
  const text = createFileText(generateHistory(365));
  const parseSpy = jest.spyOn(JSON, 'parse');
  const stringifySpy = jest.spyOn(JSON, 'stringify');

  await restoreText(app, services, text, { isFirstRun: true });
  await app.getUserData().exportData({ isIncompleteAllowed: false });

  const pieces = [
    ...parseSpy.mock.calls.flat(),
    ...stringifySpy.mock.results.map(({ value }) => value),
  ];
  expect(pieces.filter((piece) => piece?.length > text.length / 10)).toEqual([]);
});
