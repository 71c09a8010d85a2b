import * as z from 'zod';
import { userRef } from './account';
import { id, text } from '../fields/values';
import { LIMITS } from '../fields/limits';
import { pageOf, pageQuery } from './paging';

/** Where a friendship stands, from the viewer's side. */
export const friendship = z.enum(['none', 'outgoing', 'incoming', 'friends']);
export type Friendship = z.infer<typeof friendship>;

export const profile = userRef
  .extend({
    shelf_public: z.boolean(),
    /** Whether the viewer may see the shelf and the Top 10. */
    shelf_visible: z.boolean(),
    /** Null when the shelf is hidden from the viewer. */
    copy_count: z.number().nullable(),
    friend_count: z.number(),
    follower_count: z.number(),
    /** Null on anybody else's profile. */
    following_count: z.number().nullable(),
    friendship,
    following: z.boolean(),
  })
  .meta({ id: 'Profile' });
export type Profile = z.infer<typeof profile>;

export const userPage = pageOf(userRef);

/** Usernames that start with `q`. The cursor is the last username of the page before. */
export const peopleQuery = z.object({
  q: text(LIMITS.searchQuery.max).min(1, 'Type a username.'),
  cursor: text(LIMITS.username.max).optional(),
});

export const otherUser = z.object({ user_id: id });
export const otherUserParams = z.object({ userId: id });

export const seenFriendship = z.object({
  seen: friendship
    .optional()
    .describe('How the friendship stood on screen. 409 if it has changed.'),
});
export const friendRequest = otherUser.extend(seenFriendship.shape);

export const followState = z.enum(['following', 'followers']);
export type FollowState = z.infer<typeof followState>;

export const followsQuery = pageQuery.extend({ state: followState.default('following') });

export const friendsQuery = pageQuery.extend({
  state: friendship.exclude(['none']).default('friends'),
});
