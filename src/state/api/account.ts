import {
  type AccountDeletion,
  type Invitation,
  invitation,
  type Me,
  me,
  type MeChanges,
  type PasswordChange,
  type ResetInput,
  type Session,
  session,
  type SignInInput,
  type SignUpInput,
} from '../../utils/contract/api/account';
import { type Notices, notices } from '../../utils/contract/api/notices';
import { handleError } from '../../utils/failure';
import { accountDeleted, signedIn, signedOut, userChanged } from '../account/session';
import type { Thunk } from '../store';
import { api, onReply } from './api';
import { type Call, request } from './request';

const opensSession = (
  path: '/auth/signup' | '/auth/login' | '/auth/reset' | '/account/password',
) => ({
  query: (body: object): Call => ({ method: 'POST', path, body, reply: session }),
  onQueryStarted: onReply<Session>(signedIn),
});

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: build.mutation<Session, SignUpInput>(opensSession('/auth/signup')),
    signIn: build.mutation<Session, SignInInput>(opensSession('/auth/login')),
    resetPassword: build.mutation<Session, ResetInput>(opensSession('/auth/reset')),
    changePassword: build.mutation<Session, PasswordChange>(opensSession('/account/password')),
    notices: build.query<Notices, void>({
      query: () => ({ path: '/auth/signup', reply: notices }),
    }),
    invite: build.mutation<Invitation, void>({
      query: () => ({ method: 'POST', path: '/moderation/invitations', reply: invitation }),
    }),
    me: build.query<Me, void>({
      query: () => ({ path: '/me', reply: me }),
      onQueryStarted: onReply<Me>(userChanged),
    }),
    changeMe: build.mutation<Me, MeChanges>({
      query: (body) => ({ method: 'PATCH', path: '/me', body, reply: me }),
      onQueryStarted: onReply<Me>(userChanged),
      invalidatesTags: ['People'],
    }),
    deleteAccount: build.mutation<null, AccountDeletion>({
      query: (body) => ({ method: 'DELETE', path: '/account', body, isLarge: true }),
      onQueryStarted: onReply(() => accountDeleted()),
    }),
  }),
});

/** Signs out of this device at once, even offline. The server is told if it can be reached. */
export const signOut = (): Thunk<void> => (dispatch, getState) => {
  request({ dispatch, getState }, { method: 'POST', path: '/auth/logout' }).catch(handleError);
  dispatch(signedOut());
};
