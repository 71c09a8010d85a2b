import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

const TYPES = { csv: 'text/csv', json: 'application/json' };

// Exports, and the folders that the picker names by a UUID.
const USERS_FILE = /^(vhs-.*|[\da-f-]{36})$/i;

/** Erases what imports and exports have left in the app's cache. */
export async function eraseFiles(): Promise<void> {
  for (const name of await FileSystem.ls(Dirs.CacheDir))
    if (USERS_FILE.test(name)) await FileSystem.unlink(`${Dirs.CacheDir}/${name}`);
}

/** Null if the user backs out. Any type is offered, since phones label CSV files in many ways. */
export async function pickFile(): Promise<Blob | null> {
  try {
    const [{ uri }] = await pick();
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import.csv' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const content = await (await fetch(copy.localUri)).blob();
    await FileSystem.unlink(copy.localUri);
    return content;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/**
 * Offers the file through the share sheet, which includes saving it. It is written here, since the
 * library would name it by a type that Android's downloads lack. The receiving app may read it later.
 */
export async function saveFile(
  name: `vhs-${string}`,
  extension: keyof typeof TYPES,
  content: Blob,
): Promise<void> {
  const reader = new FileReader();
  const url = await new Promise<string>((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error('The file could not be read.', { cause: reader.error }));
    reader.readAsDataURL(content);
  });
  const path = `${Dirs.CacheDir}/${name}.${extension}`;
  await FileSystem.writeFile(path, url.slice(url.indexOf(',') + 1), 'base64');
  await Share.open({ url: `file://${path}`, type: TYPES[extension], failOnCancel: false });
}
