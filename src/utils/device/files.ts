import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

/** Null if the user backs out. Any type is offered, since phones label CSV files in many ways. */
export async function pickFile(): Promise<Blob | null> {
  try {
    const [{ uri }] = await pick();
    const [copy] = await keepLocalCopy({
      files: [{ uri, fileName: 'import.csv' }],
      destination: 'cachesDirectory',
    });
    if (copy.status === 'error') throw new Error(copy.copyError);
    return await (await fetch(copy.localUri)).blob();
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

/** Offers the file through the share sheet, which includes saving it. */
export async function saveFile(name: string, extension: string, content: Blob): Promise<void> {
  const reader = new FileReader();
  const url = await new Promise<string>((resolve, reject) => {
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(new Error('The file could not be read.', { cause: reader.error }));
    reader.readAsDataURL(content);
  });
  // The library finds the data by the length of the type, so a charset must not follow it.
  // On Android it adds the extension itself.
  await Share.open({
    url: url.replace(/;\s*charset=[\w-]+/i, ''),
    filename: Platform.OS === 'android' ? name : `${name}.${extension}`,
    useInternalStorage: true,
    failOnCancel: false,
  });
}
