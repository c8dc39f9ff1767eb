import type { Page } from "playwright-core";
import { afterEach, expect, test } from "vitest";

import { TEST_IDS } from "../apps/mobile/src/testing/testIds";
import { setUpBrowser } from "./support/browserFixture";
import { drag, longPress, startDrag, tapInOrder } from "./support/gestures";
import { openPreview, PREVIEW_ORIGIN, waitForLaunch } from "./support/preview";
import { findCity } from "./support/scenes";

const { main, progress, settings, alerts, places, facts, details } = TEST_IDS;
const LEFT = { x: 0.15, y: 0.5 };
const CENTER = { x: 0.5, y: 0.5 };
const RIGHT = { x: 0.85, y: 0.5 };

const getBrowser = setUpBrowser();
let page: Page;

async function launch(options) {
  page = await openPreview(getBrowser(), options);
}

async function relaunch() {
  await page.reload();
  await waitForLaunch(page);
}

const expectText = (testId) => expect.poll(() => page.getByTestId(testId).textContent());
const expectCount = (locator) => expect.poll(() => locator.count());
const getPageLeft = async (style) =>
  Math.round((await page.getByTestId(progress.page(style)).boundingBox()).x);

afterEach(() => page.close());

test("onboarding leads to Main and is shown once", async () => {
  await launch({ settings: null });
  await tapInOrder(page, TEST_IDS.onboarding.continue);
  await page.getByTestId(main.countdown).waitFor();

  await relaunch();

  await expectText(main.countdown).toBe("07:49:42");
});

test("the countdown ticks", async () => {
  await launch({ parameters: { speed: 1 } });
  const digits = await page.getByTestId(main.countdown).textContent();

  await expectText(main.countdown).not.toBe(digits);
});

test("a tap switches the countdown to elapsed", async () => {
  await launch({ parameters: { now: "2027-03-16T17:00:00Z" } });
  await expectText(main.countdown).toBe("06:00:00");

  await tapInOrder(page, main.countdown);

  await expectText(main.countdown).toBe("18:00:00");
});

test("the pager follows the finger", async () => {
  await launch();

  await startDrag(page, progress.pager, RIGHT, CENTER);

  await expect.poll(() => getPageLeft("ring")).toBeLessThan(-100);
  expect(await getPageLeft("matrix")).toBeGreaterThan(200);
});

test("a swipe to the matrix persists across a relaunch", async () => {
  await launch();
  await drag(page, progress.pager, RIGHT, LEFT);
  await expect.poll(() => getPageLeft("matrix")).toBe(0);

  await relaunch();

  await expect.poll(() => getPageLeft("matrix")).toBe(0);
});

test("a swipe beyond the first page springs back", async () => {
  await launch({ settings: { progressStyle: "bar" } });

  await drag(page, progress.pager, LEFT, RIGHT);

  await expect.poll(() => getPageLeft("bar")).toBe(0);
});

test("the marker eases to the top of the arc at solar noon", async () => {
  await launch({ parameters: { now: "2027-03-16T11:15:00Z" } });

  await expect
    .poll(async () => {
      const { x, y, width, height } = await page.getByTestId(main.sun).boundingBox();
      return [Math.round(x + width / 2), Math.round(y + height / 2)];
    })
    .toEqual([195, 171]);
});

test("a drag along the arc previews that time and opens no sheet", async () => {
  await launch();

  await startDrag(page, main.arc, RIGHT, CENTER);

  // Halfway between sunrise at 06:19 and sunset at 18:12.
  await expectText(main.previewBadge).toMatch(/^Preview · Tue 12:1[56]$/);
  await expectText(main.countdown).toMatch(/^11:4[45]:00$/);
  expect(await page.getByRole("dialog").count()).toBe(0);
});

test("releasing the arc returns to now", async () => {
  await launch();

  await drag(page, main.arc, RIGHT, CENTER);

  await expectText(main.countdown).toBe("07:49:42");
});

test("a long press opens a fact, and Next shows another", async () => {
  await launch();
  await longPress(page, main.arc, facts.text);
  const firstFact = await page.getByTestId(facts.text).textContent();

  await tapInOrder(page, facts.next);

  await expectText(facts.text).not.toBe(firstFact);
});

test.each([
  ["handle", TEST_IDS.sheet.handle, 6],
  ["text", facts.text, 1.8],
])("a swipe down on its %s closes the sheet", async (_, testId, endY) => {
  await launch();
  await longPress(page, main.arc, facts.text);

  await drag(page, testId, CENTER, { x: 0.5, y: endY });

  await expectCount(page.getByTestId(facts.text)).toBe(0);
});

test("a fact opened from scrolled day details starts at its heading", async () => {
  await launch({ screen: "small", parameters: { fontScale: 2 } });

  await tapInOrder(page, main.arc, details.funFact);

  const heading = page.getByRole("heading", { name: "About the Sun" });
  await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(40);
});

test("a drag on the year chart selects a date", async () => {
  await launch();
  await tapInOrder(page, main.arc);

  await drag(page, details.chart, LEFT, CENTER);

  await expectCount(page.getByRole("button", { name: "Friday 2 July" })).toBe(1);
});

test("choosing a destination moves the countdown to its midnight", async () => {
  await launch();
  await tapInOrder(page, main.destination);
  await page.getByTestId(places.search).fill("  KOLKATA ");

  await tapInOrder(page, places.row(findCity("Kolkata").id));

  await expectText(main.destinationChip).toBe("Kolkata · UTC+5:30");
  await expectText(main.countdown).toBe("03:19:42");
});

test("the chip clears the destination after a confirmation", async () => {
  await launch({ settings: { destination: findCity("Tokyo") } });
  await tapInOrder(page, main.destinationChip);

  await page.getByRole("button", { name: "Use local time" }).click();

  await expectText(main.countdown).toBe("07:49:42");
});

test("a manual city replaces the location prompt with sun times", async () => {
  await launch({ parameters: { location: "denied" } });
  await tapInOrder(page, main.setLocation);
  await page.getByTestId(places.search).fill("berlin");

  await tapInOrder(page, places.row(findCity("Berlin").id));

  await expectText(main.screen).toContain("Sunrise06:19");
});

test("an offline search shows catalog cities and the notice", async () => {
  await launch({ parameters: { geocoder: "offline" } });
  await tapInOrder(page, main.destination);

  await page.getByTestId(places.search).fill("Par");

  await expectCount(page.getByRole("main").getByText("Offline: showing built-in cities")).toBe(1);
  await expectText(places.row(findCity("Paris").id)).toContain("France");
});

test("the only request to another host carries the typed text and the language", async () => {
  await launch({ parameters: { geocoder: "live" } });
  const urls = [];
  page.on("request", (request) => urls.push(new URL(request.url())));
  await relaunch();
  await tapInOrder(page, main.destination);

  await page.getByTestId(places.search).fill("Par");

  await expect
    .poll(() =>
      urls
        .filter(({ origin }) => origin !== PREVIEW_ORIGIN)
        .map(({ searchParams }) => Object.fromEntries(searchParams)),
    )
    .toEqual([{ name: "Par", count: "10", language: "en", format: "json" }]);
});

test("holding the stepper repeats up to its limit", async () => {
  await launch();
  await tapInOrder(page, main.settings, settings.alerts);

  await page.getByTestId(alerts.earlier("sunrise")).hover();
  await page.mouse.down();

  await expectCount(page.getByRole("main").getByText("2 h before")).toBe(1);
});

test("enabling an alert shows its next fire time", async () => {
  await launch();

  await tapInOrder(page, main.settings, settings.alerts, alerts.toggle("sunset"));

  await expectCount(page.getByText("Next alert today at 18:12")).toBe(1);
});

test("a language applies at once", async () => {
  await launch();

  await tapInOrder(page, main.settings, settings.language("de"));

  await expectCount(page.getByRole("heading", { name: "Einstellungen" })).toBe(1);
});

test("a theme persists across a relaunch", async () => {
  await launch();
  await tapInOrder(page, main.settings, settings.theme("minimalDark"));

  await relaunch();

  const sky = page.getByTestId(main.screen).locator('[style*="linear-gradient"]').first();
  expect(await sky.getAttribute("style")).toContain("linear-gradient(rgb(12, 10, 9),");
});

test("Back slides a screen out and removes it", async () => {
  await launch();

  await tapInOrder(page, main.settings, TEST_IDS.navigation.back);

  await expectCount(page.getByTestId(settings.alerts)).toBe(0);
});
