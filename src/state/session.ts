import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Me, Session } from '../utils/contract/account';
import { DEFAULT_SERVER } from '../utils/device/network';

export interface SessionState {
  /** False until the device has been asked who was signed in. */
  restored: boolean;
  server: string;
  /** The API level of the server's last reply. */
  serverLevel: number | null;
  online: boolean;
  current: Session | null;
}

const initialState: SessionState = {
  restored: false,
  server: DEFAULT_SERVER,
  serverLevel: null,
  online: true,
  current: null,
};

/** Empties the whole store but for the device's own facts. */
export const signedOut = createAction('session/signedOut');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restored(state, { payload }: PayloadAction<Pick<SessionState, 'server' | 'current'>>) {
      Object.assign(state, payload, { restored: true });
    },
    signedIn(state, { payload }: PayloadAction<Session>) {
      state.current = payload;
    },
    userChanged(state, { payload }: PayloadAction<Me>) {
      if (state.current?.user.id === payload.id) state.current.user = payload;
    },
    serverChanged(state, { payload }: PayloadAction<string>) {
      if (!state.current) state.server = payload;
    },
    serverAnswered(state, { payload }: PayloadAction<number>) {
      state.serverLevel = payload;
    },
    networkReported(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(signedOut, (state) => {
      state.current = null;
    }),
});

export const { restored, signedIn, userChanged, serverChanged, serverAnswered, networkReported } =
  sessionSlice.actions;

interface WithSession {
  session: SessionState;
}

export const accountId = ({ session }: WithSession): string | undefined => session.current?.user.id;

/** For slow work. What it returns tells whether the account that is signed in now still is. */
export function rememberAccount(store: { getState: () => WithSession }): () => boolean {
  const id = accountId(store.getState());
  return () => accountId(store.getState()) === id;
}
