import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { phoneDirections } from '../../server/commands/phoneAddress';
import { readConfig } from '../../server/config';

const on = (address, internal = false) => [{ address, family: 'IPv4', internal }];
const INTERFACES = {
  lo: on('127.0.0.1', true),
  docker0: on('172.17.0.1'),
  wlan0: on('192.168.1.7'),
};
const directions = (address, settings = {}) =>
  phoneDirections(readConfig(settings), { address, port: 3000 }, INTERFACES);

/** Reads the printed code as a camera would see it on a dark terminal. */
async function scan(text) {
  const lines = text.split('\n').filter((line) => /^[█▀▄ ]+$/.test(line));
  const rows = lines.flatMap((line) =>
    ['█▀', '█▄'].map((lit) => [...line].map((cell) => (lit.includes(cell) ? 255 : 0))),
  );
  const data = Uint8ClampedArray.from(
    rows.flatMap((row) =>
      Array(4)
        .fill(row.flatMap((cell) => Array(16).fill(cell)))
        .flat(),
    ),
  );
  prepareZXingModule({
    overrides: {
      wasmBinary: readFileSync('node_modules/zxing-wasm/dist/reader/zxing_reader.wasm'),
    },
  });
  const [found] = await readBarcodes(
    { data, width: rows[0].length * 4, height: rows.length * 4 },
    { tryInvert: false },
  );
  return found.text;
}

test.each([
  ['0.0.0.0', {}, 'http://192.168.1.7:3000/app/'],
  ['10.0.0.2', {}, 'http://10.0.0.2:3000/app/'],
  ['127.0.0.1', { PUBLIC_URL: 'https://tapes.example.org/' }, 'https://tapes.example.org/app/'],
  ['::', { PUBLIC_URL: 'https://tapes.example.org/app/' }, 'https://tapes.example.org/app/'],
])('on %s with %j, the code leads to %s', async (address, settings, link) => {
  expect(directions(address, settings)).toContain(`open ${link}`);
  expect(await scan(directions(address, settings))).toBe(link);
});

test('on loopback it is one line, and a sub-path is refused', () => {
  expect(directions('127.0.0.1')).toMatch(/^.*HOST=0\.0\.0\.0.*$/);
  expect(() => readConfig({ PUBLIC_URL: 'https://example.org/tapes' })).toThrow(
    /host name of its own/,
  );
});
