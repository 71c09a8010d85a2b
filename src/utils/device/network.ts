import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '../../../app.json';

export const DEFAULT_SERVER: string = serverUrl;
export const CAN_CHANGE_SERVER: boolean = true;

/** Calls back when the connection changes, and when the app returns to the foreground. */
export function watchNetwork(report: (online: boolean) => void): () => void {
  // By default NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stop = NetInfo.addEventListener(({ isConnected }) => report(isConnected !== false));
  const foreground = AppState.addEventListener('change', async (state) => {
    if (state === 'active') report((await NetInfo.refresh()).isConnected !== false);
  });
  return () => {
    stop();
    foreground.remove();
  };
}
