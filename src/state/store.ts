import {
  combineReducers,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { api } from './api/api';
import { dropDenied } from './api/dropDenied';
import { reportEndpointBugs } from './api/reportEndpointBugs';
import { chosenMovieSlice } from './catalog/chosenMovie';
import { haulSlice } from './scan/haul';
import { ownProfileSlice } from './profile/ownProfile';
import { preferencesSlice } from './shelf/preferences';
import { recentSlice } from './catalog/recent';
import { recentScansSlice } from './scan/recentScans';
import { SerialQueue } from './storage/serialQueue';
import { accountId, sessionSlice } from './account/session';
import { shelfReducer } from './shelf/slice';
import { wantsSlice } from './wants/slice';

const slices = combineReducers({
  session: sessionSlice.reducer,
  shelf: shelfReducer,
  wants: wantsSlice.reducer,
  preferences: preferencesSlice.reducer,
  recent: recentSlice.reducer,
  recentScans: recentScansSlice.reducer,
  haul: haulSlice.reducer,
  chosenMovie: chosenMovieSlice.reducer,
  ownProfile: ownProfileSlice.reducer,
  api: api.reducer,
});

/** When an account leaves, the whole store is emptied but for the device's own facts. */
const reducer: typeof slices = (state, action) => {
  const next = slices(state, action);
  const before = state?.session && accountId({ session: state.session });
  return before && before !== accountId(next) ? slices({ session: state.session }, action) : next;
};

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
      }).concat(api.middleware, dropDenied, reportEndpointBugs),
  });
}

export type RootState = ReturnType<typeof slices>;
export type AppStore = ReturnType<typeof createStore>;
export type Thunk<Result> = ThunkAction<Result, RootState, SerialQueue, UnknownAction>;
