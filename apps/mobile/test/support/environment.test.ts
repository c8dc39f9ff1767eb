import { expect, test } from "vitest";

test("the process runs in Santiago or Lord Howe", () => {
  const januaryOffsetMinutes = new Date("2027-01-10T12:00:00Z").getTimezoneOffset();

  expect([180, -660]).toContain(januaryOffsetMinutes);
});

test("Intl has only the constructors that Hermes provides", () => {
  const constructorNames = Object.getOwnPropertyNames(Intl).filter((name) => /^[A-Z]/.test(name));

  expect(constructorNames.sort()).toEqual(["Collator", "DateTimeFormat", "NumberFormat"]);
});
