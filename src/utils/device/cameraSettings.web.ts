import type * as Native from './cameraSettings';

export const openCameraSettings: typeof Native.openCameraSettings = () =>
  'Open the site settings beside the address bar, allow the camera, then reload this page.';
