import type { CallableName, CallableRequest, CallableResponse } from '../../contract/callables';
import { createProfile } from './callables/createProfile';
import { deleteAll } from './callables/deleteAll';
import { listFriends } from './callables/listFriends';
import { redeemCode } from './callables/redeemCode';
import { regenerateCode } from './callables/regenerateCode';
import { removeFriend } from './callables/removeFriend';
import { sendPaw, sendPreset } from './callables/sendSignal';
import { setDuoDone } from './callables/setDuoDone';
import { updateProfile } from './callables/updateProfile';
import type { CallContext } from './context';

export const HANDLERS: {
  [Name in CallableName]: (
    context: CallContext,
    request: CallableRequest<Name>,
  ) => Promise<CallableResponse<Name>>;
} = {
  createProfile,
  updateProfile,
  regenerateCode,
  redeemCode,
  listFriends,
  removeFriend,
  sendPaw,
  sendPreset,
  setDuoDone,
  deleteAll,
};
