import { mkdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

import type { Browser } from "playwright-core";
import sharp from "sharp";

import { launchBrowser, type PreviewOptions, SCREENS } from "../e2e/support/preview";
import { openScene, SCENE_NAMES, type SceneName } from "../e2e/support/scenes";
import { COLOR_VARIANTS, LAYOUT_VARIANTS } from "../e2e/support/variants";
import { exportPreview, REPOSITORY_DIRECTORY } from "./expoExport";

const GAP = 12;
const CORNER_RADIUS = 28;
const CONTACT_SHEET_COLUMN_COUNT = 8;

const README_IMAGES: Record<string, SceneName[]> = {
  main: ["dawn", "morning", "sunset", "destination"],
  screens: ["detailsBerlin", "pickerRecent", "alerts", "settings"],
};

type ContactSheet = {
  scenes: SceneName[];
  options: PreviewOptions;
  outputPath: string;
};

async function captureContactSheet(
  browser: Browser,
  { scenes, options, outputPath }: ContactSheet,
): Promise<void> {
  const { pixelRatio = 1, screen = "regular" } = options;
  const width = SCREENS[screen].width * pixelRatio;
  const height = SCREENS[screen].height * pixelRatio;
  const cornerMask = Buffer.from(
    `<svg><rect width="${width}" height="${height}" rx="${CORNER_RADIUS * pixelRatio}"/></svg>`,
  );

  const images: Buffer[] = [];
  for (const name of scenes) {
    const page = await openScene(browser, name, options);
    const screenshot = sharp(await page.screenshot());
    images.push(await screenshot.composite([{ input: cornerMask, blend: "dest-in" }]).toBuffer());
    await page.close();
  }

  mkdirSync(path.dirname(outputPath), { recursive: true });
  const join = {
    across: Math.min(images.length, CONTACT_SHEET_COLUMN_COUNT),
    shim: GAP * pixelRatio,
    background: "#00000000",
  };
  await sharp(images, { join }).toFile(outputPath);
  console.log(path.relative(REPOSITORY_DIRECTORY, outputPath));
}

const contactSheets: ContactSheet[] = [
  ...Object.entries(README_IMAGES).map(([name, scenes]) => ({
    scenes,
    options: { pixelRatio: 2 },
    outputPath: path.join(REPOSITORY_DIRECTORY, `docs/images/${name}.webp`),
  })),
  ...Object.entries({ ...LAYOUT_VARIANTS, ...COLOR_VARIANTS }).map(([name, options]) => ({
    scenes: SCENE_NAMES,
    options,
    outputPath: path.join(REPOSITORY_DIRECTORY, `screenshots/${name}.png`),
  })),
];

const pathFilter = new RegExp(process.argv[2] ?? "");
exportPreview();
const browser = await launchBrowser();
const pendingSheets = contactSheets.filter(({ outputPath }) => pathFilter.test(outputPath));

async function capturePendingSheets(): Promise<void> {
  for (let sheet = pendingSheets.shift(); sheet; sheet = pendingSheets.shift()) {
    await captureContactSheet(browser, sheet);
  }
}

await Promise.all(Array.from({ length: availableParallelism() }, capturePendingSheets));
await browser.close();
