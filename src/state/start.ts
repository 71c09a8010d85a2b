import { setupListeners } from '@reduxjs/toolkit/query';
import { watchNetwork } from '../utils/device/network';
import { handleDeviceError } from '../utils/failure';
import { accountApi } from './api/account';
import { api } from './api/api';
import { Persistence } from './persistence';
import { accountId, networkReported } from './session';
import { refreshShelf } from './shelf/refresh';
import type { AppStore } from './store';

/** Connects a store to the device and keeps it fresh. Returns a function that stops that. */
export function startStore(store: AppStore): () => void {
  const persistence = new Persistence(store);
  void store.dispatch((_dispatch, _getState, shelfQueue) =>
    shelfQueue.add(() => persistence.restore()),
  );

  function refresh(): void {
    if (!store.getState().session.current) return;
    void store.dispatch(refreshShelf());
    void store.dispatch(
      accountApi.endpoints.me.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  }

  let userId: string | undefined;
  const stopListening = store.subscribe(() => {
    // With no room on the device the app still works online.
    persistence.save().catch(handleDeviceError);

    const previous = userId;
    userId = accountId(store.getState());
    if (userId === previous) return;
    if (previous) store.dispatch(api.util.resetApiState());
    refresh();
  });

  const stopWatching = setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) =>
    watchNetwork((online) => {
      dispatch(networkReported(online));
      dispatch(online ? onOnline() : onOffline());
      if (online) refresh();
    }),
  );

  return () => {
    stopListening();
    stopWatching();
  };
}
