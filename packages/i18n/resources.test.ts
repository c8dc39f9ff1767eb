import { LANGUAGES, type Language } from "@noonmark/domain";
import { describe, expect, it } from "vitest";

import { MESSAGES } from "./resources";

type MessageTree = { [key: string]: string | MessageTree };
type MessageEntry = [key: string, message: string];

const UNTRANSLATED_LATIN_KEYS = [
  "common.appName",
  "format.hoursAndMinutes",
  "format.short.hours",
  "format.short.minutes",
  "format.short.seconds",
  "format.timeRange",
  "settings.alerts.one",
];

/** The keys whose correct translation equals the English message. */
const UNTRANSLATED_KEYS = {
  es: UNTRANSLATED_LATIN_KEYS,
  fr: [
    ...UNTRANSLATED_LATIN_KEYS,
    "details.chart.solstice",
    "details.source.destination",
    "format.spoken.minutes",
    "format.spoken.oneMinute",
    "places.title.destination",
    "settings.about.version",
  ],
  de: [
    ...UNTRANSLATED_LATIN_KEYS,
    "main.progress.styles.ring",
    "settings.about.version",
    "settings.countdown.title",
  ],
  ja: ["common.appName", "format.percent"],
};

function flattenMessages(tree: MessageTree, prefix = ""): MessageEntry[] {
  return Object.entries(tree).flatMap(([key, value]): MessageEntry[] =>
    typeof value === "string"
      ? [[`${prefix}${key}`, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function findKeys(language: Language, pattern: RegExp): string[] {
  return flattenMessages(MESSAGES[language])
    .filter(([, message]) => pattern.test(message))
    .map(([key]) => key);
}

function getMatchesByKey(language: Language, pattern: RegExp): Record<string, string[]> {
  return Object.fromEntries(
    flattenMessages(MESSAGES[language]).map(([key, message]) => [
      key,
      message.match(pattern) ?? [],
    ]),
  );
}

function listKeys(language: Language): Set<string> {
  return new Set(flattenMessages(MESSAGES[language]).map(([key]) => key));
}

function listPlaceholders(language: Language): Set<string> {
  return new Set(
    Object.entries(getMatchesByKey(language, /\{\{.*?\}\}/g)).flatMap(([key, placeholders]) =>
      placeholders.map((placeholder) => `${key} ${placeholder}`),
    ),
  );
}

describe.each(["es", "fr", "de", "ja"] as const)("%s translation", (language) => {
  it("has the English keys", () => {
    expect(listKeys(language)).toEqual(listKeys("en"));
  });

  it("has the English placeholders in each message", () => {
    expect(listPlaceholders(language)).toEqual(listPlaceholders("en"));
  });

  it("has the English tags in the same order in each message", () => {
    expect(getMatchesByKey(language, /<.*?>/g)).toEqual(getMatchesByKey("en", /<.*?>/g));
  });

  it("equals English only in the allowlisted keys", () => {
    const englishMessages = new Map(flattenMessages(MESSAGES.en));
    const untranslatedKeys = flattenMessages(MESSAGES[language])
      .filter(([key, message]) => message === englishMessages.get(key))
      .map(([key]) => key);

    expect(new Set(untranslatedKeys)).toEqual(new Set(UNTRANSLATED_KEYS[language]));
  });

  it("uses the typographic apostrophe", () => {
    expect(findKeys(language, /'/)).toEqual([]);
  });
});

describe.each(LANGUAGES)("%s messages", (language) => {
  it("has no empty message", () => {
    expect(findKeys(language, /^\s*$/)).toEqual([]);
  });

  it("has no U+202F, which the typeface lacks", () => {
    expect(findKeys(language, /\u202f/)).toEqual([]);
  });

  it.each(["solar", "lunar"] as const)("has 15 distinct %s facts", (kind) => {
    const facts = Object.values(MESSAGES[language].facts[kind]);

    expect(facts).toHaveLength(15);
    expect(new Set(facts).size).toBe(15);
  });

  it("limits the ring caption to 12 characters", () => {
    expect(MESSAGES[language].main.progress.ringCaption.length).toBeLessThanOrEqual(12);
  });

  it("limits each word of a theme name to 11 characters", () => {
    const words = Object.values(MESSAGES[language].settings.themes).join(" ").split(" ");

    expect(words.filter((word) => word.length > 11)).toEqual([]);
  });
});

describe("grammar and punctuation", () => {
  it.each(["es", "fr", "de"] as const)("has U+00A0 before a percent sign in %s", (language) => {
    expect(findKeys(language, /[^\u00a0]%/)).toEqual([]);
  });

  it("has U+00A0 before two-part punctuation in French", () => {
    expect(findKeys("fr", /[^\u00a0][:;?!»]|«[^\u00a0]/)).toEqual([]);
  });

  it("has no Spanish article before {{time}}, which is singular at 1:05 and plural at 2:05", () => {
    expect(findKeys("es", /\blas? \{\{time\}\}/)).toEqual([]);
  });

  it("has no Spanish period after {{time}}, which can end in p.m.", () => {
    expect(findKeys("es", /\{\{time\}\}\./)).toEqual([]);
  });

  it("has no French preposition that contracts or elides with {{city}}", () => {
    expect(findKeys("fr", /(^|\s)(à|de) \{\{city\}\}/)).toEqual([]);
  });
});
