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
  onTorchFailed,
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

  const isActive = active && isInFront;
  const [isRunning, setRunning] = useState(false);
  // A torch's errors arrive with the camera's own. Only those stop it, before or after they are told.
  const [hasError, setHasError] = useState(false);
  useEffect(() => setHasError(false), [isActive]);
  useEffect(() => {
    if (hasError && isActive && !isRunning) onStatus('unavailable');
  }, [hasError, isActive, isRunning, onStatus]);

  useEffect(() => {
    if (!hasPermission) return;
    if (device) return onStatus('starting');
    // The list of cameras is empty for a moment at first.
    const timer = setTimeout(() => onStatus('unavailable'), DEVICE_WAIT_MS);
    return () => clearTimeout(timer);
  }, [hasPermission, device, onStatus]);

  if (!hasPermission || !device) return null;
  const torchMode = torch ? 'on' : 'off';
  return (
    <Camera
      device={device}
      outputs={[output]}
      isActive={isActive}
      // Setting the torch fails on a camera that has none, or that is not running.
      torchMode={device.hasTorch && isActive && isRunning ? torchMode : undefined}
      onStarted={() => {
        setRunning(true);
        setHasError(false);
        onStatus(device.hasTorch ? 'ready with torch' : 'ready');
      }}
      onStopped={() => setRunning(false)}
      onError={() => {
        if (!isActive) return;
        setHasError(true);
        onTorchFailed();
      }}
      // Another app has the camera. Android tries again by itself.
      onInterruptionStarted={() => setHasError(isActive)}
      enableNativeTapToFocusGesture
      style={StyleSheet.absoluteFill}
    />
  );
}
