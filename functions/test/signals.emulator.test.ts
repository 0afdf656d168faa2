import { PAW_RATE_LIMIT, PRESET_RATE_LIMIT, RETENTION_MS } from '../../contract/limits';
import { getOutcome } from './outcomes';
import { createFriendPair, createUser, NOW_MS, type TestUser } from './testUsers';

it('delivers signals to the recipient only, newest first', async () => {
  const { ana, bia } = await createFriendPair();

  const paw = await ana.callFunction('sendPaw', { friendId: bia.id });
  const preset = await ana.callFunction(
    'sendPreset',
    { friendId: bia.id, presetId: 3 },
    NOW_MS + 1,
  );

  expect((await bia.callFunction('listFriends', {})).signals).toEqual([
    { id: preset.signalId, friendId: ana.id, kind: 'preset', presetId: 3, at: preset.at },
    { id: paw.signalId, friendId: ana.id, kind: 'paw', presetId: null, at: paw.at },
  ]);
  expect((await ana.callFunction('listFriends', {})).signals).toEqual([]);
});

describe.each([
  [-1, 'rate_limited'],
  [0, 'ok'],
])('at window end + %d ms', (offsetMs, expected) => {
  it(`responds to a second paw with ${expected}`, async () => {
    const { ana, bia } = await createFriendPair();
    const request = { friendId: bia.id };
    await ana.callFunction('sendPaw', request);
    const nowMs = NOW_MS + PAW_RATE_LIMIT.windowMs + offsetMs;

    expect(await getOutcome(ana.callFunction('sendPaw', request, nowMs))).toBe(expected);
  });

  it(`responds to an eleventh preset with ${expected}`, async () => {
    const { ana, bia } = await createFriendPair();
    const request = { friendId: bia.id, presetId: 1 };
    for (let index = 0; index < 10; index += 1) await ana.callFunction('sendPreset', request);
    const nowMs = NOW_MS + PRESET_RATE_LIMIT.windowMs + offsetMs;

    expect(await getOutcome(ana.callFunction('sendPreset', request, nowMs))).toBe(expected);
  });
});

it('limits paws separately for each sender and recipient', async () => {
  const { ana, bia } = await createFriendPair();
  const caio = await createUser();
  await caio.callFunction('redeemCode', { code: ana.inviteCode });
  await ana.callFunction('sendPaw', { friendId: bia.id });

  expect(await getOutcome(ana.callFunction('sendPaw', { friendId: caio.id }))).toBe('ok');
  expect(await getOutcome(bia.callFunction('sendPaw', { friendId: ana.id }))).toBe('ok');
});

describe.each(['sender', 'recipient'])(
  'after the %s ends the friendship and it is renewed',
  (role) => {
    async function renewFriendship(sender: TestUser, recipient: TestUser): Promise<void> {
      const [remover, removed] = role === 'sender' ? [sender, recipient] : [recipient, sender];
      const { inviteCode } = await remover.callFunction('removeFriend', { friendId: removed.id });
      await removed.callFunction('redeemCode', { code: inviteCode });
    }

    it.each([
      [PAW_RATE_LIMIT.windowMs - 1, 'rate_limited'],
      [PAW_RATE_LIMIT.windowMs, 'ok'],
    ])('responds to a second paw after %d ms with %s', async (delayMs, expected) => {
      const { ana, bia } = await createFriendPair();
      const request = { friendId: bia.id };
      await ana.callFunction('sendPaw', request);
      await renewFriendship(ana, bia);
      await renewFriendship(ana, bia);

      expect(await getOutcome(ana.callFunction('sendPaw', request, NOW_MS + delayMs))).toBe(
        expected,
      );
    });

    it('counts the presets of both friendships', async () => {
      const { ana, bia } = await createFriendPair();
      const request = { friendId: bia.id, presetId: 1 };
      for (let index = 0; index < 9; index += 1) await ana.callFunction('sendPreset', request);
      await renewFriendship(ana, bia);
      await ana.callFunction('sendPreset', request);

      expect(await getOutcome(ana.callFunction('sendPreset', request))).toBe('rate_limited');
    });

    it('accepts a paw to another friend', async () => {
      const { ana, bia } = await createFriendPair();
      const caio = await createUser();
      await ana.callFunction('redeemCode', { code: caio.inviteCode });
      await ana.callFunction('sendPaw', { friendId: bia.id });
      await renewFriendship(ana, bia);

      expect(await getOutcome(ana.callFunction('sendPaw', { friendId: caio.id }))).toBe('ok');
    });
  },
);

it('accepts one of two concurrent paws', async () => {
  const { ana, bia } = await createFriendPair();

  const outcomes = await Promise.all(
    ['a', 'b'].map((requestId) =>
      getOutcome(ana.callFunction('sendPaw', { friendId: bia.id, requestId })),
    ),
  );

  expect(outcomes.sort()).toEqual(['ok', 'rate_limited']);
});

it('stores one signal for each requestId', async () => {
  const { ana, bia } = await createFriendPair();
  const pawRequest = { friendId: bia.id, requestId: 'a' };
  const presetRequest = { friendId: bia.id, presetId: 2, requestId: 'b' };
  const paw = await ana.callFunction('sendPaw', pawRequest);
  const preset = await ana.callFunction('sendPreset', presetRequest);

  expect(await ana.callFunction('sendPaw', pawRequest, NOW_MS + 1000)).toEqual(paw);
  expect(await ana.callFunction('sendPreset', presetRequest, NOW_MS + 1000)).toEqual(preset);
  expect((await bia.callFunction('listFriends', {})).signals).toHaveLength(2);
});

it.each([
  [-1, 1],
  [0, 0],
])('lists, 30 days + %d ms after a paw, %d signals', async (offsetMs, expectedCount) => {
  const { ana, bia } = await createFriendPair();
  await ana.callFunction('sendPaw', { friendId: bia.id });

  const { signals } = await bia.callFunction('listFriends', {}, NOW_MS + RETENTION_MS + offsetMs);

  expect(signals).toHaveLength(expectedCount);
});
