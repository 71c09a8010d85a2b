import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';
import type * as z from 'zod';

export const storage: AsyncStorage = createAsyncStorage('vhs-tracker');

/** Null if it is missing, unreadable or not what the schema expects: all of it can be fetched again. */
export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  try {
    return schema.parse(JSON.parse((await storage.getItem(key)) ?? ''));
  } catch {
    return null;
  }
}
