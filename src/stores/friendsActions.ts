import {
  createAdditionPatch,
  createDuoPatch,
  createProfilePatch,
  createRemovalPatch,
  type ListPatch,
} from '../domain/friends/friends';
import type { CallServer } from './friendsClient';

/** A change that the user asks the server to make. */
export type FriendsAction =
  | { name: 'sendPaw'; friendId: string }
  | { name: 'sendPreset'; friendId: string; presetId: number }
  | { name: 'setDuoDone'; friendId: string; duoId: string; done: boolean }
  | { name: 'removeFriend'; friendId: string }
  | { name: 'redeemCode'; friendId?: undefined; code: string }
  | { name: 'regenerateCode'; friendId?: undefined; previousCode: string }
  | { name: 'renewExpiredCode'; friendId?: undefined };

export interface ActionResult {
  patches?: ListPatch[];
  /** The server time of a paw or a preset. */
  sentAt?: string;
  addedFriendId?: string;
}

/** Invokes the callable of `action`. The server performs a repeated `requestId` only once. */
export async function performAction(
  callServer: CallServer,
  action: FriendsAction,
  requestId: string,
): Promise<ActionResult> {
  switch (action.name) {
    case 'sendPaw': {
      const { at } = await callServer('sendPaw', { friendId: action.friendId, requestId });
      return { sentAt: at };
    }
    case 'sendPreset': {
      const { friendId, presetId } = action;
      const { at } = await callServer('sendPreset', { friendId, presetId, requestId });
      return { sentAt: at };
    }
    case 'setDuoDone': {
      const { duo } = await callServer('setDuoDone', { duoId: action.duoId, done: action.done });
      return { patches: [createDuoPatch(duo)] };
    }
    case 'removeFriend': {
      const invitation = await callServer('removeFriend', { friendId: action.friendId, requestId });
      return { patches: [createRemovalPatch(action.friendId), createProfilePatch(invitation)] };
    }
    case 'redeemCode': {
      const { friend } = await callServer('redeemCode', { code: action.code });
      return { patches: [createAdditionPatch(friend)], addedFriendId: friend.id };
    }
    case 'regenerateCode': {
      const invitation = await callServer('regenerateCode', { requestId });
      return { patches: [createProfilePatch(invitation)] };
    }
    case 'renewExpiredCode': {
      const invitation = await callServer('regenerateCode', { onlyIfExpired: true });
      return { patches: [createProfilePatch(invitation)] };
    }
  }
}
