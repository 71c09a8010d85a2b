import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me, Session } from '../../utils/contract/api/account';
import { DEFAULT_SERVER } from '../../utils/device/network';

export interface SessionState {
  /** False until the device has been asked who was signed in. */
  restored: boolean;
  server: string;
  /** The API level of the server's last reply. */
  serverLevel: number | null;
  online: boolean;
  current: Session | null;
  /** Whose session the server has ended. Their screens and data wait for them, in memory only. */
  ended: Me | null;
  /** From the deletion of an account until the next sign-in. */
  wasDeleted: boolean;
}

const initialState: SessionState = {
  restored: false,
  server: DEFAULT_SERVER,
  serverLevel: null,
  online: true,
  current: null,
  ended: null,
  wasDeleted: false,
};

const NOBODY = { current: null, ended: null, wasDeleted: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restored(state, { payload }: PayloadAction<Pick<SessionState, 'server' | 'current'>>) {
      Object.assign(state, payload, { restored: true });
    },
    signedIn(state, { payload }: PayloadAction<Session>) {
      Object.assign(state, NOBODY, { current: payload });
    },
    signedOut: (state) => ({ ...state, ...NOBODY }),
    accountDeleted: (state) => ({ ...state, ...NOBODY, wasDeleted: true }),
    sessionEnded(state) {
      if (state.current) Object.assign(state, NOBODY, { ended: state.current.user });
    },
    userChanged(state, { payload }: PayloadAction<Me>) {
      if (state.current?.user.id === payload.id) state.current.user = payload;
    },
    serverChanged(state, { payload }: PayloadAction<string>) {
      if (!state.current && payload !== state.server)
        Object.assign(state, NOBODY, { server: payload });
    },
    serverAnswered(state, { payload }: PayloadAction<number>) {
      state.serverLevel = payload;
    },
    networkReported(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
});

export const {
  restored,
  signedIn,
  signedOut,
  accountDeleted,
  sessionEnded,
  userChanged,
  serverChanged,
  serverAnswered,
  networkReported,
} = sessionSlice.actions;

interface WithSession {
  session: SessionState;
}

/** Whose data the store holds. */
export const accountOf = ({ session }: WithSession): Me | undefined =>
  session.current?.user ?? session.ended ?? undefined;

export const accountId = (state: WithSession): string | undefined => accountOf(state)?.id;

/** For slow work. What it returns tells whether the store still belongs to the same account. */
export function rememberAccount(store: { getState: () => WithSession }): () => boolean {
  const id = accountId(store.getState());
  return () => accountId(store.getState()) === id;
}
