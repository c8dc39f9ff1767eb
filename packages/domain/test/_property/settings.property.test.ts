import fc from "fast-check";
import { expect, test } from "vitest";

import { parseSettings, parseStoredSettings } from "../../settings/parseSettings";
import { DEFAULT_SETTINGS } from "../../settings/settings";
import { CUSTOM_SETTINGS } from "../customSettings";
import version1Record from "../fixtures/settings_v1.json";
import { assertProperty } from "./arbitraries";

const jsonValueArbitrary = fc.jsonValue({ maxDepth: 2 });

/** Generates `record` with one of its fields replaced by any JSON value. */
function createCorruptionArbitrary(record: object): fc.Arbitrary<{ key: string; json: string }> {
  const keys = Object.keys(record).filter((key) => key !== "schemaVersion");
  return fc
    .tuple(fc.constantFrom(...keys), jsonValueArbitrary)
    .map(([key, value]) => ({ key, json: JSON.stringify({ ...record, [key]: value }) }));
}

const storedTextArbitrary = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.json({ maxDepth: 2 }),
  fc.nat(600).map((length) => JSON.stringify(CUSTOM_SETTINGS).slice(0, length)),
  createCorruptionArbitrary(CUSTOM_SETTINGS).map(({ json }) => json),
  createCorruptionArbitrary(version1Record).map(({ json }) => json),
);

test("parseSettings returns every field for any stored text", () => {
  assertProperty(
    fc.property(storedTextArbitrary, (storedText) => {
      expect(Object.keys(parseSettings(storedText))).toEqual(Object.keys(DEFAULT_SETTINGS));
    }),
    500,
  );
});

test("writing the parsed record and reading it again changes no setting", () => {
  assertProperty(
    fc.property(storedTextArbitrary, (storedText) => {
      const { settings, record } = parseStoredSettings(storedText);

      expect(parseSettings(JSON.stringify(record))).toEqual(settings);
    }),
    500,
  );
});

test("one invalid field never resets another", () => {
  assertProperty(
    fc.property(createCorruptionArbitrary(CUSTOM_SETTINGS), ({ key, json }) => {
      expect({ ...parseSettings(json), [key]: null }).toEqual({ ...CUSTOM_SETTINGS, [key]: null });
    }),
    500,
  );
});

test("one invalid version 1 field changes at most one migrated setting", () => {
  const intactSettings = parseSettings(JSON.stringify(version1Record));
  assertProperty(
    fc.property(createCorruptionArbitrary(version1Record), ({ json }) => {
      const changedEntries = Object.entries(parseSettings(json)).filter(
        ([key, value]) => JSON.stringify(value) !== JSON.stringify(intactSettings[key]),
      );

      expect(changedEntries.length).toBeLessThanOrEqual(1);
    }),
    300,
  );
});
