import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { serverUrl } from '../../../app.json';

/** Empty unless the app was built for one server. Sign in then asks. */
export const DEFAULT_SERVER: string = serverUrl;
export const CAN_CHANGE_SERVER: boolean = true;

const FIRST_ANDROID_THAT_ASKS = 37;

/** For a server that cannot be reached, and so may be at home. iOS asks by itself. */
export async function askForLocalNetwork(): Promise<void> {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS)
    await PermissionsAndroid.request(PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK);
}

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
