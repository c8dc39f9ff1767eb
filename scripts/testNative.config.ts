import { defineConfig } from "vitest/config";

// These tests need swiftc, kotlinc, java, ktlint and xmllint on PATH. Their .spec.ts suffix keeps
// them out of `npm test`.
export default defineConfig({
  test: {
    include: ["apps/mobile/test/native/*.spec.ts"],
    globalSetup: ["apps/mobile/test/native/compileProbes.ts"],
    testTimeout: 120_000,
  },
});
