import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { reportEndpointBugs } from './api/reportEndpointBugs';
import { haulSlice } from './haul';
import { preferencesSlice } from './preferences';
import { recentSlice } from './recent';
import { sessionSlice, signedOut } from './session';
import { shelfReducer } from './shelf/slice';
import { SerialQueue } from './serialQueue';

const slices = combineReducers({
  session: sessionSlice.reducer,
  shelf: shelfReducer,
  preferences: preferencesSlice.reducer,
  recent: recentSlice.reducer,
  haul: haulSlice.reducer,
  api: api.reducer,
});

const reducer: typeof slices = (state, action) =>
  slices(signedOut.match(action) ? { session: state?.session } : state, action);

// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- the type is made from this
export function createStore() {
  const shelfQueue = new SerialQueue();
  return configureStore({
    reducer,
    devTools: false,
    // The two checks would walk the whole shelf on every action.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: shelfQueue },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, reportEndpointBugs),
  });
}

export type RootState = ReturnType<typeof slices>;
export type AppStore = ReturnType<typeof createStore>;
export type Thunk<Result> = ThunkAction<Result, RootState, SerialQueue, UnknownAction>;
