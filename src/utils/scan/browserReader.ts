import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import { decodeLines } from './decodeLines';
import { scanLines } from './scanLines';

// Two lines alone can agree on a wrong code, and a still picture would then confirm it.
const USUAL: ReaderOptions = {
  formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
  tryHarder: true,
  tryInvert: false,
  maxNumberOfSymbols: 1,
  minLineCount: 3,
};
const ANOTHER_WAY: ReaderOptions = { ...USUAL, binarizer: 'FixedThreshold' };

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

  const { data, width, height } = picture;
  // Green is most of brightness.
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[at * 4 + 1] as number;
  return decodeLines(scanLines({ pixels, width, height, bytesPerRow: width }, frame));
}
