export const storedValues = new Map<string, string>();

/** The native half of async-storage, without its legacy store. */
export const RNAsyncStorage = {
  getValues: async (_databaseName: string, keys: string[]) =>
    keys.map((key) => ({ key, value: storedValues.get(key) ?? null })),
  setValues: jest.fn(
    async (
      _databaseName: string,
      entries: { key: string; value: string }[],
    ) => {
      entries.forEach(({ key, value }) => storedValues.set(key, value));
      return entries;
    },
  ),
  async removeValues(_databaseName: string, keys: string[]) {
    keys.forEach((key) => storedValues.delete(key));
  },
  getKeys: async () => [...storedValues.keys()],
};
