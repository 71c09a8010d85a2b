import { prepareZXingModule, readBarcodes, type ZXingModuleOverrides } from 'zxing-wasm/reader';
import { decodeLines } from './decodeLines';
import { scanLines } from './scanLines';

/** `overrides` says where its WebAssembly is. Left alone, it would be fetched from a CDN. */
export async function loadReader(overrides: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides, fireImmediately: true });
}

/** The browser's reader: ZXing, and then Android's, which copes better with blur. */
export async function readPicture(picture: ImageData, frame: number): Promise<string | null> {
  const [found] = await readBarcodes(picture, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    tryHarder: true,
    tryInvert: false,
    maxNumberOfSymbols: 1,
  });
  if (found) return found.text;

  const { data, width, height } = picture;
  // Green is most of brightness.
  const pixels = new Uint8Array(width * height);
  for (let at = 0; at < pixels.length; at++) pixels[at] = data[at * 4 + 1] as number;
  return decodeLines(scanLines({ pixels, width, height, bytesPerRow: width }, frame));
}
