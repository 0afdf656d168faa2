import fc from 'fast-check';

import { createFakeStorage } from '../../dev/fakes/fakeStorage';
import { createRepositories } from './createRepositories';

const JANUARY_KEY = 'aolado:moodEntries:2027-01';

function createEntry(id, date = '2027-01-11') {
  return { id, at: `${date}T12:00:00.000Z`, date, mood: 3, energy: 4 };
}

function encodeValue(data, version = 2) {
  return JSON.stringify({ version, data });
}

function setUpRepositories(values = {}) {
  const storage = createFakeStorage();
  storage.values = new Map(Object.entries(values));
  const problems = [];
  return { storage, problems, ...createRepositories(storage, (problem) => problems.push(problem)) };
}

describe('a log', () => {
  it('stores each month under its own versioned key', async () => {
    const { storage, moodEntries } = setUpRepositories();

    await moodEntries.saveRecord(createEntry('a'));
    await moodEntries.saveRecord(createEntry('b', '2027-02-01'));

    expect(Object.fromEntries(storage.values)).toEqual({
      [JANUARY_KEY]: encodeValue([createEntry('a')]),
      'aolado:moodEntries:2027-02': encodeValue([createEntry('b', '2027-02-01')]),
    });
  });

  it('reads only the months of a range', async () => {
    const { storage, moodEntries } = setUpRepositories();
    const dates = ['2026-11-30', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-02'];
    await moodEntries.mergeRecords(dates.map((date) => createEntry(date, date)));
    storage.failingReadKeys = /2026-11/;

    const entries = await moodEntries.readRange('2026-12-31', '2027-01-01');

    expect(entries.map(({ date }) => date)).toEqual(['2026-12-31', '2027-01-01']);
  });

  it('reads only the newest month for readLatest', async () => {
    const { storage, moodEntries } = setUpRepositories();
    await moodEntries.mergeRecords([createEntry('newest'), createEntry('older', '2026-12-31')]);
    storage.failingReadKeys = /2026-12/;

    expect((await moodEntries.readLatest(1)).items).toEqual([createEntry('newest')]);
  });

  it('skips a damaged newest month for readLatest', async () => {
    const { moodEntries } = setUpRepositories({ 'aolado:moodEntries:2027-02': '{' });
    await moodEntries.saveRecord(createEntry('a'));

    expect((await moodEntries.readLatest(1)).items).toEqual([createEntry('a')]);
  });

  it('visits months newest first, until the visitor returns false', async () => {
    const { moodEntries } = setUpRepositories();
    await moodEntries.mergeRecords(
      ['2025-03-01', '2027-01-01', '2026-06-01'].map((date) => createEntry(date, date)),
    );
    const months = [];

    await moodEntries.forEachMonth((_entries, month) => months.push(month) < 2);

    expect(months).toEqual(['2027-01', '2026-06']);
  });

  it('keeps no data of a removed record', async () => {
    const { storage, moodEntries } = setUpRepositories();
    await moodEntries.saveRecord(createEntry('a'));

    await moodEntries.removeRecord(createEntry('a'));

    expect(storage.values.size).toBe(0);
  });

  it('keeps every record of concurrent saves', async () => {
    await fc.assert(
      fc.asyncProperty(fc.scheduler(), fc.uniqueArray(fc.uuid()), async (scheduler, ids) => {
        const { storage, moodEntries } = setUpRepositories();
        storage.getItem = scheduler.scheduleFunction(storage.getItem);
        storage.setItem = scheduler.scheduleFunction(storage.setItem);

        const saves = Promise.all(ids.map((id) => moodEntries.saveRecord(createEntry(id))));
        const entries = await scheduler.waitFor(saves.then(moodEntries.readAll));

        expect(entries.map(({ id }) => id)).toEqual(ids);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('refuses an invalid record before it writes', async () => {
    const { storage, moodEntries } = setUpRepositories();

    await expect(moodEntries.saveRecord({ ...createEntry('a'), mood: 6 })).rejects.toThrow();

    expect(storage.values.size).toBe(0);
  });
});

describe('a rejected read', () => {
  it('prevents the write and is reported', async () => {
    const storedText = encodeValue([createEntry('a')]);
    const { storage, problems, moodEntries } = setUpRepositories({ [JANUARY_KEY]: storedText });
    storage.failingReadKeys = /moodEntries/;

    await expect(moodEntries.saveRecord(createEntry('b'))).rejects.toMatchObject({
      code: 'read_failed',
    });

    expect(storage.values.get(JANUARY_KEY)).toBe(storedText);
    expect(problems).toEqual(['read_failed']);
  });
});

describe('truncated JSON', () => {
  const truncatedText = encodeValue([createEntry('a')]).slice(0, -20);

  it('is reported while the other months load', async () => {
    const { problems, moodEntries } = setUpRepositories({ [JANUARY_KEY]: truncatedText });
    await moodEntries.saveRecord(createEntry('b', '2026-12-01'));

    expect(await moodEntries.readAll()).toEqual([createEntry('b', '2026-12-01')]);
    expect(problems).toEqual(['damaged']);
  });

  it('is copied to its own key before a write replaces it', async () => {
    const { storage, moodEntries } = setUpRepositories({ [JANUARY_KEY]: truncatedText });

    await moodEntries.saveRecord(createEntry('b'));

    expect(storage.values.get('aolado:damaged:moodEntries:2027-01:0')).toBe(truncatedText);
    expect(await moodEntries.readAll()).toEqual([createEntry('b')]);
  });

  it('does not replace an earlier damaged copy', async () => {
    const { storage, moodEntries } = setUpRepositories({ [JANUARY_KEY]: truncatedText });
    await moodEntries.saveRecord(createEntry('b'));
    storage.values.set(JANUARY_KEY, '{');

    await moodEntries.saveRecord(createEntry('c'));

    expect([...storage.values.values()]).toEqual(expect.arrayContaining([truncatedText, '{']));
  });
});

describe('one invalid record', () => {
  const invalidEntry = { ...createEntry('invalid'), mood: 'bom' };
  const values = { [JANUARY_KEY]: encodeValue([invalidEntry, null, createEntry('a')]) };

  it('is reported while the others load', async () => {
    const { problems, moodEntries } = setUpRepositories(values);

    expect(await moodEntries.readAll()).toEqual([createEntry('a')]);
    expect(problems).toEqual(['damaged']);
  });

  it('is retained after a save and a removal', async () => {
    const { storage, moodEntries } = setUpRepositories(values);

    await moodEntries.saveRecord(createEntry('b'));
    await moodEntries.removeRecord(createEntry('a'));

    expect(storage.values.get(JANUARY_KEY)).toBe(
      encodeValue([invalidEntry, null, createEntry('b')]),
    );
  });
});

describe('one invalid setting', () => {
  const values = { 'aolado:settings': encodeValue({ nickname: 'Ana', textScale: 'huge' }) };

  it('affects no other setting', async () => {
    expect(await setUpRepositories(values).settings.readFields()).toEqual({ nickname: 'Ana' });
  });

  it('is retained after a change of another setting', async () => {
    const { storage, settings } = setUpRepositories(values);

    await settings.writeFields({ nickname: 'Bia' });

    expect(storage.values.get('aolado:settings')).toBe(
      encodeValue({ nickname: 'Bia', textScale: 'huge' }),
    );
  });
});

describe('a newer format', () => {
  it('is never overwritten', async () => {
    const newerText = encodeValue({ rows: [] }, 3);
    const { storage, moodEntries } = setUpRepositories({ [JANUARY_KEY]: newerText });

    await expect(moodEntries.saveRecord(createEntry('a'))).rejects.toMatchObject({
      code: 'newer_format',
    });

    expect(storage.values.get(JANUARY_KEY)).toBe(newerText);
  });
});

describe('a full disk', () => {
  it('rejects the save and keeps the stored records', async () => {
    const { storage, moodEntries } = setUpRepositories();
    await moodEntries.saveRecord(createEntry('a'));
    storage.isFull = true;

    await expect(moodEntries.saveRecord(createEntry('b'))).rejects.toMatchObject({
      code: 'write_failed',
    });

    expect(await moodEntries.readAll()).toEqual([createEntry('a')]);
  });
});

describe('a rejected write that iOS stores', () => {
  async function failSave() {
    const repositories = setUpRepositories();
    Object.assign(repositories.storage, { isFull: true, storesRejectedWrites: true });
    await expect(repositories.moodEntries.saveRecord(createEntry('first'))).rejects.toThrow();
    repositories.storage.isFull = false;
    return repositories;
  }

  it('does not come back after the user discards the record', async () => {
    const { moodEntries } = await failSave();

    expect(await moodEntries.readAll()).toEqual([]);
  });

  it('is not doubled by a retry with another id', async () => {
    const { moodEntries } = await failSave();

    await moodEntries.saveRecord(createEntry('retry'));

    expect(await moodEntries.readAll()).toEqual([createEntry('retry')]);
  });
});

describe('a limit', () => {
  const createCards = (count) =>
    Array.from({ length: count }, (_, index) => ({ id: `${index}`, text: 'Oi' }));

  it('refuses a record beyond maxCount', async () => {
    const { communicationCards } = setUpRepositories({
      'aolado:communicationCards': encodeValue(createCards(1000)),
    });

    await expect(communicationCards.saveRecord({ id: 'new', text: 'Oi' })).rejects.toMatchObject({
      code: 'limit_reached',
    });
  });

  it('allows an edit in a format 1 list that exceeds maxCount', async () => {
    const { communicationCards } = setUpRepositories({
      'aolado:communicationCards': encodeValue(createCards(1001), 1),
    });

    await communicationCards.saveRecord({ id: '0', text: 'Tchau' });

    expect((await communicationCards.readAll())[0].text).toBe('Tchau');
  });

  it('refuses a value that Android could not read back, counted in bytes', async () => {
    const { storage, seenSituationIds } = setUpRepositories();

    await expect(seenSituationIds.updateValue(() => ['€'.repeat(700_000)])).rejects.toMatchObject({
      code: 'limit_reached',
    });
    expect(storage.values.size).toBe(0);
  });

  it('allows a removal from a format 1 list that exceeds the size limit', async () => {
    const cards = Array.from({ length: 8700 }, (_, id) => ({ id: `${id}`, text: 'a'.repeat(200) }));
    const { communicationCards } = setUpRepositories({
      'aolado:communicationCards': encodeValue(cards, 1),
    });

    await communicationCards.removeRecord(cards[0]);

    expect(await communicationCards.readAll()).toHaveLength(8699);
  });

  it('refuses a move to a full month before it commits', async () => {
    const { moodEntries } = setUpRepositories();
    const entry = createEntry('moved', '2026-12-01');
    await moodEntries.mergeRecords([
      entry,
      ...Array.from({ length: 1000 }, (_, index) => createEntry(`${index}`)),
    ]);

    await expect(moodEntries.moveRecord(entry, createEntry('moved'))).rejects.toMatchObject({
      code: 'limit_reached',
    });
    expect(await moodEntries.readMonth('2026-12')).toEqual([entry]);
  });
});

it.each([
  ['missing', {}],
  ['damaged', { 'aolado:pendingDeletion': '{' }],
  ['newer_format', { 'aolado:pendingDeletion': encodeValue('server', 3) }],
  ['valid', { 'aolado:pendingDeletion': encodeValue('server') }],
])('inspectValue identifies a %s value', async (status, values) => {
  expect(await setUpRepositories(values).pendingDeletion.inspectValue()).toMatchObject({ status });
});
