import { z } from 'zod/v3';

/** What this phone remembers of Friends. The value exists once the user has a server profile. */
export const friendsActivitySchema = z.object({ seenFriendIds: z.array(z.string()) });

export type FriendsActivity = z.infer<typeof friendsActivitySchema>;
