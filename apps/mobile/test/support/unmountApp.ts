import { afterEach } from "vitest";

// Testing Library registers its own hook on import, which happens once in a shared process.
afterEach(async () => {
  // React Native cannot be imported until vitest-native's setup file has run, after this one.
  const { cleanupAsync } = await import("@testing-library/react-native");
  await cleanupAsync();
});
