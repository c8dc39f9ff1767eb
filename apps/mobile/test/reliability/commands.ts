import { DAY_MS, LANGUAGES, type Place, THEME_IDS } from "@noonmark/domain";
import fc from "fast-check";

import type { ModelSettings } from "./appModel";
import { BERLIN, KATHMANDU, SEATTLE, SYDNEY } from "./appProcess";

/** Contains a DST change of Berlin, of Seattle and of Sydney. */
export const CLOCK_RANGE = { startMs: Date.UTC(2027, 2, 10), endMs: Date.UTC(2027, 3, 10) };

export type SettingChange = Partial<Pick<ModelSettings, keyof typeof settingArbitraries>>;

export type Command =
  | { type: "changeSettings"; changes: SettingChange[] }
  | { type: "setLocationPermission" | "setNotificationPermission"; isAllowed: boolean }
  | { type: "moveDevice"; city: Place | null }
  | { type: "setTimeZone"; timeZone: string }
  | { type: "setClock"; epochMs: number }
  | { type: "shiftClock"; hourCount: number }
  | { type: "setStorageFailures"; failsReads: boolean; failsWrites: boolean; leavesApp: boolean }
  | { type: "open" | "openBriefly" | "leave" | "terminate" | "relaunch" }
  | { type: "runBackgroundTask" | "pressStopAction" };

export type Scenario = {
  stored: ModelSettings;
  /** The duration of a storage write, during which other changes can arrive. */
  writeMicrotaskCount: number;
  commands: Command[];
};

const cityArbitrary = fc.constantFrom(BERLIN, SEATTLE, SYDNEY, KATHMANDU);
const optionalCityArbitrary = fc.option(cityArbitrary, { freq: 3 });
const offsetArbitrary = fc.constantFrom(null, -120, -15, 0, 45, 120);

const settingArbitraries = {
  themeId: fc.constantFrom(...THEME_IDS),
  language: fc.constantFrom("system" as const, ...LANGUAGES),
  liveActivityEnabled: fc.boolean(),
  destination: optionalCityArbitrary,
  manualSolarPlace: optionalCityArbitrary,
  sunrise: offsetArbitrary,
  sunset: offsetArbitrary,
};

const changeArbitrary: fc.Arbitrary<SettingChange> = fc.oneof(
  ...Object.entries(settingArbitraries).map(([field, arbitrary]: [string, fc.Arbitrary<unknown>]) =>
    arbitrary.map((value) => ({ [field]: value })),
  ),
);

// The half second keeps every check between two ticks, after the delayed snapshot write.
const instantArbitrary = fc.oneof(
  fc
    .integer({ min: CLOCK_RANGE.startMs / 1000, max: CLOCK_RANGE.endMs / 1000 })
    .map((seconds) => seconds * 1000 + 500),
  // 30 s before a midnight in Berlin.
  fc.nat(15).map((dayIndex) => Date.parse("2027-03-12T22:59:30.500Z") + dayIndex * DAY_MS),
);

const permissionArbitrary = fc.record({
  type: fc.constantFrom("setLocationPermission", "setNotificationPermission"),
  isAllowed: fc.boolean(),
});

const moveArbitrary = fc.record({ type: fc.constant("moveDevice"), city: optionalCityArbitrary });

const storageArbitrary = fc.record({
  type: fc.constant("setStorageFailures"),
  failsReads: fc.boolean(),
  failsWrites: fc.boolean(),
  leavesApp: fc.boolean(),
});

const commandArbitrary: fc.Arbitrary<Command> = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant("changeSettings"),
      changes: fc.array(changeArbitrary, { minLength: 1, maxLength: 3 }),
    }),
  },
  permissionArbitrary,
  moveArbitrary,
  fc.record({ type: fc.constant("setTimeZone"), timeZone: cityArbitrary.map(({ tz }) => tz) }),
  fc.record({ type: fc.constant("setClock"), epochMs: instantArbitrary }),
  fc.record({ type: fc.constant("shiftClock"), hourCount: fc.constantFrom(-8, -3, 3, 8) }),
  { weight: 2, arbitrary: storageArbitrary },
  {
    weight: 4,
    arbitrary: fc.record({
      type: fc.constantFrom("open", "openBriefly", "leave", "terminate", "relaunch"),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ type: fc.constantFrom("runBackgroundTask", "pressStopAction") }),
  },
);

export const scenarioArbitrary: fc.Arbitrary<Scenario> = fc.noBias(
  fc.record({
    stored: fc
      .record({
        ...settingArbitraries,
        lastKnownLocation: optionalCityArbitrary,
        lastLocationLookupSucceeded: fc.boolean(),
      })
      .filter(
        (settings) => settings.lastKnownLocation !== null || !settings.lastLocationLookupSucceeded,
      ),
    writeMicrotaskCount: fc.nat(60),
    // The first three commands vary the state of the device before the first launch.
    commands: fc
      .tuple(
        fc.tuple(permissionArbitrary, moveArbitrary, storageArbitrary),
        fc.array(commandArbitrary, { minLength: 2, maxLength: 9, size: "max" }),
      )
      .map((commandLists) => commandLists.flat()),
  }),
);
