import { type ReactElement, useEffect, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';
import { Camera, useCameraDevice, useCameraPermission } from 'react-native-vision-camera';
import type { CameraProps } from './cameraProps';
import { useBarcodeOutput } from './useBarcodeOutput';

const DEVICE_WAIT_MS = 2000;

export function BarcodeCamera({
  active,
  torch,
  onRead,
  onStatus,
}: CameraProps): ReactElement | null {
  const { hasPermission, canRequestPermission, requestPermission } = useCameraPermission();
  const device = useCameraDevice('back');
  const output = useBarcodeOutput(onRead);

  const [isInFront, setInFront] = useState(true);
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => changes.remove();
  }, []);

  useEffect(() => {
    if (hasPermission) return;
    if (canRequestPermission)
      void requestPermission().then((granted) => granted || onStatus('denied'));
    else onStatus('denied');
  }, [hasPermission, canRequestPermission, requestPermission, onStatus]);

  useEffect(() => {
    if (!hasPermission) return;
    if (device) return onStatus(device.hasTorch ? 'ready with torch' : 'ready');
    // The list of cameras is empty for a moment at first.
    const timer = setTimeout(() => onStatus('unavailable'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasPermission, device, onStatus]);

  if (!hasPermission || !device) return null;
  const isActive = active && isInFront;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Setting the torch fails on a camera that has none, or that is not running.
      torchMode={device.hasTorch && isActive ? torchMode : undefined}
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
