import * as Keychain from 'react-native-keychain';

const service = 'org.vhstracker.app.session';

export async function readToken(): Promise<string | null> {
  const entry = await Keychain.getGenericPassword({ service });
  return entry ? entry.password : null;
}

export async function writeToken(token: string | null): Promise<void> {
  const accessible = Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
  if (token) await Keychain.setGenericPassword('session', token, { service, accessible });
  else await Keychain.resetGenericPassword({ service });
}
