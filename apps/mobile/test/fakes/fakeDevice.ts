import type { Coordinates, Settings } from "@noonmark/domain";

import { SETTINGS_STORAGE_KEY } from "../../src/repositories/settingsStore";
import { createFakeAlertScheduler, type FakeAlertScheduler } from "./fakeAlertScheduler";
import { createFakeClock, type FakeClock } from "./fakeClock";
import {
  createFakeGeocoder,
  createFakeLocation,
  type FakeGeocoder,
  type FakeLocation,
} from "./fakeLocation";
import { createFakeStorage, type FakeStorage } from "./fakeStorage";
import * as system from "./fakeSystem";
import * as recording from "./recordingFakes";

/** A complete set of adapters whose state a test can read and change. */
export type FakeDevice = {
  alertScheduler: FakeAlertScheduler;
  backButton: system.FakeBackButton;
  clock: FakeClock;
  display: system.FakeDisplay;
  exactAlarms: recording.FakeExactAlarms;
  geocoder: FakeGeocoder;
  haptics: recording.FakeHaptics;
  lifecycle: system.FakeLifecycle;
  liveCountdown: recording.FakeLiveCountdown;
  localization: system.FakeLocalization;
  location: FakeLocation;
  screenReader: system.FakeScreenReader;
  shell: system.FakeShell;
  storage: FakeStorage;
  widgetStore: recording.FakeWidgetStore;
};

export type FakeDeviceOptions = {
  now?: string;
  timeZone?: string;
  languageTag?: string;
  position?: Coordinates | null;
  /** Stored over a completed onboarding. null is a fresh install, which has asked for nothing. */
  settings?: Partial<Settings> | null;
};

/** By default: Berlin at 10:05 on Tuesday 16 March 2027, in English, with location allowed. */
export function createFakeDevice({
  now = "2027-03-16T09:05:00Z",
  timeZone = "Europe/Berlin",
  languageTag = "en-GB",
  position = { lat: 52.52, lon: 13.41 },
  settings = {},
}: FakeDeviceOptions = {}): FakeDevice {
  const storage = createFakeStorage();
  const location = createFakeLocation(position);
  if (settings) {
    const record = { schemaVersion: 2, onboardingCompleted: true, ...settings };
    storage.entries.set(SETTINGS_STORAGE_KEY, JSON.stringify(record));
  } else {
    location.permission = "undetermined";
  }

  return {
    alertScheduler: createFakeAlertScheduler(),
    backButton: system.createFakeBackButton(),
    clock: createFakeClock(Date.parse(now)),
    display: system.createFakeDisplay(),
    exactAlarms: recording.createFakeExactAlarms(),
    geocoder: createFakeGeocoder(),
    haptics: recording.createFakeHaptics(),
    lifecycle: system.createFakeLifecycle(),
    liveCountdown: recording.createFakeLiveCountdown(),
    localization: system.createFakeLocalization({
      timeZone,
      languageTags: [languageTag],
      uses24HourClock: true,
    }),
    location,
    screenReader: system.createFakeScreenReader(),
    shell: system.createFakeShell(),
    storage,
    widgetStore: recording.createFakeWidgetStore(),
  };
}

export function readStoredSettings({ storage }: FakeDevice): Partial<Settings> {
  return JSON.parse(storage.entries.get(SETTINGS_STORAGE_KEY) ?? "{}");
}

/** Resolves after every promise chain that the fakes have started has settled. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}
