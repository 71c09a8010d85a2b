export type CameraStatus =
  'starting' | 'ready' | 'ready with torch' | 'denied' | 'unavailable' | 'needs https';

/** The one interface of the iOS, Android and browser scanners. */
export interface CameraProps {
  active: boolean;
  torch: boolean;
  /** Every read, however many times and however doubtful. Keep the callbacks stable. */
  onRead: (value: string) => void;
  onStatus: (status: CameraStatus) => void;
  onTorchFailed: () => void;
}
