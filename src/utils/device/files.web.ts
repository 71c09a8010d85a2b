import type * as Native from './files';

export function chooseFile(attributes: Record<string, string> = {}): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  for (const [name, value] of Object.entries(attributes)) input.setAttribute(name, value);
  // Safari may collect an input that is not in the page, and then it never answers.
  document.body.append(input);
  return new Promise<File | null>((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0] ?? null);
    input.click();
  }).finally(() => input.remove());
}

export const pickFile: typeof Native.pickFile = () => chooseFile();

export const saveFile: typeof Native.saveFile = (name, extension, content) => {
  const href = URL.createObjectURL(content);
  Object.assign(document.createElement('a'), { href, download: `${name}.${extension}` }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return Promise.resolve();
};
/** A browser keeps no copy of its own. */
export const eraseFiles: typeof Native.eraseFiles = () => Promise.resolve();
