import { describe, expect, test } from "vitest";

import { getMoonLitSide, getMoonState } from "./moonState";

// Expected values are from astronomy-engine.

describe("getMoonState", () => {
  test.each([
    {
      isoTime: "2027-01-11T23:32Z",
      phase: 0.125,
      illumination: 0.1472,
      phaseName: "waxingCrescent",
    },
    { isoTime: "2027-01-15T20:35Z", phase: 0.25, illumination: 0.5013, phaseName: "firstQuarter" },
    {
      isoTime: "2027-01-19T07:36Z",
      phase: 0.375,
      illumination: 0.8529,
      phaseName: "waxingGibbous",
    },
    { isoTime: "2027-01-22T12:18Z", phase: 0.5, illumination: 0.9998, phaseName: "full" },
    {
      isoTime: "2027-01-25T19:00Z",
      phase: 0.625,
      illumination: 0.8538,
      phaseName: "waningGibbous",
    },
    { isoTime: "2027-01-29T10:56Z", phase: 0.75, illumination: 0.5013, phaseName: "lastQuarter" },
    {
      isoTime: "2027-02-02T12:21Z",
      phase: 0.875,
      illumination: 0.1481,
      phaseName: "waningCrescent",
    },
  ])("is $phaseName at $isoTime", ({ isoTime, phase, illumination, phaseName }) => {
    expect(getMoonState(Date.parse(isoTime))).toEqual({
      phase: expect.closeTo(phase, 3),
      illumination: expect.closeTo(illumination, 3),
      phaseName,
    });
  });

  // The new moon is on 7 January at 20:25 UTC, and each bin spans about 3.7 days.
  test.each([
    ["2027-01-05T12:00Z", "waningCrescent"],
    ["2027-01-06T12:00Z", "new"],
    ["2027-01-09T12:00Z", "new"],
    ["2027-01-10T06:00Z", "waxingCrescent"],
  ])("centers the new moon's bin on the new moon: %s is %s", (isoTime, expected) => {
    expect(getMoonState(Date.parse(isoTime)).phaseName).toBe(expected);
  });
});

test.each([
  { date: "2027-01-15", city: "Berlin", latitude: 52.52, expected: "right" },
  { date: "2027-01-15", city: "Sydney", latitude: -33.87, expected: "left" },
  { date: "2027-01-29", city: "Berlin", latitude: 52.52, expected: "left" },
  { date: "2027-01-29", city: "Sydney", latitude: -33.87, expected: "right" },
])("getMoonLitSide is $expected in $city on $date", ({ date, latitude, expected }) => {
  expect(getMoonLitSide(getMoonState(Date.parse(date)).phase, latitude)).toBe(expected);
});
