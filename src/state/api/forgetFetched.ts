import { api } from './api';
import { recentCleared } from '../catalog/recent';
import type { Thunk } from '../store';

/**
 * For after a crash. A screen draws what is cached before it fetches, so data that broke it once
 * would break it again. Offline, what is cached is all that there is, and it stays.
 */
export const forgetFetched = (): Thunk<void> => (dispatch, getState) => {
  if (!getState().session.online) return;
  dispatch(api.util.resetApiState());
  dispatch(recentCleared());
};
