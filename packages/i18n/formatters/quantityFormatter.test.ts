import type { Language } from "@noonmark/domain";
import { afterAll, beforeAll, describe, expect, it, vi } from "vitest";

import { createI18n } from "../createI18n";
import { createQuantityFormatter, type QuantityFormatter } from "./quantityFormatter";

function createTestFormatter(language: Language): QuantityFormatter {
  return createQuantityFormatter(createI18n(language).getFixedT(language, "format"));
}

// Hermes lacks Intl.PluralRules.
beforeAll(() => {
  vi.stubGlobal("Intl", Object.create(Intl, { PluralRules: { value: undefined } }));
});

afterAll(() => {
  vi.unstubAllGlobals();
});

describe("formatDuration", () => {
  it.each([
    [0, "0 min"],
    [29_999, "0 min"],
    [30_000, "1 min"],
    [3_569_999, "59 min"],
    [3_570_000, "1 h"],
    [8_040_000, "2 h 14 min"],
    [90_000_000, "25 h"],
  ])("formats %i ms as %s", (durationMs, expected) => {
    expect(createTestFormatter("en").formatDuration(durationMs)).toBe(expected);
  });

  it("joins Japanese units without spaces", () => {
    expect(createTestFormatter("ja").formatDuration(8_040_000)).toBe("2時間14分");
  });
});

describe("formatPreciseDuration", () => {
  it.each([
    ["en", 1_400, "1 s"],
    ["en", 59_499, "59 s"],
    ["en", 59_500, "1 min"],
    ["en", 170_000, "3 min"],
    ["ja", 42_000, "42秒"],
  ] as const)("in %s formats %i ms as %s", (language, durationMs, expected) => {
    expect(createTestFormatter(language).formatPreciseDuration(durationMs)).toBe(expected);
  });
});

describe("formatSpokenDuration", () => {
  it.each([
    ["en", ["1 minute", "1 hour", "1 hour 1 minute", "2 hours 14 minutes"]],
    ["es", ["1 minuto", "1 hora", "1 hora 1 minuto", "2 horas 14 minutos"]],
    ["fr", ["1 minute", "1 heure", "1 heure 1 minute", "2 heures 14 minutes"]],
    ["de", ["1 Minute", "1 Stunde", "1 Stunde 1 Minute", "2 Stunden 14 Minuten"]],
    ["ja", ["1分", "1時間", "1時間1分", "2時間14分"]],
  ] as const)("selects singular and plural units in %s", (language, expected) => {
    const { formatSpokenDuration } = createTestFormatter(language);

    expect([60_000, 3_600_000, 3_660_000, 8_040_000].map(formatSpokenDuration)).toEqual(expected);
  });
});

describe("formatPercent", () => {
  it.each([
    ["en", "62%"],
    ["es", "62\u00a0%"],
    ["fr", "62\u00a0%"],
    ["de", "62\u00a0%"],
    ["ja", "62%"],
  ] as const)("formats a percentage in %s", (language, expected) => {
    expect(createTestFormatter(language).formatPercent(62)).toBe(expected);
  });
});
