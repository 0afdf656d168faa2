import type { Transaction } from 'firebase-admin/firestore';

import type { DuoMission } from '../../contract/models';
import type { CallContext } from './context';
import { getDuoId, getFriendshipId } from './documentIds';
import { type DuoMissionDocument, getDocumentRef } from './documents';
import { getDuoDate, getMissionText, selectDuoMissionId } from './duoSchedule';

export type DuoState = Omit<DuoMissionDocument, 'expiresAt'>;

/**
 * Reads today's duo mission. It is computed from the date, and stored only once it is marked done.
 */
export async function readDuoState(
  { firestore, userId, nowMs }: CallContext,
  transaction: Transaction,
  friendId: string,
): Promise<DuoState> {
  const friendshipId = getFriendshipId(userId, friendId);
  const date = getDuoDate(nowMs);
  const duoRef = getDocumentRef(firestore, 'duoMissions', friendshipId);
  const stored = (await transaction.get(duoRef)).data();
  if (stored?.date === date) return stored;
  return { date, missionId: selectDuoMissionId(friendshipId, date), doneUserIds: [] };
}

export function buildDuoResponse(userId: string, friendId: string, state: DuoState): DuoMission {
  return {
    id: getDuoId(getFriendshipId(userId, friendId), state.date),
    date: state.date,
    missionId: state.missionId,
    text: getMissionText(state.missionId),
    isDoneBySelf: state.doneUserIds.includes(userId),
    isDoneByFriend: state.doneUserIds.includes(friendId),
  };
}
