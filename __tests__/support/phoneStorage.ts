/** AsyncStorage as Android has it: a value over 2 MB is refused. */
export const phoneStorage = {
  values: new Map<string, string>(),
  writes: [] as string[],
  failAfter: Infinity,
  getItem: async (key: string) => phoneStorage.values.get(key) ?? null,
  getAllKeys: async () => [...phoneStorage.values.keys()],
  removeMany: async (keys: string[]) => keys.forEach((key) => phoneStorage.values.delete(key)),
  async setItem(key: string, value: string) {
    if (Buffer.byteLength(value) > 2 ** 21 || phoneStorage.failAfter-- <= 0)
      throw new Error('Could not write');
    phoneStorage.writes.push(value);
    phoneStorage.values.set(key, value);
  },
};

export const createAsyncStorage = () => phoneStorage;
