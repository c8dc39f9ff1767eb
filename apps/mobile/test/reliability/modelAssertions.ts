import {
  DAY_MS,
  type Language,
  MINUTE_MS,
  type Place,
  type SolarEventKind,
  type WidgetSnapshot,
} from "@noonmark/domain";
import { HORIZON_ALTITUDE, listOracleSunCrossings } from "@noonmark/domain/test/oracle";
import { MESSAGES } from "@noonmark/i18n";
import { DateTime } from "luxon";
import { expect } from "vitest";

import { type FakeDevice, readStoredSettings } from "../fakes/fakeDevice";
import type { AppModel, SyncInputs } from "./appModel";
import { createAlertRules } from "./appProcess";
import { CLOCK_RANGE } from "./commands";

const SOLAR_TOLERANCE_MS = 10_000;
// The app does not plan again while minutes pass, so its 7 days can start this much earlier.
const PLAN_TOLERANCE_MS = 20 * MINUTE_MS;

const eventTimesByKey = new Map<string, number[]>();

function listEventTimes(city: Place, event: SolarEventKind): number[] {
  const key = `${city.id} ${event}`;
  const interval = {
    startMs: CLOCK_RANGE.startMs - 5 * DAY_MS,
    endMs: CLOCK_RANGE.endMs + 12 * DAY_MS,
  };
  const direction = event === "sunrise" ? "rising" : "setting";
  const eventTimes =
    eventTimesByKey.get(key) ?? listOracleSunCrossings(city, interval, direction, HORIZON_ALTITUDE);
  eventTimesByKey.set(key, eventTimes);
  return eventTimes;
}

/** Returns the values of `times` that have no counterpart in `otherTimes`. */
function listUnmatchedTimes(times: number[], otherTimes: number[]): number[] {
  return times.filter((timeMs) =>
    otherTimes.every((otherMs) => Math.abs(otherMs - timeMs) > SOLAR_TOLERANCE_MS),
  );
}

function getLanguage({ settings }: SyncInputs): Language {
  return settings.language === "system" ? "en" : settings.language;
}

function assertStoredSettings(device: FakeDevice, { stored }: AppModel): void {
  const { sunrise, sunset, lastKnownLocation: city, ...plainFields } = stored;
  expect(readStoredSettings(device)).toMatchObject({
    ...plainFields,
    onboardingCompleted: true,
    lastKnownLocation: city && { lat: city.lat, lon: city.lon },
    alerts: createAlertRules(sunrise, sunset).map(({ scheduledIds: _, ...rule }) => rule),
  });
}

function assertAlerts(device: FakeDevice, inputs: SyncInputs | null, event: SolarEventKind): void {
  const pending = [...device.alertScheduler.pending.values()].filter(({ id }) =>
    id.startsWith(event),
  );
  const offsetMinutes = inputs?.settings[event] ?? null;
  if (!inputs?.city || offsetMinutes === null) {
    expect(pending).toEqual([]);
    return;
  }

  const { city, nowMs, timeZone } = inputs;
  const offsetMs = offsetMinutes * MINUTE_MS;
  const listFireTimes = (marginMs: number): number[] =>
    listEventTimes(city, event)
      .map((eventMs) => eventMs + offsetMs)
      .filter((fireMs) => fireMs > nowMs - marginMs && fireMs < nowMs + 7 * DAY_MS + marginMs);
  const fireTimes = pending.map(({ fireMs }) => fireMs);
  expect({
    missing: listUnmatchedTimes(listFireTimes(-PLAN_TOLERANCE_MS), fireTimes),
    unexpected: listUnmatchedTimes(fireTimes, listFireTimes(PLAN_TOLERANCE_MS)),
  }).toEqual({ missing: [], unexpected: [] });

  const template = MESSAGES[getLanguage(inputs)].alerts.notification.body[event];
  for (const { fireMs, body } of pending) {
    const eventTime = DateTime.fromMillis(fireMs - offsetMs + MINUTE_MS / 2, { zone: timeZone });
    // Languages differ in the leading zero of the hour.
    expect(body.replace(/0(\d:)/, "$1")).toContain(
      template.replace("{{time}}", eventTime.toFormat("H:mm")),
    );
  }
}

function assertSnapshot({ widgetStore }: FakeDevice, inputs: SyncInputs | null): void {
  const snapshot: WidgetSnapshot | null = JSON.parse(widgetStore.snapshotJson ?? "null");
  if (!inputs) {
    expect(snapshot).toBeNull();
    return;
  }
  const { settings, city, nowMs, timeZone } = inputs;
  const startMs = DateTime.fromMillis(nowMs, { zone: timeZone }).startOf("day").toMillis();
  const sunriseMs = city && listEventTimes(city, "sunrise").find((eventMs) => eventMs >= startMs);
  const solar = snapshot?.solar;
  const actualSunriseMs = solar?.events.find(
    ({ kind, epochMs }) => kind === "sunrise" && epochMs >= startMs,
  )?.epochMs;
  expect({
    themeId: snapshot?.themeId,
    language: snapshot?.language,
    solar: solar && {
      startMs: solar.startMs,
      hasTimeZone: solar.timeZoneNames.includes(timeZone),
      hasSunrise: Math.abs(Number(actualSunriseMs) - Number(sunriseMs)) <= SOLAR_TOLERANCE_MS,
    },
  }).toEqual({
    themeId: settings.themeId,
    language: getLanguage(inputs),
    solar: city && { startMs, hasTimeZone: true, hasSunrise: true },
  });
}

export function assertDeviceMatchesModel(device: FakeDevice, model: AppModel): void {
  assertStoredSettings(device, model);
  assertAlerts(device, model.alerts, "sunrise");
  assertAlerts(device, model.alerts, "sunset");
  assertSnapshot(device, model.snapshot);
  const lastCall = device.liveCountdown.calls.at(-1);
  expect(lastCall?.method === "start" ? lastCall.endMs : null).toBe(model.liveCountdownEndMs);
}
