import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

import { LANGUAGES, THEME_IDS } from "@noonmark/domain";
import { expect, test } from "vitest";

import { TEST_IDS } from "../../src/testing/testIds";

const FLOW_DIRECTORY = fileURLToPath(new URL("../../.maestro", import.meta.url));
/** The arguments of the registry's functions. "*" ends a pattern for any place ID. */
const ID_ARGUMENTS = [...THEME_IDS, ...LANGUAGES, "sunrise", "sunset", "*"];

/** Returns the literal values of `id` selectors and of `*_ID` subflow parameters. */
function listFlowIds(): string[] {
  return readdirSync(FLOW_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((path) => path.endsWith(".yaml"))
    .map((path) => readFileSync(join(FLOW_DIRECTORY, path), "utf8"))
    .flatMap((flow) => flow.match(/(?<=(?:\bid|_ID): "?)[^\s"$]+/g) ?? []);
}

test("every ID in the Maestro flows is in the registry", () => {
  const registeredIds = Object.values(TEST_IDS)
    .flatMap((group) => Object.values<string | ((argument: string) => string)>(group))
    .flatMap((entry) => (typeof entry === "string" ? entry : ID_ARGUMENTS.map(entry)));

  const flowIds = listFlowIds();

  expect(flowIds).toContain("onboarding.continue");
  expect(flowIds.filter((id) => !registeredIds.includes(id))).toEqual([]);
});
