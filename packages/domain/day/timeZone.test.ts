import { afterEach, describe, expect, test, vi } from "vitest";

import {
  formatUtcOffset,
  getCivilDate,
  getUtcOffsetMinutes,
  isTimeZoneSupported,
} from "./timeZone";

const JANUARY_MS = Date.parse("2027-01-10T12:00Z");

const { DateTimeFormat } = Intl;

/** Returns the module with an empty formatter cache and an Intl that throws for `rejectedNames`. */
function importWithRejectedNames(rejectedNames: string[]): Promise<typeof import("./timeZone")> {
  function createFormatter(
    locale?: Intl.LocalesArgument,
    options?: Intl.DateTimeFormatOptions,
  ): Intl.DateTimeFormat {
    if (rejectedNames.includes(String(options?.timeZone))) {
      throw new RangeError(`Invalid time zone specified: ${options?.timeZone}`);
    }
    return new DateTimeFormat(locale, options);
  }
  vi.spyOn(Intl, "DateTimeFormat").mockImplementation(createFormatter);
  vi.resetModules();
  return import("./timeZone");
}

afterEach(() => {
  vi.restoreAllMocks();
  vi.resetModules();
});

describe("getUtcOffsetMinutes", () => {
  test.each([
    ["Asia/Kathmandu", 345],
    ["America/St_Johns", -210],
    ["Pacific/Kiritimati", 840],
    ["Pacific/Pago_Pago", -660],
  ])("returns the January offset of %s", (timeZone, expected) => {
    expect(getUtcOffsetMinutes(JANUARY_MS, timeZone)).toBe(expected);
  });

  test("changes at the instant of a DST transition", () => {
    const transitionMs = Date.parse("2027-03-28T01:00Z");

    expect(getUtcOffsetMinutes(transitionMs - 1, "Europe/Berlin")).toBe(60);
    expect(getUtcOffsetMinutes(transitionMs, "Europe/Berlin")).toBe(120);
  });

  test("is correct in the first hour of the day, which Intl can print as 24", () => {
    expect(getUtcOffsetMinutes(Date.parse("2027-01-10T00:30+09:00"), "Asia/Tokyo")).toBe(540);
  });

  test("names an unsupported zone in its error", () => {
    expect(() => getUtcOffsetMinutes(JANUARY_MS, "Mars/Olympus")).toThrow(
      'Unsupported timeZone "Mars/Olympus"',
    );
  });

  test("constructs one formatter per zone", async () => {
    const { getUtcOffsetMinutes } = await importWithRejectedNames([]);

    getUtcOffsetMinutes(JANUARY_MS, "Africa/Nairobi");
    getUtcOffsetMinutes(JANUARY_MS + 1, "Africa/Nairobi");

    expect(Intl.DateTimeFormat).toHaveBeenCalledTimes(1);
  });
});

describe("when Intl rejects a zone name", () => {
  test.each([
    ["Asia/Kolkata", 330],
    ["Asia/Katmandu", 345],
    ["Europe/Kyiv", 120],
    ["America/Ciudad_Juarez", -420],
  ])("the alias of %s gives its offset", async (timeZone, expected) => {
    const { getUtcOffsetMinutes } = await importWithRejectedNames([timeZone]);

    expect(getUtcOffsetMinutes(JANUARY_MS, timeZone)).toBe(expected);
  });

  test("the zone is supported through its alias", async () => {
    const { isTimeZoneSupported } = await importWithRejectedNames(["Asia/Ho_Chi_Minh"]);

    expect(isTimeZoneSupported("Asia/Ho_Chi_Minh")).toBe(true);
  });

  test("the zone is unsupported when its alias is rejected too", async () => {
    const { isTimeZoneSupported } = await importWithRejectedNames(["Asia/Yangon", "Asia/Rangoon"]);

    expect(isTimeZoneSupported("Asia/Yangon")).toBe(false);
  });
});

test.each(["", "Mars/Olympus"])("isTimeZoneSupported rejects '%s'", (timeZone) => {
  expect(isTimeZoneSupported(timeZone)).toBe(false);
});

test.each([
  ["Pacific/Kiritimati", "2028-01-01"],
  ["UTC", "2027-12-31"],
  ["Pacific/Pago_Pago", "2027-12-30"],
])("getCivilDate returns the date in %s", (timeZone, expected) => {
  expect(getCivilDate(Date.parse("2027-12-31T10:30Z"), timeZone)).toBe(expected);
});

test.each([
  [0, "UTC"],
  [540, "UTC+9"],
  [345, "UTC+5:45"],
  [-210, "UTC−3:30"],
  [-660, "UTC−11"],
])("formatUtcOffset formats %i minutes as %s", (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
