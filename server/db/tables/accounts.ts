import type { Generated } from 'kysely';
import type { UserRef } from '../../../src/utils/contract/account';
import type { Friendship } from '../../../src/utils/contract/people';

declare module '../tables' {
  interface Tables {
    users: {
      id: string;
      username: string;
      username_key: string;
      is_moderator: boolean;
      shelf_public: boolean;
      created_at: string;
    };
    user_documents: { id: string; document: UserRef };
    viewer_friendships: { user_id: string; state: Friendship; created_at: string };
    follows: { follower_id: Generated<string>; followee_id: string; created_at: Generated<string> };
  }
}
