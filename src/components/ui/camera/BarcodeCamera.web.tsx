import { type ReactElement, useEffect, useRef, useState } from 'react';
import { fetchReader, pixelsOf } from '../../../utils/device/picture.web';
import type { CameraProps } from './cameraProps';

const PAUSE_BETWEEN_FRAMES_MS = 60;
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function readFrames(
  video: HTMLVideoElement,
  onRead: CameraProps['onRead'],
  stop: AbortSignal,
): Promise<void> {
  const { readPicture } = await fetchReader();
  for (let frame = 0; !stop.aborted; frame++) {
    const { videoWidth: width, videoHeight: height } = video;
    if (width > 0) {
      const value = await readPicture(pixelsOf(video, width, height), frame);
      if (value && !stop.aborted) onRead(value);
    }
    await new Promise((resume) => setTimeout(resume, PAUSE_BETWEEN_FRAMES_MS));
  }
}

export function BarcodeCamera({
  active,
  torch,
  onRead,
  onStatus,
  onTorchFailed,
}: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [lamp, setLamp] = useState<MediaStreamTrack>();

  useEffect(() => {
    const element = video.current;
    if (!active || !element) return;
    if (!isSecureContext) return onStatus('needs https');
    const stop = new AbortController();

    async function run(element: HTMLVideoElement): Promise<void> {
      const stream = await navigator.mediaDevices.getUserMedia({
        video: { facingMode: 'environment', width: { ideal: 1280 } },
      });
      const [track] = stream.getVideoTracks() as [MediaStreamTrack];
      if (stop.signal.aborted) return track.stop();
      stop.signal.onabort = () => track.stop();
      element.srcObject = stream;
      const hasTorch = 'torch' in (track.getCapabilities?.() ?? {});
      setLamp(hasTorch ? track : undefined);
      onStatus(hasTorch ? 'ready with torch' : 'ready');
      await readFrames(element, onRead, stop.signal);
    }

    run(element).catch((error: Error) => {
      if (error.name === 'NotAllowedError') return onStatus('denied');
      // A missing camera, a lost connection and a reader that threw all end here.
      console.error(error);
      onStatus('unavailable');
    });
    return () => stop.abort();
  }, [active, onRead, onStatus]);

  useEffect(() => {
    lamp
      ?.applyConstraints({ advanced: [{ torch } as MediaTrackConstraintSet] })
      .catch(() => lamp.readyState === 'live' && onTorchFailed());
  }, [lamp, torch, onTorchFailed]);

  return <video ref={video} autoPlay muted playsInline aria-hidden style={FILL} />;
}
