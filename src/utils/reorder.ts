export function moved<Item>(items: Item[], from: number, to: number): Item[] {
  'worklet';
  const result = [...items];
  result.splice(Math.max(0, to), 0, ...result.splice(from, 1));
  return result;
}

const EDGE = 72;
const FASTEST_POINTS_PER_SECOND = 600;

/** How fast a list scrolls for a row held at `y` in its view: faster the deeper into an edge. */
export function edgeSpeed(y: number, viewHeight: number): number {
  'worklet';
  const edge = Math.min(EDGE, viewHeight / 4);
  const depth = Math.min(0, y - edge) + Math.max(0, y - (viewHeight - edge));
  return Math.max(-1, Math.min(1, depth / edge)) * FASTEST_POINTS_PER_SECOND;
}
