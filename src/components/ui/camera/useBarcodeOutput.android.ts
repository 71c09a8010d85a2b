import { useMemo } from 'react';
import { type Frame, useFrameOutput } from 'react-native-vision-camera';
import { createSynchronizable, scheduleOnRN } from 'react-native-worklets';
import { decodeLines } from '../../../utils/scan/decodeLines';
import { scanLines } from '../../../utils/scan/scanLines';
import type * as Ios from './useBarcodeOutput';

const ignoreDroppedFrame = (): void => undefined;

/**
 * Android's own reader is ML Kit, which reports to Google, so the bars are read here. The camera's
 * thread takes a few lines from a frame, and lets frames go by until those have been decoded.
 */
export const useBarcodeOutput: typeof Ios.useBarcodeOutput = function useBarcodeOutput(onRead) {
  const onFrame = useMemo(() => {
    const BUSY = -1;
    const nextFrame = createSynchronizable(0);

    function decode(lines: number[][], count: number): void {
      const value = decodeLines(lines);
      if (value) onRead(value);
      nextFrame.setBlocking(count + 1);
    }

    return (frame: Frame): void => {
      'worklet';
      try {
        const count = nextFrame.getBlocking();
        const [luminance] = count === BUSY ? [] : frame.getPlanes();
        if (!luminance) return;
        const pixels = new Uint8Array(luminance.getPixelBuffer());
        const { width, height } = frame;
        const lines = scanLines(
          { pixels, width, height, bytesPerRow: luminance.bytesPerRow },
          count,
        );
        nextFrame.setBlocking(BUSY);
        scheduleOnRN(decode, lines, count);
      } finally {
        frame.dispose();
      }
    };
  }, [onRead]);

  return useFrameOutput({ pixelFormat: 'yuv', onFrame, onFrameDropped: ignoreDroppedFrame });
};
