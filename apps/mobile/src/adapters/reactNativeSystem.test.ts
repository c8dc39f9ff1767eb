import { beforeEach, expect, test, vi } from "vitest";

import {
  createAppLifecycle,
  createBackButton,
  createDisplay,
  createScreenReader,
} from "./reactNativeSystem";

const { library, listeners } = vi.hoisted(() => {
  const listeners = new Map<string, () => unknown>();

  function addListener(eventName: string, listener: () => unknown): { remove: () => void } {
    listeners.set(eventName, listener);
    return { remove: () => void listeners.delete(eventName) };
  }

  function createEmitter(name: string): object {
    return {
      addEventListener: (type: string, listener: () => unknown) =>
        addListener(`${name}.${type}`, listener),
    };
  }

  const library = {
    AccessibilityInfo: {
      ...createEmitter("AccessibilityInfo"),
      isReduceMotionEnabled: async () => true,
      announceForAccessibilityWithOptions: vi.fn(),
      sendAccessibilityEvent: vi.fn(),
    },
    Appearance: {
      getColorScheme: vi.fn(),
      addChangeListener: (listener: () => unknown) => addListener("Appearance.change", listener),
    },
    AppState: { ...createEmitter("AppState"), currentState: "active" },
    BackHandler: createEmitter("BackHandler"),
    Dimensions: { ...createEmitter("Dimensions"), get: () => ({ fontScale: 1.5 }) },
  };
  return { library, listeners };
});

vi.mock("react-native", () => library);

beforeEach(() => {
  listeners.clear();
});

test.each([
  { state: "active", expected: true },
  { state: "inactive", expected: true },
  { state: "unknown", expected: true },
  { state: "background", expected: false },
])("isForeground is $expected in the app state $state", ({ state, expected }) => {
  const lifecycle = createAppLifecycle();

  library.AppState.currentState = state;

  expect(lifecycle.isForeground()).toBe(expected);
});

test.each([
  { adapter: createAppLifecycle(), eventNames: ["AppState.change"] },
  { adapter: createBackButton(), eventNames: ["BackHandler.hardwareBackPress"] },
  {
    adapter: createDisplay(),
    // React Native reports a new font scale as a change of dimensions.
    eventNames: ["AccessibilityInfo.reduceMotionChanged", "Appearance.change", "Dimensions.change"],
  },
])("a subscription listens to $eventNames until it is removed", ({ adapter, eventNames }) => {
  const listener = (): boolean => true;

  const unsubscribe = adapter.subscribe(listener);
  expect([...listeners]).toEqual(eventNames.map((eventName) => [eventName, listener]));
  unsubscribe();
  expect(listeners.size).toBe(0);
});

test.each([
  { systemScheme: "dark", colorScheme: "dark" },
  { systemScheme: "light", colorScheme: "light" },
  { systemScheme: null, colorScheme: "light" },
])("the system scheme $systemScheme gives $colorScheme", async ({ systemScheme, colorScheme }) => {
  library.Appearance.getColorScheme.mockReturnValue(systemScheme);

  expect(await createDisplay().getPreferences()).toEqual({
    colorScheme,
    fontScale: 1.5,
    reduceMotion: true,
  });
});

test("an announcement is queued behind the current speech", () => {
  createScreenReader().announce("6 hours left");

  expect(library.AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    "6 hours left",
    { queue: true },
  );
});

test("focus sends the focus event to the view", () => {
  const view = { tag: 12 };

  createScreenReader().focus(view);

  expect(library.AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, "focus");
});
