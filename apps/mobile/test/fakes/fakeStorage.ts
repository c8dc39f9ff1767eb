import type { KeyValueStorage } from "@noonmark/platform";

export type FakeStorage = KeyValueStorage & {
  entries: Map<string, string>;
  failsReads: boolean;
  failsWrites: boolean;
  writeCount: number;
};

export function createFakeStorage(): FakeStorage {
  const fake: FakeStorage = {
    entries: new Map(),
    failsReads: false,
    failsWrites: false,
    writeCount: 0,
    async get(key) {
      if (fake.failsReads) {
        throw new Error(`Simulated read failure for key "${key}"`);
      }
      return fake.entries.get(key) ?? null;
    },
    async set(key, value) {
      if (fake.failsWrites) {
        throw new Error(`Simulated write failure for key "${key}"`);
      }
      fake.writeCount++;
      fake.entries.set(key, value);
    },
    async remove(key) {
      fake.entries.delete(key);
    },
  };
  return fake;
}
