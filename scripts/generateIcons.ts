import { join } from "node:path";

import sharp from "sharp";

type IconVariant = {
  fileName: string;
  size: number;
  scale: number;
  hasAlpha: boolean;
  stylesheet: string;
};

const ASSETS_DIRECTORY = join(import.meta.dirname, "../apps/mobile/assets");
const SOURCE_PATH = join(ASSETS_DIRECTORY, "icon.svg");
const SOURCE_CENTER = 512;

// Android launchers show the central 72 dp of a 108 dp layer.
const ADAPTIVE_SCALE = 72 / 108;

const SILHOUETTE_STYLESHEET = `
  #background, #horizon-glow, #sun-glow, #sun { display: none; }
  #silhouette-details { display: inline; }
  #foreground { clip-path: none; }
  #arc { stroke: white; }
`;

const ICON_VARIANTS: IconVariant[] = [
  { fileName: "icon.png", size: 1024, scale: 1, hasAlpha: false, stylesheet: "" },
  {
    fileName: "adaptive-icon-background.png",
    size: 1024,
    scale: ADAPTIVE_SCALE,
    hasAlpha: false,
    stylesheet: "#arc, #sun { display: none; }",
  },
  {
    fileName: "adaptive-icon-foreground.png",
    size: 1024,
    scale: ADAPTIVE_SCALE,
    hasAlpha: true,
    stylesheet: "#background, #horizon-glow, #sun-glow { display: none; }",
  },
  {
    fileName: "adaptive-icon-monochrome.png",
    size: 1024,
    scale: 0.54,
    hasAlpha: true,
    stylesheet: `${SILHOUETTE_STYLESHEET}
      #arc path, #horizon-line, #sun-rays { stroke-width: 48; }
      #arc-elapsed { stroke-dasharray: 140 1000; stroke-dashoffset: -24; }
      #arc-remaining { stroke-dasharray: 1 101 1 101 1 101 1 101 1 101 1 1000; stroke-dashoffset: -24; }
    `,
  },
  {
    fileName: "notification-icon.png",
    size: 96,
    scale: 1.1,
    hasAlpha: true,
    // At 24 dp, strokes need a width of 2 dp, which leaves room for four dots.
    stylesheet: `${SILHOUETTE_STYLESHEET}
      #arc path, #horizon-line { stroke-width: 78; }
      #sun-rays { stroke-width: 60; }
      #arc-elapsed { stroke-dasharray: 96 1000; stroke-dashoffset: -40; }
      #arc-remaining { stroke-dasharray: 1 151 1 151 1 151 1 1000; stroke-dashoffset: -40; }
    `,
  },
  {
    fileName: "splash-icon.png",
    size: 1024,
    // Android 12 masks the splash image to a circle of two thirds of its width.
    scale: 0.54,
    hasAlpha: true,
    stylesheet: "#background { display: none; }",
  },
];

async function writeIcon(variant: IconVariant): Promise<void> {
  const { fileName, size, scale, hasAlpha } = variant;
  const offset = SOURCE_CENTER * (1 - scale);
  const stylesheet = `${variant.stylesheet}
    #artwork { transform: matrix(${scale}, 0, 0, ${scale}, ${offset}, ${offset}); }
  `;
  const image = sharp(SOURCE_PATH, { svg: { stylesheet } }).resize(size);
  await (hasAlpha ? image : image.removeAlpha())
    .png({ compressionLevel: 9, adaptiveFiltering: true })
    .toFile(join(ASSETS_DIRECTORY, fileName));
}

await Promise.all(ICON_VARIANTS.map(writeIcon));
