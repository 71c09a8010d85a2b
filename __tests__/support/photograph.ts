const [LONG, SHORT] = [4032, 3024];

/** A picture enlarged, off centre and with a sensor's grain, in a 12-megapixel frame. `seed` picks its size and place. */
export function inLargePhotograph(picture, seed: number, isSideways: boolean) {
  let state = seed + 1;
  const random = () => (state = (Math.imul(state, 1664525) + 1013904223) >>> 0) / 2 ** 32;
  for (let warmUp = 0; warmUp < 3; warmUp++) random();
  const zoom = (0.3 + 0.6 * random()) * Math.min(LONG / picture.width, SHORT / picture.height);
  const left = random() * (LONG - picture.width * zoom);
  const top = random() * (SHORT - picture.height * zoom);
  const green = (x, y) => picture.data[(y * picture.width + x) * 4 + 1];

  function brightness(x, y) {
    const [column, row] = [Math.floor(x), Math.floor(y)];
    if (column < 0 || row < 0 || column >= picture.width - 1 || row >= picture.height) return 150;
    return green(column, row) + (x - column) * (green(column + 1, row) - green(column, row));
  }

  const data = new Uint8ClampedArray(LONG * SHORT * 4).fill(255);
  for (let y = 0; y < SHORT; y++) {
    for (let x = 0; x < LONG; x++) {
      const at = 4 * (isSideways ? x * SHORT + SHORT - 1 - y : y * LONG + x);
      const value = brightness((x - left) / zoom, (y - top) / zoom) + 16 * (random() - 0.5);
      data[at] = data[at + 1] = data[at + 2] = value;
    }
  }
  return isSideways ? { data, width: SHORT, height: LONG } : { data, width: LONG, height: SHORT };
}
