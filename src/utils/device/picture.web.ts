import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';
import { FailureError, refusal, UNREACHABLE } from '../failure';
import type * as Reader from '../scan/browserReader';
import { chooseFile } from './files.web';
import type * as Native from './picture';

// Safari draws nothing on a canvas of more than 16.7 million pixels.
const LONGEST_SIDE = 4032;

/** ZXing is `ready` later than the rest, or never on a lost connection. Codes are read without it too. */
export async function fetchReader(): Promise<typeof Reader & { ready: Promise<void> }> {
  const reader = await import('../scan/browserReader');
  return {
    ...reader,
    ready: reader.loadReader({ locateFile: () => wasmUrl }).catch(console.error),
  };
}

export function pixelsOf(source: CanvasImageSource, width: number, height: number): ImageData {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true }) as CanvasRenderingContext2D;
  context.drawImage(source, 0, 0, width, height);
  const pixels = context.getImageData(0, 0, width, height);
  // Safari counts a canvas against a small allowance until it is collected.
  canvas.width = 0;
  return pixels;
}

async function decode(file: Blob): Promise<ImageData> {
  const image = await createImageBitmap(file).catch(() => {
    throw refusal('That file is not a picture that this browser can open.');
  });
  const scale = Math.min(1, LONGEST_SIDE / Math.max(image.width, image.height));
  const pixels = pixelsOf(image, Math.ceil(image.width * scale), Math.ceil(image.height * scale));
  image.close();
  return pixels;
}

export const scanPicture: typeof Native.scanPicture = async () => {
  // The reader comes while the picture is taken.
  const fetching = fetchReader().catch(console.error);
  const file = await chooseFile({ accept: 'image/*', capture: 'environment' });
  if (!file) return null;
  const [picture, reader] = await Promise.all([decode(file), fetching]);
  if (!reader) throw new FailureError(UNREACHABLE);
  await reader.ready;
  return reader.readStill(picture);
};
