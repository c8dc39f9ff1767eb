import { expect, test } from "vitest";

import { TIME_ZONES } from "../test/timeZones";
import { getUtcOffsetMinutes } from "./timeZone";
import { listTimeZoneNames } from "./timeZoneAliases";

test.each([
  ["Asia/Kolkata", ["Asia/Kolkata", "Asia/Calcutta"]],
  ["Asia/Calcutta", ["Asia/Calcutta", "Asia/Kolkata"]],
  ["Europe/Berlin", ["Europe/Berlin"]],
])("listTimeZoneNames lists %s first, then its aliases", (timeZone, expected) => {
  expect(listTimeZoneNames(timeZone)).toEqual(expected);
});

test.each(["2027-01-15", "2027-07-15"])("every alias has the offset of its zone on %s", (date) => {
  const mismatchedZones = TIME_ZONES.map(listTimeZoneNames)
    .filter((names) => names.length > 1)
    .filter(
      (names) => new Set(names.map((name) => getUtcOffsetMinutes(Date.parse(date), name))).size > 1,
    );

  expect(mismatchedZones).toEqual([]);
});
