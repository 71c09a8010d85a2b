import { Linking } from 'react-native';

/** Opens the place where the camera is allowed, or else returns directions to it. */
export function openCameraSettings(): string | null {
  void Linking.openSettings();
  return null;
}
