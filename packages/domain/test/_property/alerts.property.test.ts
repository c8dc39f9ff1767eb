import fc from "fast-check";
import { expect, test } from "vitest";

import { planAlerts } from "../../alerts/planAlerts";
import { DAY_MS, HOUR_MS } from "../../day/interval";
import { SOLAR_EVENT_KINDS } from "../../solar/solarEvents";
import { assertProperty, coordinatesArbitrary, instantArbitrary } from "./arbitraries";

const inputArbitrary = fc.record({
  rules: fc.tuple(
    ...SOLAR_EVENT_KINDS.map((event) =>
      fc.integer({ min: -24, max: 24 }).map((stepCount) => ({
        event,
        enabled: true,
        offsetMinutes: stepCount * 5,
        scheduledIds: [],
      })),
    ),
  ),
  coordinates: coordinatesArbitrary,
  nowMs: instantArbitrary,
});

test("every alert fires after now and within 7 days", () => {
  assertProperty(
    fc.property(inputArbitrary, (input) => {
      const delaysMs = planAlerts(input).map(({ fireMs }) => fireMs - input.nowMs);

      expect(delaysMs.filter((delayMs) => delayMs <= 0 || delayMs >= 7 * DAY_MS)).toEqual([]);
    }),
    200,
  );
});

test("planning again an hour later keeps the ID and time of every pending alert", () => {
  assertProperty(
    fc.property(inputArbitrary, (input) => {
      const nowMs = input.nowMs + HOUR_MS;
      const pendingAlerts = planAlerts(input).filter(({ fireMs }) => fireMs >= nowMs + 3000);

      expect(planAlerts({ ...input, nowMs }).slice(0, pendingAlerts.length)).toEqual(pendingAlerts);
    }),
    200,
  );
});
