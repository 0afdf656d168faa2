import fc from 'fast-check';

import { restoreUserData } from '../../dev/seeds/userData';
import { createEmptyRepositories } from '../../test/exportAndRestore';
import exportFixture from '../../test/fixtures/export-v1.json';
import { EMPTY_PLAN } from '../domain/safetyPlan/safetyPlan';
import { EMPTY_ABOUT_ME } from '../schemas/aboutMe';

const [moodEntry] = exportFixture.data.moodEntries;
const [savedPhrase] = exportFixture.data.savedPhrases;
const EARLIER = '2027-01-10T12:00:00.000Z';
const LATER = '2027-01-10T13:00:00.000Z';

/** Restores `fileData` over a phone that holds `phoneData`. */
async function restoreOverPhone(phoneData, fileData, selections = {}) {
  const repositories = createEmptyRepositories();
  await restoreUserData(repositories, phoneData, { isFirstRun: false });
  const results = await restoreUserData(repositories, fileData, { isFirstRun: false, selections });
  return { repositories, results };
}

it('quotes a note of the phone that a later edit in the file replaces', async () => {
  const { results } = await restoreOverPhone(
    { moodEntries: [{ ...moodEntry, note: 'Só neste celular', updatedAt: EARLIER }] },
    { moodEntries: [{ ...moodEntry, tagIds: ['noise'], updatedAt: LATER }] },
  );

  expect(results).toMatchObject([{ replacedTexts: ['Só neste celular'] }]);
});

it('adds a card whose text the phone has only in a card that the file replaces', async () => {
  const communicationCards = [
    { id: 'edited', text: 'Texto novo', updatedAt: LATER },
    { id: 'added', text: 'Texto antigo', updatedAt: LATER },
  ];

  const { repositories } = await restoreOverPhone(
    { communicationCards: [{ id: 'edited', text: 'Texto antigo', updatedAt: EARLIER }] },
    { communicationCards },
  );

  expect(await repositories.communicationCards.readAll()).toEqual(communicationCards);
});

it('quotes the text of a file whose copy the user has edited since an earlier restore', async () => {
  const fileData = { communicationCards: [{ id: 'card', text: 'Do arquivo' }] };
  const { repositories } = await restoreOverPhone(
    { communicationCards: [{ id: 'card', text: 'Do celular' }] },
    fileData,
  );
  const [, copy] = await repositories.communicationCards.readAll();
  await repositories.communicationCards.saveRecord({ ...copy, text: 'Editado', updatedAt: LATER });

  const results = await restoreUserData(repositories, fileData, { isFirstRun: false });

  expect(results).toMatchObject([{ counts: { skipped: 1 }, skippedTexts: ['Do arquivo'] }]);
});

it.each([
  ['communicationCards', 'text', {}],
  ['savedPhrases', 'customText', savedPhrase],
  ['moodEntries', 'note', moodEntry],
  ['diaryTags', 'name', { group: 'event', isHidden: false }],
])('stores or quotes every text of both sides in %s', async (name, textField, record) => {
  const recordsArbitrary = fc.uniqueArray(
    fc.record({
      id: fc.constantFrom('a', 'b', 'c', 'd'),
      [textField]: fc.constantFrom('um', 'dois', 'três'),
      updatedAt: fc.constantFrom(undefined, EARLIER, LATER),
    }),
    { minLength: 1, selector: ({ id }) => id },
  );
  const listTexts = (records) => records.map((item) => item[textField]);

  await fc.assert(
    fc.asyncProperty(recordsArbitrary, recordsArbitrary, async (...sides) => {
      const [phoneRecords, fileRecords] = sides.map((side) =>
        side.map((fields) => ({ ...record, ...fields })),
      );

      const { repositories, results } = await restoreOverPhone(
        { [name]: phoneRecords },
        { [name]: fileRecords },
      );

      const [{ skippedTexts, replacedTexts }] = results;
      const storedTexts = listTexts(await repositories[name].readAll());
      expect([...storedTexts, ...skippedTexts]).toEqual(
        expect.arrayContaining(listTexts(fileRecords)),
      );
      expect([...storedTexts, ...replacedTexts]).toEqual(
        expect.arrayContaining(listTexts(phoneRecords)),
      );
    }),
    { seed: 12, numRuns: 500 },
  );
});

it.each([
  ['safetyPlan', EMPTY_PLAN, { coping: ['Usar o abafador'] }],
  ['aboutMe', EMPTY_ABOUT_ME, { allergies: 'Amendoim' }],
])('does not offer an emptied %s in place of a filled one', async (name, emptyValue, fields) => {
  const { results } = await restoreOverPhone(
    { [name]: { ...emptyValue, ...fields } },
    { [name]: emptyValue },
  );

  expect(results).toEqual([]);
});
