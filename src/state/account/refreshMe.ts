import { me, type Me } from '../../utils/contract/api/account';
import { handleError } from '../../utils/failure';
import { request, type Store } from '../api/request';

import { userChanged } from './session';
/** Privacy, a moderator's flag or a suspension may have changed elsewhere. */
export async function refreshMe(store: Store): Promise<void> {
  const userNow = (): Me | undefined => store.getState().session.current?.user;
  const before = userNow();
  const user = await request(store, { path: '/me', reply: me }).catch(
    (error) => void handleError(error),
  );
  // A change made here meanwhile may be missing from the reply.
  if (user && userNow() === before && JSON.stringify(user) !== JSON.stringify(before))
    store.dispatch(userChanged(user));
}
