import { defineConfig, type TestProjectConfiguration } from "vitest/config";
import { presets, reactNative } from "vitest-native";

// Santiago skips midnight when DST starts, and Lord Howe's DST is 30 minutes.
const SANTIAGO = "America/Santiago";
const LORD_HOWE = "Australia/Lord_Howe";
const ENVIRONMENT_TEST = "apps/mobile/test/support/environment.test.ts";

// vitest-native has no option for these two messages. The packages that it reports as duplicated
// are replaced by its presets or belong to Babel, and its import of react-native reads every deprecated export.
const IGNORED_LOG_PATTERNS = [
  /^\[vitest-native\] '(react-native-(reanimated|worklets)|@jridgewell\/.+)' resolves to two different files/,
  /^ProgressBarAndroid has been extracted from react-native core/,
];

/** Returns the options that give a project the process zone `timeZone` and Hermes's Intl. */
function createDeviceOptions(timeZone: string, otherSetupFiles: string[] = []) {
  return {
    // A worker thread cannot change its time zone, so each worker must be a process.
    pool: "forks",
    env: { TZ: timeZone },
    // Test files share a process, because loading React Native takes seconds.
    isolate: false,
    setupFiles: ["hermesIntl.ts", "resetModules.ts", ...otherSetupFiles].map(
      (name) => `apps/mobile/test/support/${name}`,
    ),
  };
}

function createDomainProject(name: string, timeZone: string): TestProjectConfiguration {
  return {
    extends: true,
    test: {
      name,
      include: ["packages/domain/**/*.test.ts", ENVIRONMENT_TEST],
      ...createDeviceOptions(timeZone),
    },
  };
}

/** Renders the app on React Native's own JavaScript for `platform`. */
function createAppProject(platform: "ios" | "android", timeZone: string): TestProjectConfiguration {
  return {
    extends: true,
    plugins: [
      reactNative({
        engine: "native",
        platform,
        // The gesture handler preset lacks withTestId, so the real library runs.
        presets: [
          presets.reanimated(),
          presets.worklets(),
          presets.safeAreaContext(),
          presets.expo(),
          presets.svg(),
        ],
        transform: ["react-native-gesture-handler", "react-native-css-interop", "nativewind"],
      }),
    ],
    oxc: { jsx: { importSource: "nativewind" } },
    test: {
      name: platform,
      include: ["apps/mobile/**/*.test.tsx", ENVIRONMENT_TEST],
      // Inlined, suncalc is loaded again for each file and copies a spy on Math.asin. The Expo
      // packages ship TypeScript, which Node cannot load.
      server: { deps: { inline: ["suncalc", "expo-linear-gradient", "expo-modules-core"] } },
      ...createDeviceOptions(timeZone, ["unmountApp.ts"]),
      env: { TZ: timeZone, EXPO_OS: platform },
    },
  };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    onConsoleLog: (log) => !IGNORED_LOG_PATTERNS.some((pattern) => pattern.test(log)),
    projects: [
      {
        extends: true,
        test: {
          name: "packages",
          include: ["packages/**/*.test.ts", "apps/mobile/**/*.test.ts"],
          exclude: ["**/node_modules/**", ENVIRONMENT_TEST],
        },
      },
      createDomainProject("domain-santiago", SANTIAGO),
      createDomainProject("domain-lord-howe", LORD_HOWE),
      createAppProject("ios", SANTIAGO),
      createAppProject("android", LORD_HOWE),
    ],
  },
});
