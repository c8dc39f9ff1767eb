import { screen } from "@testing-library/react-native";
import { LinearGradient } from "expo-linear-gradient";

import { TEST_IDS } from "../../src/testing/testIds";

export type TestElement = ReturnType<typeof screen.getByTestId>;

/** Drawings are hidden from screen readers, and queries skip hidden elements by default. */
export const INCLUDE_HIDDEN = { includeHiddenElements: true };

export function readText(node: TestElement | string): string {
  return typeof node === "string" ? node : node.children.map(readText).join("");
}

export function readCountdown(): string {
  return readText(screen.getByTestId(TEST_IDS.main.countdown));
}

/** Returns the clock times below the ends of the arc, left first. */
export function readArcTimes(): string[] {
  return screen.queryAllByText(/^\d\d:\d\d$/).map(readText);
}

export function readArcLabel(): string {
  return screen.getByTestId(TEST_IDS.main.arc).props.accessibilityLabel;
}

export function countDots(state: "filled" | "current" | "empty"): number {
  return screen.queryAllByTestId(TEST_IDS.progress.dot(state), INCLUDE_HIDDEN).length;
}

export function listDots(): TestElement[] {
  return screen.getAllByTestId(/^progress\.dot\./, INCLUDE_HIDDEN);
}

/** Returns the gradient stops of the sky and the ground on Main, also under another screen. */
export function readSkyColors(): string[] {
  return screen
    .getByTestId(TEST_IDS.main.screen, INCLUDE_HIDDEN)
    .findAllByType(LinearGradient)
    .flatMap(({ props }) => props.colors);
}
