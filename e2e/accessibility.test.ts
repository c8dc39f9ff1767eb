import axe from "axe-core";
import { describe, expect, test } from "vitest";

import { TEST_IDS } from "../apps/mobile/src/testing/testIds";
import { setUpBrowser } from "./support/browserFixture";
import { openPreview } from "./support/preview";
import { openScene, SCENE_NAMES } from "./support/scenes";

const getBrowser = setUpBrowser();

describe.each([
  { name: "light", options: {}, rules: {} },
  { name: "dark", options: { colorScheme: "dark" }, rules: {} },
  {
    name: "High Contrast at 7:1",
    options: { settings: { themeId: "highContrast" } },
    rules: { "color-contrast-enhanced": { enabled: true } },
  },
])("$name", ({ options, rules }) => {
  test.concurrent.for(SCENE_NAMES)("axe reports no violation on %s", async (name, { expect }) => {
    const page = await openScene(getBrowser(), name, options);
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate((rules) => window.axe.run({ rules }), rules);
    await page.close();

    expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
  });
});

test.each(["funFact", "localTimeDialog"])("%s holds the focus", async (name) => {
  const page = await openScene(getBrowser(), name, {});

  for (let pressCount = 0; pressCount < 8; pressCount++) {
    await page.keyboard.press("Tab");
  }

  expect(await page.evaluate(() => document.activeElement.closest("[aria-modal]") !== null)).toBe(
    true,
  );
});

test.each([
  ["funFact", TEST_IDS.main.arc],
  ["localTimeDialog", TEST_IDS.main.destinationChip],
])("closing %s returns the focus to %s", async (name, openerTestId) => {
  const page = await openScene(getBrowser(), name, {});

  await page.keyboard.press("Escape");

  await expect
    .poll(() => page.evaluate(() => document.activeElement.dataset.testid))
    .toBe(openerTestId);
});

test("the current dot stops pulsing when reduced motion is turned on", async () => {
  const page = await openPreview(getBrowser(), { settings: { progressStyle: "matrix" } });
  const isMatrixAnimating = async () => {
    const matrix = page.getByTestId(TEST_IDS.progress.page("matrix"));
    const htmlBefore = await matrix.innerHTML();
    await page.waitForTimeout(300);
    return (await matrix.innerHTML()) !== htmlBefore;
  };
  await expect.poll(isMatrixAnimating).toBe(true);

  await page.emulateMedia({ reducedMotion: "reduce" });

  await expect.poll(isMatrixAnimating).toBe(false);
});
