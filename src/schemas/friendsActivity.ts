import { z } from 'zod/v3';

/** The locally stored state of Friends. The value exists once the introduction is accepted. */
export const friendsActivitySchema = z.object({
  /** The uid of the latest list, or null while the profile has yet to be created. */
  userId: z.string().nullable(),
  /** The server time of the newest event that the user has seen, for each current friend. */
  seenAtByFriendId: z.record(z.string().datetime()),
  /** The id of the latest duo mission that the user has seen done by each current friend. */
  seenDuoIdByFriendId: z.record(z.string()).optional(),
  /** True from the loss of the server profile until the user closes the notice of it. */
  isListReset: z.boolean(),
});

export type FriendsActivity = z.infer<typeof friendsActivitySchema>;

export const INITIAL_FRIENDS_ACTIVITY: FriendsActivity = {
  userId: null,
  seenAtByFriendId: {},
  isListReset: false,
};
