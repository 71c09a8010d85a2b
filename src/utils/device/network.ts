import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { serverUrl } from '../../../app.json';

export const DEFAULT_SERVER: string = serverUrl;
export const CAN_CHANGE_SERVER: boolean = true;

/** Calls back when the connection changes, and when the app returns to the foreground. */
export function watchNetwork(report: (online: boolean) => void): () => void {
  // By default NetInfo polls an address of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const tell = ({ isConnected }: NetInfoState): void => report(isConnected !== false);
  const stop = NetInfo.addEventListener(tell);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void NetInfo.refresh().then(tell);
  });
  return () => {
    stop();
    foreground.remove();
  };
}
