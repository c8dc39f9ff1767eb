import { describe, test } from "vitest";

import { setUpBrowser } from "./support/browserFixture";
import { listLayoutProblems } from "./support/layoutProblems";
import { openScene, SCENE_NAMES } from "./support/scenes";
import { LAYOUT_VARIANTS } from "./support/variants";

const getBrowser = setUpBrowser();

test("the layout check reports text that is wider than its container", async ({ expect }) => {
  const page = await openScene(getBrowser(), "sunset", {});
  await page.getByText("left today").evaluate((caption) => {
    caption.style.cssText = "white-space: nowrap; font-size: 120px";
  });

  expect(await page.evaluate(listLayoutProblems, false)).toContain(
    '"left today" leaves its container',
  );
});

describe.each(Object.entries(LAYOUT_VARIANTS))("%s", (_, options) => {
  test.concurrent.for(SCENE_NAMES)("%s has no layout problem", async (name, { expect }) => {
    const page = await openScene(getBrowser(), name, options);
    // A package name has no place to wrap.
    const allowsWordBreaks = name === "licenses";
    const problems = await page.evaluate(listLayoutProblems, allowsWordBreaks);
    await page.close();

    expect(problems).toEqual([]);
  });
});
