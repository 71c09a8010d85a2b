/** A camera's luminance plane. Rows may be padded, so `bytesPerRow` can exceed `width`. */
export interface Plane {
  pixels: Uint8Array;
  width: number;
  height: number;
  bytesPerRow: number;
}

const BAND_THICKNESS = 5;
const SLANTS = [0, 0.12, 0, -0.12];
const BANDS_PER_FRAME = 4;
/** After this many frames the bands start over. */
export const FRAMES_PER_SWEEP = 16;

/**
 * A few lines of brightness across the plane, and as many down it, since the box may be held any
 * way up. Each frame takes different ones. It runs on the camera's thread, so it calls nothing.
 */
export function scanLines(
  { pixels, width, height, bytesPerRow }: Plane,
  frame: number,
): number[][] {
  'worklet';
  const lines: number[][] = [];
  const step = frame % FRAMES_PER_SWEEP;
  const slant = SLANTS[step % SLANTS.length] ?? 0;
  for (const isAcross of [true, false]) {
    const length = isAcross ? width : height;
    const breadth = isAcross ? height : width;
    const along = isAcross ? 1 : bytesPerRow;
    const aside = isAcross ? bytesPerRow : 1;
    for (let band = 0; band < BANDS_PER_FRAME; band++) {
      // Steps of the golden ratio spread evenly however many are taken, starting in the middle.
      const place = (0.5 + (step * BANDS_PER_FRAME + band) * 0.618034) % 1;
      const middle = breadth * (0.08 + 0.84 * place);
      const line: number[] = [];
      for (let at = 0; at < length; at++) {
        const edge = (middle + (at - length / 2) * slant - BAND_THICKNESS / 2) | 0;
        if (edge < 0 || edge + BAND_THICKNESS > breadth) continue;
        let sum = 0;
        for (let row = 0, index = at * along + edge * aside; row < BAND_THICKNESS; row++) {
          sum += pixels[index + row * aside] as number;
        }
        line.push(sum / BAND_THICKNESS);
      }
      lines.push(line);
    }
  }
  return lines;
}
