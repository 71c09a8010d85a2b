import { type ReactElement, useEffect, useRef, useState } from 'react';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import type { CameraProps } from './cameraProps';

const PAUSE_BETWEEN_FRAMES_MS = 60;
const OWN_WASM = { locateFile: () => wasmUrl };
const FILL = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

async function readFrames(
  video: HTMLVideoElement,
  onRead: CameraProps['onRead'],
  stop: AbortSignal,
): Promise<void> {
  const { loadReader, readPicture } = await import('../../../utils/scan/browserReader');
  // Frames are read without it until it arrives, or if it never does.
  loadReader(OWN_WASM).catch(console.error);
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  for (let frame = 0; !stop.aborted; frame++) {
    const { videoWidth: width, videoHeight: height } = video;
    if (width > 0) {
      Object.assign(canvas, { width, height });
      context.drawImage(video, 0, 0);
      const value = await readPicture(context.getImageData(0, 0, width, height), frame);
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
