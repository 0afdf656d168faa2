import { PHRASES } from '../../dev/seeds/seedPhrases';
import { createEmptyRepositories, exportAndRestore } from '../../test/exportAndRestore';

const DATED_FIELDS = { at: '2027-01-04T12:00:00.000Z', date: '2027-01-04' };

it('joins the review lists of the file and the phone without duplicates', async () => {
  const [source, target] = [createEmptyRepositories(), createEmptyRepositories()];
  const [sharedMark, fileMark] = ['work-001', 'health-002'].map((id) => ({ ...DATED_FIELDS, id }));
  await source.reviewMarks.mergeRecords([{ ...sharedMark, date: '2027-01-03' }, fileMark]);
  await target.reviewMarks.saveRecord(sharedMark);

  await exportAndRestore(source, target);

  expect(await target.reviewMarks.readAll()).toEqual([sharedMark, fileMark]);
});

it('restores the phrase of a follow-up beside the phrase of its response', async () => {
  const [source, target] = [createEmptyRepositories(), createEmptyRepositories()];
  const responsePhrase = { ...PHRASES.quoted, id: 'work-001:0', situationId: 'work-001' };
  await source.savedPhrases.saveRecord(PHRASES.followUp);
  await target.savedPhrases.saveRecord(responsePhrase);

  await exportAndRestore(source, target);

  expect(await target.savedPhrases.readAll()).toEqual([responsePhrase, PHRASES.followUp]);
});

it('does not count a restored skip at a notice as seen', async () => {
  const source = createEmptyRepositories();
  const skip = { ...DATED_FIELDS, chosenIndex: null };
  await source.practiceLogs.mergeRecords([
    { ...skip, id: 'first', situationId: 'work-021' },
    { ...skip, id: 'second', situationId: 'work-022', isSkippedAtNotice: true },
  ]);

  const restored = await exportAndRestore(source);

  expect(await restored.seenSituationIds.readValue()).toEqual(['work-021']);
});
