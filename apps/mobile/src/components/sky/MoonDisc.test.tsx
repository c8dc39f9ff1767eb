import { expect, test } from "vitest";

import { getMoonLitPath } from "./MoonDisc";

// Sweep flag 1 is clockwise: downward on the right, and upward on the left.
test.each([
  { name: "new moon", illumination: 0, litSide: "right", arcs: "A10 10 0 0 1 0 10A10 10 0 0 0" },
  {
    name: "right crescent",
    illumination: 0.25,
    litSide: "right",
    arcs: "A10 10 0 0 1 0 10A5 10 0 0 0",
  },
  { name: "right half", illumination: 0.5, litSide: "right", arcs: "A10 10 0 0 1 0 10A0 10 0 0 0" },
  {
    name: "right gibbous moon",
    illumination: 0.75,
    litSide: "right",
    arcs: "A10 10 0 0 1 0 10A5 10 0 0 1",
  },
  { name: "full moon", illumination: 1, litSide: "right", arcs: "A10 10 0 0 1 0 10A10 10 0 0 1" },
  {
    name: "left gibbous moon",
    illumination: 0.75,
    litSide: "left",
    arcs: "A10 10 0 0 0 0 10A5 10 0 0 0",
  },
  {
    name: "left crescent",
    illumination: 0.25,
    litSide: "left",
    arcs: "A10 10 0 0 0 0 10A5 10 0 0 1",
  },
] as const)("getMoonLitPath outlines a $name", ({ illumination, litSide, arcs }) => {
  expect(getMoonLitPath({ illumination, litSide }, 10)).toBe(`M0 -10${arcs} 0 -10Z`);
});
