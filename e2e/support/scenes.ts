import { type AlertRule, type Place, searchCatalog } from "@noonmark/domain";
import type { Browser, Page } from "playwright-core";

import { TEST_IDS } from "../../apps/mobile/src/testing/testIds";
import { longPress, startDrag, tapInOrder } from "./gestures";
import { openPreview, type PreviewOptions } from "./preview";

/** One screen in one state, and the steps that lead to it. */
export type Scene = Pick<PreviewOptions, "parameters" | "settings"> & {
  taps?: string[];
  prepare?: (page: Page) => Promise<unknown>;
};

export function findCity(name: string): Place {
  const [city] = searchCatalog(name, "en");
  if (!city) {
    throw new Error(`The catalog has no city for name "${name}"`);
  }
  return city;
}

const { main, details, settings, alerts, places, facts } = TEST_IDS;
const TROMSO = { lat: 69.65, lon: 18.96, tz: "Europe/Oslo" };
const TROMSO_JUNE = { ...TROMSO, now: "2027-06-21T21:30:18Z" };
const TROMSO_DECEMBER = { ...TROMSO, now: "2027-12-21T10:30:18Z" };
const SYDNEY_NIGHT = { tz: "Australia/Sydney", now: "2027-01-15T11:00:18Z" };
const SUNSET_ALERT: AlertRule[] = [
  { event: "sunset", enabled: true, offsetMinutes: -15, scheduledIds: [] },
];
const SPINNER_SELECTOR = '[role="progressbar"]';
const TO_ALERTS = [main.settings, settings.alerts];

function waitForSpinners(page: Page): Promise<void> {
  return page.locator(SPINNER_SELECTOR).waitFor({ state: "detached" });
}

function createDetailsScene(parameters: Scene["parameters"]): Scene {
  return { parameters, taps: [main.arc], prepare: waitForSpinners };
}

function createSearchScene(query: string, parameters: Scene["parameters"]): Scene {
  return {
    parameters,
    taps: [main.destination],
    async prepare(page) {
      await page.getByTestId(places.search).fill(query);
      // The picker announces its result when the geocoder has answered.
      const isPending = parameters?.geocoder === "timeout";
      await page.locator(isPending ? SPINNER_SELECTOR : '[role="status"]:not(:empty)').waitFor();
    },
  };
}

export const SCENES = {
  onboarding: { settings: null },
  dawn: { parameters: { now: "2027-03-16T05:45:18Z" }, settings: { progressStyle: "bar" } },
  morning: { parameters: { now: "2027-03-16T09:05:18Z" }, settings: { progressStyle: "matrix" } },
  noon: { parameters: { now: "2027-09-30T11:00:18Z" }, settings: { countdownMode: "elapsed" } },
  sunset: { parameters: { now: "2027-03-16T16:35:18Z" } },
  night: { parameters: SYDNEY_NIGHT, settings: { progressStyle: "matrix" } },
  destination: {
    parameters: { now: "2027-03-16T13:30:18Z" },
    settings: { destination: findCity("Tokyo") },
  },
  longDestination: { settings: { destination: findCity("Kathmandu"), progressStyle: "bar" } },
  polarDay: { parameters: TROMSO_JUNE, settings: { progressStyle: "bar" } },
  polarNight: { parameters: TROMSO_DECEMBER },
  shortDay: { parameters: { now: "2027-03-28T12:00:18Z" }, settings: { progressStyle: "matrix" } },
  noLocation: { parameters: { location: "denied" } },
  findingLocation: { parameters: { location: "timeout" } },
  timePreview: {
    prepare: (page) => startDrag(page, main.arc, { x: 0.6, y: 0.5 }, { x: 0.16, y: 0.5 }),
  },
  localTimeDialog: { settings: { destination: findCity("Tokyo") }, taps: [main.destinationChip] },
  funFact: { prepare: (page) => longPress(page, main.arc, facts.text) },
  detailsBerlin: createDetailsScene({}),
  detailsTromsoJune: createDetailsScene(TROMSO_JUNE),
  detailsTromsoDecember: createDetailsScene(TROMSO_DECEMBER),
  detailsTwoSunsets: createDetailsScene({ ...TROMSO, now: "2027-07-28T10:00:18Z" }),
  detailsSydney: createDetailsScene(SYDNEY_NIGHT),
  detailsOtherDate: { taps: [main.arc, details.chart], prepare: waitForSpinners },
  detailsNoLocation: createDetailsScene({ location: "denied" }),
  settings: { settings: { alerts: SUNSET_ALERT }, taps: [main.settings] },
  settingsProblems: {
    parameters: { liveCountdown: "disabledBySystem", location: "denied", storage: "full" },
    taps: [main.settings, settings.liveCountdown],
  },
  settingsLanguage: {
    taps: [main.settings],
    prepare: (page) => page.getByTestId(settings.about).scrollIntoViewIfNeeded(),
  },
  alerts: { settings: { alerts: SUNSET_ALERT }, taps: TO_ALERTS },
  alertsDenied: {
    parameters: { notifications: "denied" },
    taps: [...TO_ALERTS, alerts.toggle("sunrise")],
  },
  alertsNoLocation: {
    parameters: { location: "denied" },
    settings: { alerts: SUNSET_ALERT },
    taps: TO_ALERTS,
  },
  alertsPolarInexact: {
    parameters: { ...TROMSO_JUNE, exactAlarms: "denied" },
    settings: { alerts: SUNSET_ALERT },
    taps: TO_ALERTS,
  },
  pickerRecent: {
    settings: { recentDestinations: ["Tokyo", "Kathmandu", "San Francisco"].map(findCity) },
    taps: [main.destination],
  },
  pickerResults: createSearchScene("Par", {}),
  pickerSearching: createSearchScene("San", { geocoder: "timeout" }),
  pickerOffline: createSearchScene("Par", { geocoder: "offline" }),
  pickerNoResults: createSearchScene("Xyzzy", {}),
  manualCity: { parameters: { location: "denied" }, taps: [main.setLocation] },
  about: { taps: [main.settings, settings.about] },
  licenses: { taps: [main.settings, settings.about, settings.licenses] },
  error: { parameters: { tz: "Invalid/Zone", lat: 0 } },
} satisfies Record<string, Scene>;

export type SceneName = keyof typeof SCENES;

export const SCENE_NAMES = Object.keys(SCENES) as SceneName[];

/** Opens a scene with reduced motion, so that it is at rest when the promise resolves. */
export async function openScene(
  browser: Browser,
  name: SceneName,
  options: PreviewOptions,
): Promise<Page> {
  const scene: Scene = SCENES[name];
  const page = await openPreview(browser, {
    ...options,
    reducedMotion: "reduce",
    parameters: { ...scene.parameters, ...options.parameters },
    settings: {
      onboardingCompleted: scene.settings !== null,
      ...scene.settings,
      ...options.settings,
    },
  });
  await tapInOrder(page, ...(scene.taps ?? []));
  await scene.prepare?.(page);
  // Reanimated applies styles on the next frame, and a dialog fades in.
  await page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations === 1);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
  });
  return page;
}
