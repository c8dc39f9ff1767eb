import { execSync } from "node:child_process";
import path from "node:path";

import type { Settings } from "@noonmark/domain";
import { type Browser, chromium, type Page, type Route } from "playwright-core";

import { SETTINGS_STORAGE_KEY } from "../../apps/mobile/src/repositories/settingsStore";
import { PREVIEW_OUTPUT_DIRECTORY } from "../../scripts/expoExport";

export const PREVIEW_ORIGIN = "http://localhost";

export const SCREENS = {
  small: { width: 320, height: 568, insets: "20,0" },
  compact: { width: 360, height: 780, insets: "24,48" },
  regular: { width: 390, height: 844, insets: "59,34" },
  large: { width: 430, height: 932, insets: "59,34" },
  tablet: { width: 820, height: 1180, insets: "24,20" },
  tabletLandscape: { width: 1180, height: 820, insets: "24,20" },
};

export type PreviewOptions = {
  screen?: keyof typeof SCREENS;
  /** The preview's query parameters. The default is Berlin, frozen at 16:10 on 16 March 2027. */
  parameters?: Record<string, string | number>;
  /** Stored over a completed onboarding. null is a fresh install. */
  settings?: Partial<Settings> | null;
  colorScheme?: "light" | "dark";
  reducedMotion?: "reduce" | "no-preference";
  pixelRatio?: number;
};

/** Uses the browser at CHROMIUM_PATH, or else `chromium` on PATH. */
export function launchBrowser(extraArguments: string[] = []): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? execSync("which chromium").toString().trim();
  return chromium.launch({
    executablePath,
    args: ["--disable-gpu", "--font-render-hinting=none", ...extraArguments],
  });
}

/** Answers from the exported preview. No request leaves the machine. */
function serveExportedFile(route: Route): Promise<void> {
  const { origin, pathname } = new URL(route.request().url());
  if (origin !== PREVIEW_ORIGIN) {
    return route.abort();
  }
  const fileName = pathname === "/" ? "index.html" : decodeURIComponent(pathname);
  return route.fulfill({ path: path.join(PREVIEW_OUTPUT_DIRECTORY, fileName) });
}

export function waitForLaunch(page: Page): Promise<unknown> {
  return page.waitForFunction(() => performance.getEntriesByName("splashScreenHidden").length > 0);
}

/** Opens the app in a new browser context, which closes with the page. */
export async function openPreview(browser: Browser, options: PreviewOptions = {}): Promise<Page> {
  const { screen = "regular", settings = {}, colorScheme, reducedMotion, pixelRatio } = options;
  const { width, height, insets } = SCREENS[screen];
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: pixelRatio,
    hasTouch: true,
    colorScheme,
    reducedMotion,
  });
  if (settings) {
    const record = JSON.stringify({ schemaVersion: 2, onboardingCompleted: true, ...settings });
    await page.addInitScript(
      ({ key, value }) => localStorage.setItem(key, localStorage.getItem(key) ?? value),
      { key: SETTINGS_STORAGE_KEY, value: record },
    );
  }
  await page.route("**/*", serveExportedFile);

  const parameters = {
    now: "2027-03-16T15:10:18Z",
    speed: 0,
    tz: "Europe/Berlin",
    locale: "en-GB",
    insets,
    ...options.parameters,
  };
  const query = new URLSearchParams(
    Object.entries(parameters).map(([name, value]) => [name, String(value)]),
  );
  await page.goto(`${PREVIEW_ORIGIN}/?${query}`);
  await waitForLaunch(page);
  return page;
}
