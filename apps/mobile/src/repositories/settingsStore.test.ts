import { DEFAULT_SETTINGS, type Settings, THEME_IDS } from "@noonmark/domain";
import type { KeyValueStorage } from "@noonmark/platform";
import fc from "fast-check";
import { expect, test } from "vitest";

import { flushPromises } from "../../test/fakes/fakeDevice";
import { createFakeStorage, type FakeStorage } from "../../test/fakes/fakeStorage";
import { createSettingsStore, type SettingsStore } from "./settingsStore";

const KEY = "noonmark.settings";

function createStorage(record: object): FakeStorage {
  const storage = createFakeStorage();
  storage.entries.set(KEY, JSON.stringify({ schemaVersion: 2, ...record }));
  return storage;
}

function readRecord(storage: FakeStorage): Record<string, unknown> {
  return JSON.parse(storage.entries.get(KEY) ?? "null");
}

async function openStore(storage: KeyValueStorage): Promise<SettingsStore> {
  const store = createSettingsStore(storage);
  await store.synchronize();
  return store;
}

async function update(store: SettingsStore, changes: Partial<Settings>): Promise<void> {
  store.update(changes);
  await flushPromises();
}

test("reading a current record writes nothing", async () => {
  const storage = createStorage({ themeId: "nebula" });

  const store = await openStore(storage);

  expect([store.settings.get().themeId, storage.writeCount]).toEqual(["nebula", 0]);
});

test("an update applies before it is written", async () => {
  const store = await openStore(createStorage({}));

  store.update({ themeId: "nebula" });

  expect(store.settings.get().themeId).toBe("nebula");
});

test.each(['{"themeId":"neb', "null", "[]", ""])(
  "the corrupt record %j gives the defaults, and the next change replaces it",
  async (corruptJson) => {
    const storage = createFakeStorage();
    storage.entries.set(KEY, corruptJson);
    const store = await openStore(storage);
    expect(store.settings.get()).toEqual(DEFAULT_SETTINGS);

    await update(store, { language: "de" });

    expect(readRecord(storage)).toMatchObject({ schemaVersion: 2, language: "de" });
  },
);

test("a failed read gives the defaults, and nothing is written over the record", async () => {
  const storage = createStorage({ themeId: "nebula" });
  storage.failsReads = true;
  const store = await openStore(storage);

  await update(store, { language: "de" });

  expect(store.settings.get()).toEqual({ ...DEFAULT_SETTINGS, language: "de" });
  expect(readRecord(storage)).toEqual({ schemaVersion: 2, themeId: "nebula" });
});

test("changes made after a failed read are merged into the stored record", async () => {
  const storage = createStorage({ themeId: "nebula", factCursor: { solar: [], lunar: [4] } });
  storage.failsReads = true;
  const store = await openStore(storage);
  store.update(({ factCursor }) => ({ factCursor: { ...factCursor, solar: [7] } }));
  await flushPromises();

  storage.failsReads = false;
  await update(store, { language: "de" });

  expect(readRecord(storage)).toMatchObject({
    themeId: "nebula",
    language: "de",
    factCursor: { solar: [7], lunar: [4] },
  });
});

test("after a failed read only the changed fields are known", async () => {
  const storage = createStorage({});
  storage.failsReads = true;
  const store = await openStore(storage);

  await update(store, { themeId: "nebula" });

  expect([store.isFieldKnown("themeId"), store.isFieldKnown("alerts")]).toEqual([true, false]);
});

test("a failed write keeps the value in memory and reports it", async () => {
  const storage = createStorage({});
  storage.failsWrites = true;
  const store = await openStore(storage);

  await update(store, { themeId: "nebula" });

  expect([store.settings.get().themeId, store.hasUnsavedChanges.get()]).toEqual(["nebula", true]);
});

test("the next change retries a failed write", async () => {
  const storage = createStorage({});
  storage.failsWrites = true;
  const store = await openStore(storage);
  await update(store, { themeId: "nebula" });

  storage.failsWrites = false;
  await update(store, { language: "de" });

  expect(readRecord(storage)).toMatchObject({ themeId: "nebula", language: "de" });
  expect(store.hasUnsavedChanges.get()).toBe(false);
});

test("rapid changes survive a relaunch", async () => {
  const storage = createStorage({});
  const store = await openStore(storage);

  for (const themeId of ["dawn", "sunset", "twilight"] as const) {
    store.update({ themeId });
  }
  await update(store, { progressStyle: "matrix" });

  const { themeId, progressStyle } = (await openStore(storage)).settings.get();
  expect([themeId, progressStyle]).toEqual(["twilight", "matrix"]);
});

test("the last change is stored in whatever order reads, writes and changes complete", async () => {
  const themeIdsArbitrary = fc.array(fc.constantFrom(...THEME_IDS), { minLength: 1 });
  const property = fc.asyncProperty(fc.scheduler(), themeIdsArbitrary, async (scheduler, ids) => {
    const storage = createStorage({ language: "ja" });
    const waitForTurn = (): Promise<void> => scheduler.schedule(Promise.resolve());
    const store = createSettingsStore({
      ...storage,
      get: (key) => waitForTurn().then(() => storage.get(key)),
      set: (key, value) => waitForTurn().then(() => storage.set(key, value)),
    });
    void store.synchronize();

    scheduler.scheduleSequence(ids.map((themeId) => async () => store.update({ themeId })));
    await scheduler.waitIdle();

    expect(readRecord(storage)).toMatchObject({ language: "ja", themeId: ids.at(-1) });
  });

  await fc.assert(property, { seed: 20270110, numRuns: 300 });
});

test("a migrated record is written back without its old keys", async () => {
  const storage = createStorage({ schemaVersion: 1, style: "dots", theme: "minimal_dark" });

  await openStore(storage);

  const { schemaVersion, progressStyle, themeId, style } = readRecord(storage);
  expect([schemaVersion, progressStyle, themeId]).toEqual([2, "matrix", "minimalDark"]);
  expect(style).toBeUndefined();
});

test("the fields and values of a newer version survive a write", async () => {
  const newerFields = { schemaVersion: 3, themeId: "aurora", tideStation: "Brest" };
  const storage = createStorage(newerFields);

  await update(await openStore(storage), { language: "de" });

  expect(readRecord(storage)).toMatchObject({ ...newerFields, language: "de" });
});
