const SMALLEST_SWING = 6;
const SWING_SHARE = 0.07;

/** Undoes some blur, which otherwise swallows the thinnest bars. */
export function sharpen(line: number[], reach: number): number[] {
  const sharp: number[] = [];
  for (let at = reach; at < line.length - reach; at++) {
    const around = (line[at - reach] as number) + (line[at + reach] as number);
    sharp.push(3 * (line[at] as number) - around);
  }
  return sharp;
}

/** Where brightness turns: a peak, a trough, a peak and so on. Small wobbles are noise. */
function turningPoints(line: number[]): number[] {
  const swing = Math.max(SMALLEST_SWING, (Math.max(...line) - Math.min(...line)) * SWING_SHARE);
  const points: number[] = [];
  let direction = 1;
  let best = 0;
  for (let at = 1; at < line.length; at++) {
    const gain = ((line[at] as number) - (line[best] as number)) * direction;
    if (gain > 0) best = at;
    else if (gain < -swing) {
      points.push(best);
      direction = -direction;
      best = at;
    }
  }
  points.push(best);
  return points;
}

/**
 * The widths of the light and dark runs along a line, starting and ending with a light one. Each
 * edge is placed where brightness changes fastest, to a fraction of a pixel, so no threshold has
 * to suit the whole of an unevenly lit box.
 */
export function barWidths(line: number[]): number[] {
  const points = turningPoints(line);
  const widths: number[] = [];
  let lastEdge = 0;
  for (let index = 1; index < points.length; index++) {
    const direction = index % 2 === 0 ? 1 : -1;
    let weights = 0;
    let sum = 0;
    for (let at = points[index - 1] as number; at < (points[index] as number); at++) {
      const slope = ((line[at + 1] as number) - (line[at] as number)) * direction;
      if (slope <= 0) continue;
      weights += slope * slope;
      sum += slope * slope * (at + 0.5);
    }
    widths.push(sum / weights - lastEdge);
    lastEdge = sum / weights;
  }
  widths.push(line.length - lastEdge);
  if (widths.length % 2 === 0) widths.push(0);
  return widths;
}
