import { setupListeners } from '@reduxjs/toolkit/query';
import { watchNetwork } from '../utils/device/network';
import { handleDeviceError } from '../utils/failure';
import { accountId, networkReported } from './account/session';
import { api } from './api/api';
import { refreshShelf } from './shelf/refresh';
import { Persistence } from './storage/persistence';
import type { AppStore } from './store';

/** Connects a store to the device and keeps it fresh. Returns a function that stops that. */
export function startStore(store: AppStore): () => void {
  const persistence = new Persistence(store);
  void store.dispatch((_dispatch, _getState, shelfQueue) =>
    shelfQueue.add(() => persistence.restore()),
  );

  const refresh = (): void => void store.dispatch(refreshShelf());

  let fetchAgain = (): void => undefined;
  const stopWatching = setupListeners(store.dispatch, (dispatch, { onOnline, onOffline }) => {
    fetchAgain = () => dispatch(onOnline());
    return watchNetwork((online) => {
      dispatch(networkReported(online));
      dispatch(online ? onOnline() : onOffline());
      if (online) refresh();
    });
  });

  let last = store.getState();
  const stopListening = store.subscribe(() => {
    // With no room on the device the app still works online.
    persistence.save().catch(handleDeviceError);

    const [before, now] = [last, store.getState()];
    last = now;
    const previous = accountId(before);
    if (previous && previous !== accountId(now)) store.dispatch(api.util.resetApiState());
    // The screens that waited fetch again, as they do when the signal returns.
    else if (before.session.ended && now.session.current) fetchAgain();
    if (before.session.current?.user.id !== now.session.current?.user.id) refresh();
  });

  return () => {
    stopListening();
    stopWatching();
  };
}
