import type * as Native from './files';

export const pickFile: typeof Native.pickFile = () =>
  new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file' });
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  });

export const saveFile: typeof Native.saveFile = (name, extension, content) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: `${name}.${extension}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
};
/** A browser keeps no copy of its own. */
export const eraseFiles: typeof Native.eraseFiles = () => Promise.resolve();
