import { getFixturePath } from "@noonmark/domain/test/fixturePath";
import { readCsv } from "@noonmark/domain/test/readCsv";
import { WIDGET_CASES } from "@noonmark/domain/test/widgetCases";
import { describe, expect, test } from "vitest";

import {
  createSnapshot,
  measureMoon,
  NATIVE_LANGUAGES,
  runProbe,
  runProbeBatch,
} from "./nativeProbe";

const DAYS = readCsv(getFixturePath("day_bounds.csv"), ["tz", "start_utc", "end_utc"]).map(
  (row) => ({
    timeZone: row.tz,
    startMs: Date.parse(row.start_utc),
    endMs: Date.parse(row.end_utc),
  }),
);

describe.each(NATIVE_LANGUAGES)("%s", (language) => {
  test.each([
    { instant: "first millisecond", fraction: 0 },
    { instant: "second hour", fraction: 0.06 },
    { instant: "middle", fraction: 0.5 },
    { instant: "last hour", fraction: 0.98 },
    { instant: "last millisecond", fraction: 1 },
  ])("finds every fixture day from its $instant without a snapshot", ({ fraction }) => {
    const requests = DAYS.map(({ timeZone, startMs, endMs }) => ({
      timeZone,
      epochMs: startMs + Math.floor((endMs - 1 - startMs) * fraction),
    }));

    const results = runProbeBatch(language, "", requests);

    expect(results.map(({ day }, index) => ({ timeZone: DAYS[index]?.timeZone, ...day }))).toEqual(
      DAYS,
    );
  });

  test.each(WIDGET_CASES)("$name", (widgetCase) => {
    const { writtenAt, viewedAt, viewedTimeZone, expected } = widgetCase;
    const snapshot = createSnapshot({ ...widgetCase, nowMs: Date.parse(writtenAt) });

    const result = runProbe(language, JSON.stringify(snapshot), viewedAt, viewedTimeZone);

    const { day, marker, nextEvent } = result;
    const moon = measureMoon(marker?.moonPoints ?? []);
    expect((day.endMs - Date.parse(viewedAt)) / 1000).toBe(expected.remainingSeconds);
    expect(marker?.body).toBe(expected.sky?.body);
    expect(marker?.position ?? 0).toBeCloseTo(expected.sky?.position ?? 0, 2);
    expect(moon.illumination > 0.005 ? moon.litSide : null).toBe(expected.sky?.moonLitSide ?? null);
    expect(nextEvent?.label).toBe(expected.sky?.label);
    expect(nextEvent?.value).toBe(expected.sky?.value);
  });
});
