import { z } from 'zod/v3';

import { PRESET_COUNT } from './limits';
import {
  duoMissionSchema,
  friendSchema,
  invitationSchema,
  nicknameSchema,
  profileSchema,
  signalSchema,
  userIdSchema,
} from './models';

/** Firebase encodes `undefined` as `null`, so an optional parameter accepts both. */
const requestIdSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/)
  .nullish();
const emptySchema = z.strictObject({});
const sentSignalResponseSchema = z.strictObject({
  signalId: z.string(),
  at: z.string().datetime(),
});

const schemasByName = {
  createProfile: {
    request: z.strictObject({ nickname: nicknameSchema, pushEnabled: z.boolean().nullish() }),
    response: invitationSchema,
  },
  updateProfile: {
    request: z.strictObject({
      nickname: nicknameSchema.nullish(),
      pushEnabled: z.boolean().nullish(),
    }),
    response: z.strictObject({ profile: profileSchema }),
  },
  regenerateCode: {
    request: z.strictObject({
      requestId: requestIdSchema,
      /** When true, a code that has not expired is returned unchanged. */
      onlyIfExpired: z.boolean().nullish(),
    }),
    response: invitationSchema,
  },
  redeemCode: {
    request: z.strictObject({ code: z.string().max(64) }),
    response: z.strictObject({ friend: friendSchema }),
  },
  listFriends: {
    request: emptySchema,
    response: z.strictObject({
      profile: profileSchema,
      /** Oldest friendship first. */
      friends: z.array(friendSchema),
      /** Received signals, newest first. */
      signals: z.array(signalSchema),
    }),
  },
  removeFriend: {
    request: z.strictObject({ friendId: userIdSchema, requestId: requestIdSchema }),
    response: invitationSchema,
  },
  sendPaw: {
    request: z.strictObject({ friendId: userIdSchema, requestId: requestIdSchema }),
    response: sentSignalResponseSchema,
  },
  sendPreset: {
    request: z.strictObject({
      friendId: userIdSchema,
      presetId: z.number().int().min(1).max(PRESET_COUNT),
      requestId: requestIdSchema,
    }),
    response: sentSignalResponseSchema,
  },
  setDuoDone: {
    /** `done` defaults to true; false clears the caller's flag. */
    request: z.strictObject({
      duoId: z.string().regex(/^[\w-]{1,300}$/),
      done: z.boolean().nullish(),
    }),
    response: z.strictObject({ duo: duoMissionSchema }),
  },
  deleteAll: { request: emptySchema, response: emptySchema },
};

type SchemasByName = typeof schemasByName;

export type CallableName = keyof SchemasByName;
export type CallableRequest<Name extends CallableName> = z.infer<SchemasByName[Name]['request']>;
export type CallableResponse<Name extends CallableName> = z.infer<SchemasByName[Name]['response']>;

/** The mapped type keeps a generic `Name` correlated with its request and response. */
export const CALLABLE_SCHEMAS: {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
} = schemasByName;

export const CALLABLE_NAMES = Object.keys(schemasByName) as CallableName[];
