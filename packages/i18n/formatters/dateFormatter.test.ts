import { describe, expect, it } from "vitest";

import { createDateFormatter } from "./dateFormatter";

const MARCH_22_MS = Date.parse("2027-03-22T12:00Z");

describe("formatDate", () => {
  it.each([
    ["en", "22 March"],
    ["es", "22 de marzo"],
    ["fr", "22 mars"],
    ["de", "22. März"],
    ["ja", "3月22日"],
  ] as const)("formats the day and month in %s", (language, expected) => {
    const { formatDate } = createDateFormatter(language, ["it-IT"]);

    expect(formatDate(MARCH_22_MS, "UTC", "dayAndMonth")).toBe(expected);
  });

  it.each([
    [["en-US"], "March 22"],
    [["en_US"], "March 22"],
    [["en-Latn-US"], "March 22"],
    [["en-US-u-ca-japanese"], "March 22"],
    [["de-DE", "en-US"], "March 22"],
    [["en-AU", "en-US"], "22 March"],
    [["en-150"], "22 March"],
    [["en"], "22 March"],
    [[], "22 March"],
  ])("orders an English date for the device tags %j", (languageTags, expected) => {
    const { formatDate } = createDateFormatter("en", languageTags);

    expect(formatDate(MARCH_22_MS, "UTC", "dayAndMonth")).toBe(expected);
  });

  it("uses regional month names", () => {
    const { formatDate } = createDateFormatter("de", ["de-AT"]);

    expect(formatDate(Date.parse("2027-01-10T12:00Z"), "UTC", "dayAndMonth")).toBe("10. Jänner");
  });

  it.each([
    ["weekdayAndDate", "Monday, March 22"],
    ["dateWithYear", "Mon, Mar 22, 2027"],
    ["weekday", "Mon"],
    ["monthInitial", "M"],
  ] as const)("formats the %s style", (style, expected) => {
    expect(createDateFormatter("en", ["en-US"]).formatDate(MARCH_22_MS, "UTC", style)).toBe(
      expected,
    );
  });

  it("uses the civil date of each time zone", () => {
    const { formatDate } = createDateFormatter("en", []);
    const epochMs = Date.parse("2027-03-22T10:30Z");

    expect(formatDate(epochMs, "Pacific/Kiritimati", "dayAndMonth")).toBe("23 March");
    expect(formatDate(epochMs, "Pacific/Pago_Pago", "dayAndMonth")).toBe("21 March");
  });

  it.each([
    ["2027-03-01", "dayAndMonth", "1er mars"],
    ["2027-03-01", "weekdayAndDate", "Lundi 1er mars"],
    ["2031-03-01", "dateWithYear", "Sam. 1er mars 2031"],
    ["2027-03-11", "dayAndMonth", "11 mars"],
    ["2027-03-21", "dayAndMonth", "21 mars"],
  ] as const)("uses a French ordinal only for day 1: %s as %s", (date, style, expected) => {
    expect(createDateFormatter("fr", []).formatDate(Date.parse(date), "UTC", style)).toBe(expected);
  });
});
