// Preloaded into the server. It reports each fsync, and fails writes while a marker file exists.
import fs from 'node:fs';
import { syncBuiltinESMExports } from 'node:module';

const { fsyncSync, writeSync } = fs;

fs.fsyncSync = (descriptor) => {
  fsyncSync(descriptor);
  if (process.env.FSYNC_LOG) fs.appendFileSync(process.env.FSYNC_LOG, '.');
};

fs.writeSync = (descriptor, ...rest) => {
  if (descriptor > 2 && fs.existsSync(process.env.DISK_FULL_MARKER ?? '')) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};
syncBuiltinESMExports();
