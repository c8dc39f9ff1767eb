import { getPosition } from "suncalc";

import { DAY_MS, MINUTE_MS } from "../day/interval";

/** At the North Pole the sun's altitude follows its declination. */
function getAbsolutePolarAltitude(epochMs: number): number {
  return Math.abs(getPosition(new Date(epochMs), 90, 0).altitude);
}

/** Bisects for the declination extremum, which falls between the 19th and the 24th. */
function findSolstice(year: number, monthIndex: number): number {
  let lowMs = Date.UTC(year, monthIndex, 19);
  let highMs = Date.UTC(year, monthIndex, 24);
  while (highMs - lowMs > MINUTE_MS) {
    const middleMs = (lowMs + highMs) / 2;
    if (getAbsolutePolarAltitude(middleMs + DAY_MS) > getAbsolutePolarAltitude(middleMs - DAY_MS)) {
      lowMs = middleMs;
    } else {
      highMs = middleMs;
    }
  }
  return Math.round(lowMs);
}

export function getSolstices(year: number): { juneMs: number; decemberMs: number } {
  return { juneMs: findSolstice(year, 5), decemberMs: findSolstice(year, 11) };
}
