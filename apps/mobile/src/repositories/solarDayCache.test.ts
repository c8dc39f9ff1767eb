import { type Coordinates, DAY_MS, getDayBounds, type SolarDay } from "@noonmark/domain";
import { expect, test } from "vitest";

import { flushPromises } from "../../test/fakes/fakeDevice";
import { createFakeStorage, type FakeStorage } from "../../test/fakes/fakeStorage";
import { BERLIN } from "../../test/reliability/appProcess";
import {
  createSolarDayCache,
  MAX_SOLAR_DAY_COUNT,
  SOLAR_DAY_STORAGE_KEY,
  type SolarDayCache,
} from "./solarDayCache";

type Query = { coordinates?: Coordinates; dayIndex?: number; timeZone?: string };

function getDay(cache: SolarDayCache, query: Query = {}): SolarDay {
  const { coordinates = BERLIN, dayIndex = 0, timeZone = "Europe/Berlin" } = query;
  const nowMs = Date.parse("2027-03-16T09:05:00Z") + dayIndex * DAY_MS;
  return cache.getSolarDay(coordinates, getDayBounds(nowMs, timeZone), timeZone);
}

async function readStoredDates(storage: FakeStorage): Promise<string[]> {
  await flushPromises();
  const entries: [string, SolarDay][] = JSON.parse(
    storage.entries.get(SOLAR_DAY_STORAGE_KEY) ?? "[]",
  );
  return entries.map(([, { date }]) => date);
}

test("coordinates that round to the same value share an entry", () => {
  const cache = createSolarDayCache(createFakeStorage());

  expect(getDay(cache, { coordinates: { lat: 52.5204, lon: 13.4095 } })).toBe(getDay(cache));
});

test.each<Query>([
  { dayIndex: 1 },
  { timeZone: "Europe/London" },
  { coordinates: { lat: 52.53, lon: 13.41 } },
])("%j has its own entry", (query) => {
  const cache = createSolarDayCache(createFakeStorage());

  expect(getDay(cache, query)).not.toBe(getDay(cache));
});

test("only the newest entries are stored", async () => {
  const storage = createFakeStorage();
  const cache = createSolarDayCache(storage);

  for (let dayIndex = 0; dayIndex < 12; dayIndex++) {
    getDay(cache, { dayIndex });
  }

  const dates = await readStoredDates(storage);
  expect(dates).toHaveLength(MAX_SOLAR_DAY_COUNT);
  expect(dates.at(-1)).toBe("2027-03-27");
});

test("a stored entry is used after a relaunch without another write", async () => {
  const storage = createFakeStorage();
  const storedDay = getDay(createSolarDayCache(storage));
  await flushPromises();
  const cache = createSolarDayCache(storage);
  await cache.load();

  expect(getDay(cache)).toEqual(storedDay);
  await flushPromises();
  expect(storage.writeCount).toBe(1);
});

test("load keeps the identity of an entry that is already in use", async () => {
  const cache = createSolarDayCache(createFakeStorage());
  const solarDay = getDay(cache);
  await flushPromises();

  await cache.load();

  expect(getDay(cache)).toBe(solarDay);
});

test.each(["[[", "{}", '[["2027-03-16 Europe/Berlin 52.52,13.41",{"date":"2027-03-16"}]]'])(
  "the invalid record %s is discarded",
  async (invalidJson) => {
    const storage = createFakeStorage();
    storage.entries.set(SOLAR_DAY_STORAGE_KEY, invalidJson);
    const cache = createSolarDayCache(storage);

    await cache.load();

    expect(storage.entries.has(SOLAR_DAY_STORAGE_KEY)).toBe(false);
    expect(getDay(cache).sunrise).toMatch(/^2027-03-16T05:19/);
  },
);

test("getSolarDay does not wait for a read that never completes", () => {
  const cache = createSolarDayCache({ ...createFakeStorage(), get: () => new Promise(() => {}) });
  void cache.load();

  expect(getDay(cache).sunrise).toMatch(/^2027-03-16T05:19/);
});

test("an entry whose write failed is stored with the next one", async () => {
  const storage = createFakeStorage();
  const cache = createSolarDayCache(storage);
  storage.failsWrites = true;
  getDay(cache);
  await flushPromises();

  storage.failsWrites = false;
  getDay(cache, { dayIndex: 1 });

  expect(await readStoredDates(storage)).toEqual(["2027-03-16", "2027-03-17"]);
});
