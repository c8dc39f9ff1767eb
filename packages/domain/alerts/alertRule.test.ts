import { expect, test } from "vitest";

import { DEFAULT_SETTINGS } from "../settings/settings";
import { stepAlertOffset, updateAlertRule } from "./alertRule";

test.each([
  [0, -1, -5],
  [-5, 1, 0],
  [115, 1, 120],
  [120, 1, 120],
  [-120, -1, -120],
] as const)(
  "stepAlertOffset from %i in direction %i returns %i",
  (offsetMinutes, direction, expected) => {
    expect(stepAlertOffset(offsetMinutes, direction)).toBe(expected);
  },
);

test("updateAlertRule changes only the rule of the given event", () => {
  const rules = updateAlertRule(DEFAULT_SETTINGS.alerts, "sunset", { enabled: true });

  expect(rules).toEqual([
    { event: "sunrise", enabled: false, offsetMinutes: 0, scheduledIds: [] },
    { event: "sunset", enabled: true, offsetMinutes: 0, scheduledIds: [] },
  ]);
});
