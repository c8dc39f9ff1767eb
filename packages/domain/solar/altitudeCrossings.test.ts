import { expect, test } from "vitest";

import { BERLIN, TROMSO } from "../test/locations";
import { isSunUp, listIntervalsAbove } from "./altitudeCrossings";

// astronomy-engine gives sunrise 05:19:13 UTC for Berlin on 16 March 2027.
test.each([
  { location: BERLIN, isoTime: "2027-03-16T05:19:03Z", expected: false },
  { location: BERLIN, isoTime: "2027-03-16T05:19:23Z", expected: true },
  { location: TROMSO, isoTime: "2027-06-21T22:46:00Z", expected: true },
  { location: TROMSO, isoTime: "2027-12-21T10:42:00Z", expected: false },
])("isSunUp is $expected at $isoTime", ({ location, isoTime, expected }) => {
  expect(isSunUp(location, Date.parse(isoTime))).toBe(expected);
});

test("listIntervalsAbove closes the first and last interval at the bounds", () => {
  const crossings = [
    { epochMs: 20, isRising: false },
    { epochMs: 70, isRising: true },
  ];

  expect(
    listIntervalsAbove({ isAboveAtStart: true, crossings }, { startMs: 0, endMs: 100 }),
  ).toEqual([
    { startMs: 0, endMs: 20 },
    { startMs: 70, endMs: 100 },
  ]);
});
