import { PRESET_COUNT } from '../../contract/limits';
import type { Friend, Signal } from '../../contract/models';
import { type FriendsApi, FriendsApiError } from '../../src/services/friendsApi';

/**
 * Returns a function that polls `api` once, answers each new signal with one of the same kind, and
 * completes each duo mission that the friend has completed. It resolves to a log of its actions.
 */
export function createResponder(api: FriendsApi): () => Promise<string[]> {
  const answeredSignalIds = new Set<string>();

  async function answerSignal({ id, friendId, presetId }: Signal): Promise<string[]> {
    try {
      const request = { friendId, requestId: id };
      if (presetId === null) await api.callFunction('sendPaw', request);
      else
        await api.callFunction('sendPreset', {
          ...request,
          presetId: (presetId % PRESET_COUNT) + 1,
        });
    } catch (error) {
      // The signal stays unanswered, so a later poll retries it.
      if (error instanceof FriendsApiError && error.code === 'rate_limited') return [];
      throw error;
    }
    answeredSignalIds.add(id);
    return [`Answered a ${presetId === null ? 'paw' : 'preset'} from ${friendId}`];
  }

  async function answerDuoMission({ id, duo }: Friend): Promise<string[]> {
    if (!duo.isDoneByFriend || duo.isDoneBySelf) return [];
    await api.callFunction('setDuoDone', { duoId: duo.id });
    return [`Completed the duo mission with ${id}`];
  }

  return async () => {
    const { friends, signals } = await api.callFunction('listFriends', {});
    const logLines: string[] = [];
    for (const signal of signals) {
      if (!answeredSignalIds.has(signal.id)) logLines.push(...(await answerSignal(signal)));
    }
    for (const friend of friends) logLines.push(...(await answerDuoMission(friend)));
    return logLines;
  };
}
