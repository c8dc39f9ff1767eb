import { vi } from "vitest";

// Without isolation, a formatter cache filled under a mocked Intl would reach the next test file.
vi.resetModules();
