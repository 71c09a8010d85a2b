import { prepareZXingModule, readBarcodes, type ZXingModuleOverrides } from 'zxing-wasm/reader';

type Picture = Parameters<typeof readBarcodes>[0];

// Each way of telling dark from light reads some pictures that the others miss.
const BINARIZERS = ['LocalAverage', 'GlobalHistogram'] as const;

/** `overrides` says where its WebAssembly is. Left alone, it would be fetched from a CDN. */
export async function loadReader(overrides: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides, fireImmediately: true });
}

/** The browser's reader. Successive frames are tried in different ways. */
export async function readPicture(picture: Picture, frame: number): Promise<string | null> {
  const [found] = await readBarcodes(picture, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    binarizer: BINARIZERS[frame % BINARIZERS.length],
    tryHarder: true,
    tryInvert: false,
    maxNumberOfSymbols: 1,
  });
  return found?.text ?? null;
}
