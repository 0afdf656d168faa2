import { findPathsMentioning } from './database';
import { getOutcome } from './outcomes';
import { createFriendPair, getDuoIdOf } from './testUsers';

const SAO_PAULO_MIDNIGHT_MS = Date.parse('2027-03-11T03:00:00Z');

it('gives both friends the same mission until midnight in São Paulo', async () => {
  const { ana, bia } = await createFriendPair();

  const [atNoon] = (await ana.callFunction('listFriends', {})).friends;
  const [beforeMidnight] = (await bia.callFunction('listFriends', {}, SAO_PAULO_MIDNIGHT_MS - 1))
    .friends;

  expect(atNoon?.duo.date).toBe('2027-03-10');
  expect(beforeMidnight?.duo).toEqual(atNoon?.duo);
});

it("sets and clears only the caller's flag", async () => {
  const { ana, bia } = await createFriendPair();
  const duoId = await getDuoIdOf(ana);

  const first = await ana.callFunction('setDuoDone', { duoId });
  const second = await bia.callFunction('setDuoDone', { duoId });
  const cleared = await bia.callFunction('setDuoDone', { duoId, done: false });

  expect(first.duo).toMatchObject({ isDoneBySelf: true, isDoneByFriend: false });
  expect(second.duo).toMatchObject({ isDoneBySelf: true, isDoneByFriend: true });
  expect(cleared.duo).toMatchObject({ isDoneBySelf: false, isDoneByFriend: true });
  expect(await ana.callFunction('setDuoDone', { duoId })).toEqual(first);
});

it('stores nothing for a mission that nobody has done', async () => {
  const { ana } = await createFriendPair();
  const initialPaths = await findPathsMentioning(ana.id);
  const duoId = await getDuoIdOf(ana);

  await ana.callFunction('setDuoDone', { duoId });
  await ana.callFunction('setDuoDone', { duoId, done: false });

  expect(await findPathsMentioning(ana.id)).toEqual(initialPaths);
});

it('starts a new mission at midnight and rejects the previous duoId', async () => {
  const { ana, bia } = await createFriendPair();
  const duoId = await getDuoIdOf(ana);
  await ana.callFunction('setDuoDone', { duoId });

  const { friends } = await bia.callFunction('listFriends', {}, SAO_PAULO_MIDNIGHT_MS);
  const outcome = await getOutcome(
    bia.callFunction('setDuoDone', { duoId }, SAO_PAULO_MIDNIGHT_MS),
  );

  expect(friends).toMatchObject([
    { duo: { date: '2027-03-11', isDoneBySelf: false, isDoneByFriend: false } },
  ]);
  expect(outcome).toBe('duo_expired');
});
