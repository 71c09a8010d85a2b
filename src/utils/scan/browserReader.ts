import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import { agreedCodes } from './confirmer';
import { decodeLines } from './decodeLines';
import { brightnessOf, sizesOf } from './pictures';
import { FRAMES_PER_SWEEP, scanLines } from './scanLines';

// Two lines alone can agree on a wrong code, and a still picture would then confirm it.
const USUAL: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
  tryHarder: true,
  tryInvert: false,
  maxNumberOfSymbols: 1,
  minLineCount: 3,
};
const ANOTHER_WAY: ReaderOptions = { ...USUAL, binarizer: 'FixedThreshold' };
const SEVERAL: ReaderOptions = { maxNumberOfSymbols: 12, tryDownscale: false };

let isLoaded = false;

/** `overrides` says where its WebAssembly is. Left alone, it would be fetched from a CDN. */
export async function loadReader(overrides: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides, fireImmediately: true });
  isLoaded = true;
}

/** The browser's reader: ZXing once it has loaded, and then Android's, which copes better with blur. */
export async function readPicture(picture: ImageData, frame: number): Promise<string | null> {
  const [found] = isLoaded
    ? await readBarcodes(picture, frame % 3 === 2 ? ANOTHER_WAY : USUAL)
    : [];
  if (found) return found.text;

  return decodeLines(scanLines(brightnessOf(picture), frame));
}

/** Every code in a photograph, the surest first. */
export async function readStill(photograph: ImageData): Promise<string[]> {
  const byZxing: string[] = [];
  const byLines: string[] = [];
  for (const picture of sizesOf(photograph)) {
    for (const options of isLoaded ? [USUAL, ANOTHER_WAY] : []) {
      const found = await readBarcodes(picture, { ...options, ...SEVERAL });
      byZxing.push(...new Set(found.map(({ text }) => text)));
    }
    const plane = brightnessOf(picture);
    for (let frame = 0; frame < FRAMES_PER_SWEEP; frame++)
      byLines.push(decodeLines(scanLines(plane, frame)) ?? '');
  }
  return agreedCodes(byZxing, byLines);
}
