import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["e2e/*.test.ts"],
    globalSetup: ["e2e/support/globalSetup.ts"],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    // Each file drives one browser with a few pages at once.
    fileParallelism: false,
    maxConcurrency: 3,
    expect: { poll: { timeout: 15_000 } },
  },
});
