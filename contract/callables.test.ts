import presets from '../content/presets.json';
import { CALLABLE_SCHEMAS } from './callables';
import { NICKNAME_MAX_LENGTH, PRESET_COUNT } from './limits';

function parseNickname(nickname: string): string | undefined {
  return CALLABLE_SCHEMAS.createProfile.request.safeParse({ nickname }).data?.nickname;
}

function isValidPresetRequest(request: { friendId: string; presetId: number }): boolean {
  return CALLABLE_SCHEMAS.sendPreset.request.safeParse(request).success;
}

it('accepts an empty nickname', () => {
  expect(parseNickname('')).toBe('');
});

it('counts the length of a nickname in code points', () => {
  const longestNickname = '🐕'.repeat(NICKNAME_MAX_LENGTH);

  expect(parseNickname(longestNickname)).toBe(longestNickname);
  expect(parseNickname(`${longestNickname}a`)).toBeUndefined();
});

it('removes unprintable characters from a nickname and keeps emoji sequences', () => {
  expect(parseNickname(' \u202EJo\não\uD83D 🐕\u200D🦺 ')).toBe('João 🐕\u200D🦺');
});

it('accepts every presetId in the content', () => {
  expect(presets).toHaveLength(PRESET_COUNT);
  expect(
    presets.filter(({ id }) => !isValidPresetRequest({ friendId: 'a', presetId: id })),
  ).toEqual([]);
});

it.each([0, 1.5, PRESET_COUNT + 1])('rejects presetId %d', (presetId) => {
  expect(isValidPresetRequest({ friendId: 'a', presetId })).toBe(false);
});

it.each(['', 'a/b', 'a_b', '..'])('rejects friendId "%s"', (friendId) => {
  expect(isValidPresetRequest({ friendId, presetId: 1 })).toBe(false);
});
