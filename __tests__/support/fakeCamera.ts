import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bwipjs from 'bwip-js';
import { PNG } from 'pngjs';
import { findChromium } from '../../scripts/installed.js';
import type { Plane } from '../../src/utils/scan/scanLines';

const SYMBOLOGIES: Record<number, string> = { 8: 'upce', 12: 'upca', 13: 'ean13' };

export function barcodePicture(text: string, bcid = SYMBOLOGIES[text.length]) {
  return bwipjs.toBuffer({
    bcid,
    text,
    scale: 3,
    includetext: true,
    backgroundcolor: 'FFFFFF',
    padding: 14,
  });
}

/** A picture's brightness, in the middle of a grey frame if a size is given. */
export function planeOf(png: Buffer, size?: { width: number; height: number }): Plane {
  const picture = PNG.sync.read(png);
  const { width, height } = size ?? picture;
  const pixels = new Uint8Array(width * height).fill(140);
  const [left, top] = [(width - picture.width) >> 1, (height - picture.height) >> 1];
  for (let y = 0; y < picture.height; y++) {
    for (let x = 0; x < picture.width; x++) {
      const [red, green, blue] = picture.data.subarray((y * picture.width + x) * 4);
      pixels[(top + y) * width + left + x] = 0.299 * red + 0.587 * green + 0.114 * blue;
    }
  }
  return { pixels, width, height, bytesPerRow: width };
}

/** Chromium's fake camera. It reads this file each time the camera starts. */
export function createFakeCamera() {
  const file = join(mkdtempSync(join(tmpdir(), 'vhs-camera-')), 'frame.y4m');
  function showPlane({ pixels, width, height }: Plane) {
    const header = `YUV4MPEG2 W${width} H${height} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
    writeFileSync(
      file,
      Buffer.concat([Buffer.from(header), pixels, Buffer.alloc(pixels.length / 2, 128)]),
    );
  }
  const size = { width: 640, height: 480 };
  const showNothing = () =>
    showPlane({ ...size, pixels: new Uint8Array(640 * 480), bytesPerRow: 640 });
  showNothing();
  return {
    showPlane,
    showNothing,
    show: async (code: string) => showPlane(planeOf(await barcodePicture(code), size)),
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${file}`,
        '--disable-quic',
        // A name for this machine that a browser does not trust as it does localhost.
        '--host-resolver-rules=MAP home.test 127.0.0.1',
      ],
    },
  };
}
