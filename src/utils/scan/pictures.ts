import type { Plane } from './scanLines';

const SMALLEST_SIDE = 240;

/** Green is most of brightness. */
export function brightnessOf({ data, width, height }: ImageData): Plane {
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[at * 4 + 1] as number;
  return { pixels, width, height, bytesPerRow: width };
}

function halved(picture: ImageData): ImageData {
  const { pixels, bytesPerRow } = brightnessOf(picture);
  const [width, height] = [picture.width >> 1, picture.height >> 1];
  const data = new Uint8ClampedArray(width * height * 4);
  const pair = (at: number): number => (pixels[at] as number) + (pixels[at + 1] as number);
  for (let y = 0, to = 0; y < height; y++) {
    for (let x = 0, from = 2 * y * bytesPerRow; x < width; x++, from += 2, to += 4)
      data[to] = data[to + 1] = data[to + 2] = (pair(from) + pair(from + bytesPerRow)) / 4;
  }
  return { data, width, height, colorSpace: 'srgb' };
}

/** A distant code needs every pixel. A near one reads better once its grain is averaged away. */
export function* sizesOf(picture: ImageData): Generator<ImageData> {
  yield picture;
  if (Math.min(picture.width, picture.height) >= 2 * SMALLEST_SIDE) yield* sizesOf(halved(picture));
}
