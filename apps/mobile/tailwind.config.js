const path = require("node:path");

const COLOR_TOKENS = [
  "background",
  "surface",
  "primary",
  "secondary",
  "divider",
  "accent",
  "accentBackground",
];
const SPACING_STEPS = [0, 0.5, 1, 1.5, 2, 2.5, 3, 3.5, 4, 5, 6, 8, 9, 10, 11, 12, 13, 14];

/** Font sizes are in rem and everything else is in px, so a larger rem enlarges only text. */
const createFontSize = (size, lineHeight) => [`${size / 16}rem`, `${lineHeight / 16}rem`];

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [path.join(__dirname, "src/**/*.tsx")],
  presets: [require("nativewind/preset")],
  theme: {
    // PaletteProvider sets these variables.
    colors: Object.fromEntries(COLOR_TOKENS.map((token) => [token, `var(--${token})`])),
    spacing: Object.fromEntries(SPACING_STEPS.map((step) => [step, `${step * 4}px`])),
    borderRadius: { control: "12px", card: "16px", sheet: "24px", full: "9999px" },
    maxWidth: { full: "100%", dialog: "400px", content: "640px" },
    fontSize: {
      caption: createFontSize(13, 18),
      detail: createFontSize(15, 21),
      body: createFontSize(17, 23),
      heading: createFontSize(19, 25),
      title: createFontSize(22, 30),
      // iOS misaligns a single-line input that has a line height.
      input: `${17 / 16}rem`,
    },
  },
};
