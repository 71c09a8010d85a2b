// The phone's cache folder, file picker and share sheet, which refuse what the real ones would.
import { randomUUID } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

const CacheDir = fs.mkdtempSync(join(tmpdir(), 'vhs-phone-'));
export const removeCache = () => fs.rmSync(CacheDir, { recursive: true });
export const cachedFiles = () => fs.readdirSync(CacheDir, { recursive: true });
const pathOf = (uri) => uri.replace('file://', '');

export const fileAccess = {
  Dirs: { CacheDir },
  FileSystem: {
    ls: async (path) => fs.readdirSync(path),
    unlink: async (path) => fs.rmSync(pathOf(path), { recursive: true }),
    writeFile: async (path, data, encoding) => fs.writeFileSync(path, data, encoding),
  },
};

export const picker = {
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  async pick() {
    if (!phone.fileToPick)
      throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
    return [{ uri: 'content://picked' }];
  },
  async keepLocalCopy({ files: [{ uri, fileName }], destination }) {
    if (uri !== 'content://picked' || destination !== 'cachesDirectory')
      return [{ status: 'error', copyError: 'No such file' }];
    const path = join(fs.mkdirSync(join(CacheDir, randomUUID()), { recursive: true }), fileName);
    fs.writeFileSync(path, phone.fileToPick);
    return [{ status: 'success', localUri: `file://${path}` }];
  },
};

export const shareSheet = {
  /** The user looks, and then dismisses it. */
  async open({ url, type, failOnCancel = true }) {
    phone.shared.push({ name: basename(url), type, text: fs.readFileSync(new URL(url), 'utf8') });
    if (failOnCancel) throw new Error('User did not share');
  },
};

const { fetch } = global;
global.fetch = async (address, options) =>
  String(address).startsWith('file:')
    ? new Response(fs.readFileSync(pathOf(address)))
    : fetch(address, options);

// As on Android, where a downloaded blob has no type.
global.FileReader = class {
  async readAsDataURL(blob) {
    this.result = `data:application/octet-stream;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
};
