import { Seasons } from "astronomy-engine";
import { expect, test } from "vitest";

import { getMaxErrorSeconds } from "../test/oracle";
import { getSolstices } from "./solstice";

test.each([2026, 2027, 2028, 2040])(
  "getSolstices is within 15 minutes of astronomy-engine in %i",
  (year) => {
    const { juneMs, decemberMs } = getSolstices(year);
    const { jun_solstice, dec_solstice } = Seasons(year);
    const expectedMs = [jun_solstice.date.getTime(), dec_solstice.date.getTime()];

    expect(getMaxErrorSeconds([juneMs, decemberMs], expectedMs)).toBeLessThanOrEqual(900);
  },
);
