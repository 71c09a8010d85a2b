import { useRef } from 'react';
import type {
  AccountDeletion,
  PasswordChange,
  ResetInput,
  SignInInput,
  SignUpInput,
} from '../../utils/contract/api/account';
import { isInDoubt, refusal, refusalCode, SESSION_ENDED } from '../../utils/failure';
import { accountApi } from '../api/account';
import { useAppDispatch, useMe } from '../hooks';
import { accountDeleted } from './session';

// The server refuses each of these writes the second time. So after a try whose reply was lost, the
// next one first looks whether that try went through.

interface Write<Input> {
  send: (input: Input) => Promise<void>;
  /** The last input that got no answer, and so may have been saved. */
  lostTry: () => Input | undefined;
}

function useLostTry<Input>(
  write: (input: Input) => { unwrap: () => Promise<unknown> },
): Write<Input> {
  const lost = useRef<Input>(undefined);
  async function send(input: Input): Promise<void> {
    try {
      await write(input).unwrap();
    } catch (error) {
      if (isInDoubt(error)) lost.current = input;
      throw error;
    }
  }
  return { send, lostTry: () => lost.current };
}

/** False if the call is refused with this code. Any other failure is thrown. */
function succeeds(call: { unwrap: () => Promise<unknown> }, code: string): Promise<boolean> {
  return call.unwrap().then(
    () => true,
    (error: unknown) => {
      if (refusalCode(error) === code) return false;
      throw error;
    },
  );
}

function useTrySignIn(): (credentials: SignInInput) => Promise<boolean> {
  const [signIn] = accountApi.useSignInMutation();
  return ({ email, password }) => succeeds(signIn({ email, password }), 'wrong_password');
}

export function useSignUp(): (input: SignUpInput) => Promise<void> {
  const { send, lostTry } = useLostTry<SignUpInput>(accountApi.useSignUpMutation()[0]);
  const trySignIn = useTrySignIn();
  return async (input) => {
    const lost = lostTry();
    if (lost?.username === input.username && (await trySignIn(input))) return;
    await send(input).catch((error: unknown) => {
      const code = refusalCode(error);
      const isEdited = lost && JSON.stringify(lost) !== JSON.stringify(input);
      const mayBeOwn =
        (code === 'username_taken' && lost?.username === input.username) ||
        (code === 'email_taken' && lost?.email === input.email);
      if (!isEdited || !mayBeOwn) throw error;
      throw refusal(
        `Your earlier try may have made this account. Go back, and sign in as ${lost.email} with the password that you typed then.`,
      );
    });
  };
}

export function useResetPassword(): (input: ResetInput) => Promise<void> {
  const { send, lostTry } = useLostTry<ResetInput>(accountApi.useResetPasswordMutation()[0]);
  const trySignIn = useTrySignIn();
  return async (input) => {
    if (!lostTry() || !(await trySignIn(input))) await send(input);
  };
}

export function useChangePassword(): Write<PasswordChange> {
  const { email } = useMe();
  const { send, lostTry } = useLostTry<PasswordChange>(accountApi.useChangePasswordMutation()[0]);
  const trySignIn = useTrySignIn();
  async function change(input: PasswordChange): Promise<void> {
    const password = lostTry()?.password;
    if (!password || !(await trySignIn({ email, password }))) await send(input);
    else if (password !== input.password) await send({ ...input, current_password: password });
  }
  return { send: change, lostTry };
}

/** `isSure` is asked before anything is deleted. */
export function useDeleteAccount(isSure: () => Promise<boolean>): Write<AccountDeletion> {
  const dispatch = useAppDispatch();
  const { send, lostTry } = useLostTry<AccountDeletion>(accountApi.useDeleteAccountMutation()[0]);
  const [readMe] = accountApi.useLazyMeQuery();
  async function remove(input: AccountDeletion): Promise<void> {
    if (lostTry() && !(await succeeds(readMe(), SESSION_ENDED))) dispatch(accountDeleted());
    else if (await isSure()) await send(input);
  }
  return { send: remove, lostTry };
}
