import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { barcodeKey } from '../../src/utils/contract/tapes/barcode';
import { decodeLines } from '../../src/utils/scan/decodeLines';
import { FRAMES_PER_SWEEP, type Plane, scanLines } from '../../src/utils/scan/scanLines';
import { barcodePicture, planeOf } from '../support/fakeCamera';

/** Turns a plane a quarter, into rows that are padded with noise and end without it. */
function turned({ pixels, width, height, bytesPerRow }: Plane): Plane {
  const stride = height + 37;
  const result = Uint8Array.from(
    { length: stride * (width - 1) + height },
    (_, index) => index * 97,
  );
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      result[x * stride + (height - 1 - y)] = pixels[y * bytesPerRow + x];
  }
  return { pixels: result, width: height, height: width, bytesPerRow: stride };
}

const readsOf = (plane: Plane) =>
  new Set(
    Array.from({ length: FRAMES_PER_SWEEP }, (_, frame) => decodeLines(scanLines(plane, frame)))
      .filter(Boolean)
      .map(barcodeKey),
  );

test.each([
  ['028485150485', 'upca'],
  ['9780783221489', 'ean13'],
  ['04965802', 'upce'],
  ['96385074', 'ean8'],
])('%s is read from padded rows in all four orientations', async (code, symbology) => {
  let plane = planeOf(await barcodePicture(code, symbology), { width: 640, height: 480 });
  for (let turn = 0; turn < 4; turn++) {
    plane = turned(plane);
    expect([...readsOf(plane)]).toEqual([barcodeKey(code)]);
  }
});

test('random stripes are no barcode', async () => {
  await fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 2, max: 12 }), { minLength: 120, maxLength: 120 }),
      (widths) => {
        const line = widths.flatMap((width, index) => Array(width).fill(index % 2 ? 20 : 230));
        expect(decodeLines([line])).toBeNull();
      },
    ),
    { seed: 1976, numRuns: 500 },
  );
});
