import { expect, test } from "vitest";

import { formatUtcOffset, getUtcOffsetMinutes, isTimeZoneSupported } from "../day/timeZone";
import { type City, getAreasByCode, listCities } from "./catalog";

const cities = listCities();

function listEnglishNames(predicate: (city: City) => boolean): string[] {
  return cities.filter(predicate).map((city) => city.names.en);
}

// The 193 members of the United Nations and its 2 observers, by ISO 3166 code.
const STATE_CODES = `AD AE AF AG AL AM AO AR AT AU AZ BA BB BD BE BF BG BH BI BJ BN BO BR BS BT BW
  BY BZ CA CD CF CG CH CI CL CM CN CO CR CU CV CY CZ DE DJ DK DM DO DZ EC EE EG ER ES ET FI FJ FM
  FR GA GB GD GE GH GM GN GQ GR GT GW GY HN HR HT HU ID IE IL IN IQ IR IS IT JM JO JP KE KG KH KI
  KM KN KP KR KW KZ LA LB LC LI LK LR LS LT LU LV LY MA MC MD ME MG MH MK ML MM MN MR MT MU MV MW
  MX MY MZ NA NE NG NI NL NO NP NR NZ OM PA PE PG PH PK PL PS PT PW PY QA RO RS RU RW SA SB SC SD
  SE SG SI SK SL SM SN SO SR SS ST SV SY SZ TD TG TH TJ TL TM TN TO TR TT TV TZ UA UG US UY UZ VA
  VC VE VN VU WS YE ZA ZM ZW`.split(/\s+/);

test("the catalog has 600 to 650 cities", () => {
  expect(cities.length).toBeGreaterThanOrEqual(600);
  expect(cities.length).toBeLessThanOrEqual(650);
});

test("city IDs are unique", () => {
  expect(new Set(cities.map((city) => city.id)).size).toBe(cities.length);
});

test("every ID is numeric, as in GeoNames, except that of Lord Howe Island", () => {
  expect(listEnglishNames((city) => !/^\d+$/.test(city.id))).toEqual(["Lord Howe Island"]);
});

test("coordinates and populations are numbers in range", () => {
  const isValid = (city: City): boolean =>
    Math.abs(city.lat) <= 90 && Math.abs(city.lon) <= 180 && city.population >= 0;

  expect(listEnglishNames((city) => !isValid(city))).toEqual([]);
});

test("every time zone is supported", () => {
  expect(listEnglishNames((city) => !isTimeZoneSupported(city.tz))).toEqual([]);
});

test("every zone's offset is within 4 hours of the solar time at the city's longitude", () => {
  const isImplausible = (city: City): boolean => {
    const offsetMinutes = getUtcOffsetMinutes(Date.parse("2025-01-15T12:00:00Z"), city.tz);
    const differenceMinutes = Math.abs(offsetMinutes - city.lon * 4) % 1440;
    return Math.min(differenceMinutes, 1440 - differenceMinutes) > 240;
  };

  expect(listEnglishNames(isImplausible)).toEqual([]);
});

test.each(["2025-01-15T12:00:00Z", "2025-07-15T12:00:00Z"])(
  "every UTC offset of the time zone database has a city at %s",
  (instant) => {
    const getOffset = (zone: string): string =>
      formatUtcOffset(getUtcOffsetMinutes(Date.parse(instant), zone));
    const catalogOffsets = new Set(cities.map((city) => getOffset(city.tz)));
    // Node lists only the zones of inhabited locations, without Etc/GMT+12.
    const zones = Intl.supportedValuesOf("timeZone");

    expect(zones.filter((zone) => !catalogOffsets.has(getOffset(zone)))).toEqual([]);
  },
);

test("every state has a city", () => {
  const countryCodes = new Set(cities.map((city) => city.country.code));

  expect(STATE_CODES.filter((code) => countryCodes.has(code))).toHaveLength(195);
});

test.each([
  "Abuja",
  "Astana",
  "Belmopan",
  "Bern",
  "Brasília",
  "Canberra",
  "Dodoma",
  "Gitega",
  "Naypyidaw",
  "Ngerulmud",
  "Ottawa",
  "Sri Jayewardenepura Kotte",
  "Sucre",
  "Yamoussoukro",
])("the capital %s is listed although it is not its country's largest city", (name) => {
  expect(listEnglishNames((city) => city.names.en === name)).toEqual([name]);
});

test.each([
  ["Apia", "Pacific/Apia"],
  ["Berlin", "Europe/Berlin"],
  ["Fernando de Noronha", "America/Noronha"],
  ["Kathmandu", "Asia/Kathmandu"],
  ["Kolkata", "Asia/Kolkata"],
  ["Longyearbyen", "Arctic/Longyearbyen"],
  ["Miami", "America/New_York"],
  ["Milan", "Europe/Rome"],
  ["Reykjavik", "Atlantic/Reykjavik"],
  ["Seattle", "America/Los_Angeles"],
  ["Sydney", "Australia/Sydney"],
  ["Tromsø", "Europe/Oslo"],
])("%s is in %s", (name, expectedZone) => {
  expect(cities.find((city) => city.names.en === name)?.tz).toBe(expectedZone);
});

test("districts and former names are not displayed as cities", () => {
  const names = ["Amoy", "Brooklyn", "Islington", "Kowloon", "Nur-Sultan", "Queens", "Soweto"];

  expect(listEnglishNames((city) => names.includes(city.names.en))).toEqual([]);
});

test("every city, country and region has a Japanese name in kanji or kana", () => {
  const japaneseText = /^[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}]+(D\.C\.)?$/u;
  const names = [...cities, ...getAreasByCode().values()].map((item) => item.names.ja);

  expect(names.filter((name) => !japaneseText.test(name))).toEqual([]);
});

test("no Japanese city name has an administrative suffix", () => {
  expect(listEnglishNames((city) => /[市区県府]$|東京都/.test(city.names.ja))).toEqual([]);
});

test("English, Spanish, French and German names are in Latin script", () => {
  const names = [...cities, ...getAreasByCode().values()].flatMap(({ names: { en, es, fr, de } }) =>
    [en, es, fr, de].map((name) => name.normalize("NFC")),
  );

  expect(names.filter((name) => !/^\p{sc=Latin}[\p{sc=Latin} ’.,&()-]*$/u.test(name))).toEqual([]);
});

test("every Japanese city has a kana reading", () => {
  const hasReading = (city: City): boolean =>
    [city.names.ja, ...city.aliases].some((name) => /^\p{sc=Hiragana}+$/u.test(name));

  expect(listEnglishNames((city) => city.country.code === "JP" && !hasReading(city))).toEqual([]);
});

test("name, country and region identify one city", () => {
  const labels = cities.map((city) => [city.names.en, city.country.code, city.region?.code].join());

  expect(new Set(labels).size).toBe(cities.length);
});

test("every country and region is used by a city", () => {
  const usedAreas = new Set(cities.flatMap((city) => [city.country, city.region]));

  expect([...getAreasByCode().values()].filter((area) => !usedAreas.has(area))).toEqual([]);
});
