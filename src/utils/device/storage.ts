import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import type * as z from 'zod';
import { handleDeviceError } from '../failure';
import { parseJson } from '../json';
import { parseAcrossVersions } from '../versions/parseAcrossVersions';

export const storage: AsyncStorage = createAsyncStorage('vhs-tracker');

/** Null if it is missing, unreadable or not what the schema expects: all of it can be fetched again. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const text = await storage.getItem(key).catch(handleDeviceError);
  return text ? (parseAcrossVersions(schema, parseJson(text)).data ?? null) : null;
}
