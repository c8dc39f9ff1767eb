import { defineConfig, type TestProjectConfiguration } from "vitest/config";
import { presets, reactNative } from "vitest-native";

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
      include: ["apps/mobile/**/*.test.tsx"],
      env: { TZ: timeZone },
    },
  };
}

export default defineConfig({
  test: {
    testTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: "packages",
          include: ["packages/**/*.test.ts", "apps/mobile/**/*.test.ts"],
        },
      },
      createAppProject("ios", "America/Santiago"),
      createAppProject("android", "Australia/Lord_Howe"),
    ],
  },
});
