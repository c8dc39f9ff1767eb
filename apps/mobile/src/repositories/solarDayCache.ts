import {
  type Coordinates,
  computeSolarDay,
  getCivilDate,
  getSolarPlaceId,
  type Interval,
  roundCoordinates,
  type SolarDay,
  solarDaySchema,
} from "@noonmark/domain";
import type { KeyValueStorage } from "@noonmark/platform";
import { z } from "zod/v3";

import { createSerialTask } from "../stores/serialTask";

export const SOLAR_DAY_STORAGE_KEY = "noonmark.solarDays";
export const MAX_SOLAR_DAY_COUNT = 8;

const entriesSchema = z.array(z.tuple([z.string(), solarDaySchema]));

export type SolarDayCache = {
  /** Returns the same object for the same date, zone and rounded coordinates. Never waits. */
  getSolarDay: (coordinates: Coordinates, dayBounds: Interval, timeZone: string) => SolarDay;
  /** Adds the stored entries. An invalid record is discarded. */
  load: () => Promise<void>;
};

export function createSolarDayCache(storage: KeyValueStorage): SolarDayCache {
  // A Map iterates in insertion order, so the first entries are the oldest.
  let entries = new Map<string, SolarDay>();

  function keepNewestEntries(allEntries: [string, SolarDay][]): void {
    entries = new Map(allEntries.slice(-MAX_SOLAR_DAY_COUNT));
  }

  // Every entry can be computed again, so a storage failure needs no handling.
  const ignoreFailure = (): void => undefined;

  const save = createSerialTask(() =>
    storage.set(SOLAR_DAY_STORAGE_KEY, JSON.stringify([...entries])).catch(ignoreFailure),
  );

  return {
    getSolarDay(coordinates, dayBounds, timeZone) {
      const date = getCivilDate(dayBounds.startMs, timeZone);
      const key = `${date} ${timeZone} ${getSolarPlaceId(coordinates)}`;
      let solarDay = entries.get(key);
      if (!solarDay) {
        solarDay = computeSolarDay(roundCoordinates(coordinates), dayBounds, timeZone);
        keepNewestEntries([...entries, [key, solarDay]]);
        void save();
      }
      return solarDay;
    },
    async load() {
      try {
        const storedJson = await storage.get(SOLAR_DAY_STORAGE_KEY);
        keepNewestEntries([...entriesSchema.parse(JSON.parse(storedJson ?? "[]")), ...entries]);
      } catch {
        await storage.remove(SOLAR_DAY_STORAGE_KEY).catch(ignoreFailure);
      }
    },
  };
}
