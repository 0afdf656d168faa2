import {
  CALLABLE_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../../contract/callables';
import { CODE_ALPHABET, normalizeCode } from '../../contract/codes';
import { FRIEND_MAX_COUNT, INVITE_CODE_LIFETIME_MS } from '../../contract/limits';
import {
  type Friend,
  type Invitation,
  isInvitationExpired,
  type Profile,
  type Signal,
} from '../../contract/models';
import { type Clock, deviceClock } from '../../src/services/clock';
import {
  type FriendsApi,
  FriendsApiError,
  type FriendsApiErrorCode,
} from '../../src/services/friendsApi';

type OperationName = CallableName | 'signIn' | 'deleteAccount';

export interface FakeFriendsState {
  /** Null until `createProfile`. */
  profile: Profile | null;
  friends: Friend[];
  signals: Signal[];
  /** The people whom `redeemCode` can add, by invite code. */
  friendsByCode: Record<string, Friend>;
  /** Rejects every operation with this code; `hang` leaves it pending. */
  failure: FriendsApiErrorCode | 'hang' | null;
  /** Overrides `failure` for single operations. */
  failuresByName: Partial<Record<OperationName, FriendsApiErrorCode | 'hang'>>;
}

export interface FakeFriendsApi extends FriendsApi {
  /** Assign to its fields to change what later calls return. */
  readonly state: FakeFriendsState;
  readonly calls: { name: OperationName; request?: unknown }[];
}

type Handlers = {
  [Name in CallableName]: (request: CallableRequest<Name>) => CallableResponse<Name>;
};

export function createFakeProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    userId: 'self',
    nickname: '',
    inviteCode: 'K7M2QX',
    inviteCodeExpiresAt: '2027-01-16T17:30:00.000Z',
    pushEnabled: true,
    ...overrides,
  };
}

export function createFakeFriend(overrides: Partial<Friend> = {}): Friend {
  const id = overrides.id ?? 'rafa';
  return {
    id,
    nickname: 'Rafa',
    createdAt: '2027-01-04T12:00:00.000Z',
    isAddedBySelf: true,
    duo: {
      id: `duo-${id}`,
      date: '2027-01-11',
      missionId: 'light-001',
      text: 'Ouça uma música de que você gosta, do começo ao fim.',
      isDoneBySelf: false,
      isDoneByFriend: false,
    },
    ...overrides,
  };
}

export function createFakeSignal(overrides: Partial<Signal> = {}): Signal {
  return {
    id: 'signal-1',
    friendId: 'rafa',
    kind: 'paw',
    presetId: null,
    at: '2027-01-11T11:12:00.000Z',
    ...overrides,
  };
}

function createHandlers(state: FakeFriendsState, clock: Clock): Handlers {
  let codeCount = 0;
  let signalCount = 0;

  function getProfile(): Profile {
    if (!state.profile) throw new FriendsApiError('no_profile');
    return state.profile;
  }

  function getFriend(isMatch: (friend: Friend) => boolean): Friend {
    const friend = state.friends.find(isMatch);
    if (!friend) throw new FriendsApiError('not_friends');
    return friend;
  }

  function replaceCode(): Invitation {
    const invitation = {
      inviteCode: `R4T8W${CODE_ALPHABET.charAt(codeCount++ % CODE_ALPHABET.length)}`,
      inviteCodeExpiresAt: new Date(
        clock.getNow().getTime() + INVITE_CODE_LIFETIME_MS,
      ).toISOString(),
    };
    state.profile = { ...getProfile(), ...invitation };
    return invitation;
  }

  function renewExpiredCode(): Invitation {
    const { inviteCode, inviteCodeExpiresAt } = getProfile();
    const invitation = { inviteCode, inviteCodeExpiresAt };
    return isInvitationExpired(invitation, clock.getNow().getTime()) ? replaceCode() : invitation;
  }

  function sendSignal({ friendId }: { friendId: string }): CallableResponse<'sendPaw'> {
    getFriend(({ id }) => id === friendId);
    return { signalId: `sent-${++signalCount}`, at: clock.getNow().toISOString() };
  }

  return {
    createProfile: ({ nickname, pushEnabled }) => {
      state.profile ??= createFakeProfile({ nickname, pushEnabled: pushEnabled ?? true });
      return renewExpiredCode();
    },
    updateProfile: ({ nickname, pushEnabled }) => {
      const profile = getProfile();
      state.profile = {
        ...profile,
        nickname: nickname ?? profile.nickname,
        pushEnabled: pushEnabled ?? profile.pushEnabled,
      };
      return { profile: state.profile };
    },
    regenerateCode: ({ onlyIfExpired }) => (onlyIfExpired ? renewExpiredCode() : replaceCode()),
    redeemCode: ({ code }) => {
      if (normalizeCode(code) === getProfile().inviteCode) throw new FriendsApiError('own_code');
      const friend = state.friendsByCode[normalizeCode(code)];
      if (!friend) throw new FriendsApiError('not_found');
      if (state.friends.some(({ id }) => id === friend.id)) return { friend };
      if (state.friends.length >= FRIEND_MAX_COUNT) throw new FriendsApiError('self_full');
      state.friends = [...state.friends, friend];
      return { friend };
    },
    listFriends: () => ({ profile: getProfile(), friends: state.friends, signals: state.signals }),
    removeFriend: ({ friendId }) => {
      state.friends = state.friends.filter(({ id }) => id !== friendId);
      state.signals = state.signals.filter((signal) => signal.friendId !== friendId);
      return replaceCode();
    },
    sendPaw: sendSignal,
    sendPreset: sendSignal,
    setDuoDone: ({ duoId, done }) => {
      const target = getFriend(({ duo }) => duo.id === duoId);
      const duo = { ...target.duo, isDoneBySelf: done ?? true };
      state.friends = state.friends.map((friend) =>
        friend === target ? { ...friend, duo } : friend,
      );
      return { duo };
    },
    deleteAll: () => {
      Object.assign(state, { profile: null, friends: [], signals: [] });
      return {};
    },
  };
}

/** Returns an in-memory `FriendsApi`. It has no rate limits: set `failuresByName` instead. */
export function createFakeFriendsApi(
  initialState: Partial<FakeFriendsState> = {},
  clock: Clock = deviceClock,
): FakeFriendsApi {
  const state: FakeFriendsState = {
    profile: null,
    friends: [],
    signals: [],
    friendsByCode: {},
    failure: null,
    failuresByName: {},
    ...initialState,
  };
  const calls: FakeFriendsApi['calls'] = [];
  const handlers = createHandlers(state, clock);

  async function startOperation(name: OperationName, request?: unknown): Promise<void> {
    calls.push({ name, request });
    const failure = state.failuresByName[name] ?? state.failure;
    if (failure === 'hang') return new Promise(() => undefined);
    if (failure) throw new FriendsApiError(failure);
  }

  return {
    state,
    calls,
    signIn: () => startOperation('signIn'),
    async callFunction(name, request) {
      await startOperation(name, request);
      const schemas = CALLABLE_SCHEMAS[name];
      const parsedRequest = schemas.request.safeParse(request);
      if (!parsedRequest.success) throw new FriendsApiError('invalid_request');
      return schemas.response.parse(handlers[name](parsedRequest.data));
    },
    async deleteAccount() {
      await startOperation('deleteAccount');
      handlers.deleteAll({});
    },
  };
}
