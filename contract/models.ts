import { z } from 'zod/v3';

import { isValidInviteCode } from './codes';
import { NICKNAME_MAX_LENGTH } from './limits';

/** Control characters, bidirectional overrides, line separators and unpaired surrogates. */
const UNPRINTABLE_PATTERN = /[^ -~\u00A0-\u2027\u202F-\u2065\u206A-\uD7FF\uE000-\u{10FFFF}]/gu;

/** Removes unprintable characters and surrounding whitespace, then checks the length. */
export const nicknameSchema = z
  .string()
  .transform((nickname) => nickname.replace(UNPRINTABLE_PATTERN, '').trim())
  .refine(
    (nickname) => Array.from(nickname).length <= NICKNAME_MAX_LENGTH,
    `nickname exceeds ${NICKNAME_MAX_LENGTH} code points`,
  );

/** Excludes `_`, which separates the parts of a composite document id. */
export const userIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const invitationSchema = z.strictObject({
  inviteCode: z.string().refine(isValidInviteCode, 'invalid inviteCode'),
  inviteCodeExpiresAt: z.string().datetime(),
});

export const profileSchema = invitationSchema.extend({
  userId: userIdSchema,
  nickname: z.string(),
  pushEnabled: z.boolean(),
});

export const duoMissionSchema = z.strictObject({
  id: z.string(),
  /** `YYYY-MM-DD` in `DUO_TIME_ZONE`. */
  date: z.string().date(),
  missionId: z.string(),
  text: z.string(),
  isDoneBySelf: z.boolean(),
  isDoneByFriend: z.boolean(),
});

export const friendSchema = z.strictObject({
  id: userIdSchema,
  nickname: z.string(),
  /** When the friendship was created. */
  createdAt: z.string().datetime(),
  /** True when the caller redeemed the friend's code, so the friendship needs no notice. */
  isAddedBySelf: z.boolean(),
  duo: duoMissionSchema,
});

export const signalSchema = z.strictObject({
  id: z.string(),
  /** The sender. */
  friendId: userIdSchema,
  kind: z.enum(['paw', 'preset']),
  presetId: z.number().int().positive().nullable(),
  at: z.string().datetime(),
});

export type Invitation = z.infer<typeof invitationSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type DuoMission = z.infer<typeof duoMissionSchema>;
export type Friend = z.infer<typeof friendSchema>;
export type Signal = z.infer<typeof signalSchema>;
export type SignalKind = Signal['kind'];

export function isInvitationExpired({ inviteCodeExpiresAt }: Invitation, nowMs: number): boolean {
  return nowMs >= Date.parse(inviteCodeExpiresAt);
}
