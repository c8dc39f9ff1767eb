import fc from "fast-check";
import { expect, test } from "vitest";

import { addDays, countDaysBetween, getDayBounds, listHourMarks } from "../../day/dayBounds";
import { getDayProgress } from "../../day/dayProgress";
import { DAY_MS, getDurationMs, HOUR_MS } from "../../day/interval";
import { getCivilDate, getUtcOffsetMinutes } from "../../day/timeZone";
import { TIME_ZONES } from "../timeZones";
import { assertProperty, instantArbitrary, timeZoneArbitrary } from "./arbitraries";

const WEEK_STARTS_MS = Array.from({ length: 52 }, (_, week) => Date.UTC(2027, 0, 1 + 7 * week));

/** Returns the first week of 2027 and every week in which the UTC offset of `timeZone` changes. */
function listSampleWeekStartsMs(timeZone: string): number[] {
  const offsets = WEEK_STARTS_MS.map((epochMs) => getUtcOffsetMinutes(epochMs, timeZone));
  return WEEK_STARTS_MS.filter(
    (_, week) => week === 0 || offsets[week] !== (offsets[week + 1] ?? offsets[week]),
  );
}

test("consecutive days tile time across every 2027 transition of every zone", () => {
  const gaps = TIME_ZONES.flatMap((timeZone) =>
    listSampleWeekStartsMs(timeZone)
      .flatMap((startMs) => Array.from({ length: 8 }, (_, index) => startMs + index * DAY_MS))
      .filter((nowMs) => {
        const { endMs } = getDayBounds(nowMs, timeZone);
        return getDayBounds(endMs, timeZone).startMs !== endMs;
      })
      .map((nowMs) => `${timeZone} ${getCivilDate(nowMs, timeZone)}`),
  );

  expect(gaps).toEqual([]);
});

test("a day contains its instant and lasts 22 to 26 hours", () => {
  assertProperty(
    fc.property(instantArbitrary, timeZoneArbitrary, (nowMs, timeZone) => {
      const bounds = getDayBounds(nowMs, timeZone);

      expect(bounds.startMs).toBeLessThanOrEqual(nowMs);
      expect(bounds.endMs).toBeGreaterThan(nowMs);
      expect(Math.abs(getDurationMs(bounds) - DAY_MS)).toBeLessThanOrEqual(2 * HOUR_MS);
    }),
    500,
  );
});

test("the civil date changes exactly at the bounds of a day", () => {
  assertProperty(
    fc.property(instantArbitrary, timeZoneArbitrary, (nowMs, timeZone) => {
      const { startMs, endMs } = getDayBounds(nowMs, timeZone);
      const dayCounts = [startMs - 1, startMs, endMs - 1, endMs].map((epochMs) =>
        countDaysBetween(nowMs, epochMs, timeZone),
      );

      expect(dayCounts).toEqual([-1, 0, 0, 1]);
    }),
    500,
  );
});

test("addDays moves by dayCount civil dates", () => {
  const dayCountArbitrary = fc.integer({ min: -400, max: 400 });
  assertProperty(
    fc.property(
      instantArbitrary,
      timeZoneArbitrary,
      dayCountArbitrary,
      (nowMs, timeZone, dayCount) => {
        const { startMs } = addDays(getDayBounds(nowMs, timeZone), dayCount, timeZone);

        expect(countDaysBetween(nowMs, startMs, timeZone)).toBe(dayCount);
      },
    ),
    500,
  );
});

test("the last hour mark is the end of the day", () => {
  assertProperty(
    fc.property(instantArbitrary, timeZoneArbitrary, (nowMs, timeZone) => {
      const bounds = getDayBounds(nowMs, timeZone);

      expect(listHourMarks(bounds, timeZone).pop()).toEqual({ hour: 24, epochMs: bounds.endMs });
    }),
    200,
  );
});

test("elapsed and remaining seconds add up to the length of the day", () => {
  assertProperty(
    fc.property(instantArbitrary, timeZoneArbitrary, (nowMs, timeZone) => {
      const bounds = getDayBounds(nowMs, timeZone);
      const { elapsedSeconds, remainingSeconds } = getDayProgress(nowMs, bounds);

      expect((elapsedSeconds + remainingSeconds) * 1000).toBe(getDurationMs(bounds));
    }),
    200,
  );
});
