import fc from "fast-check";
import { afterEach, describe, expect, test, vi } from "vitest";

import { LANGUAGES, type Language } from "../settings/language";
import { listCities } from "./catalog";
import { searchCatalog } from "./catalogSearch";

function searchNames(query: string, language: Language = "en"): string[] {
  return searchCatalog(query, language).map((place) => place.name);
}

function searchCountries(query: string): string[] {
  return searchCatalog(query, "en").map((place) => place.country);
}

test("a result is a complete place in the requested language", () => {
  expect(searchCatalog("Munich", "de")).toEqual([
    {
      id: "2867714",
      name: "München",
      country: "Deutschland",
      lat: 48.14,
      lon: 11.58,
      tz: "Europe/Berlin",
      source: "catalog",
    },
  ]);
});

describe("matching", () => {
  test.each([
    ["case", "bERLIN", "Berlin"],
    ["a missing accent", "Sao Paulo", "São Paulo"],
    ["an extra accent", "Lóndon", "London"],
    ["decomposed input", "Bogota\u0301", "Bogotá"],
    ["ß as ss", "Strassburg", "Strasbourg"],
    ["ø as o", "Tromso", "Tromsø"],
    ["ø as oe", "Tromsoe", "Tromsø"],
    ["ł as l", "Lodz", "Łódź"],
    ["đ as d", "Đà Nẵng", "Da Nang"],
    ["dotless ı", "ıstanbul", "Istanbul"],
    ["dotted İ", "İzmir", "Izmir"],
    ["æ as ae", "Tel Aviv, Isræl", "Tel Aviv"],
    ["ü as ue", "Muenchen", "Munich"],
    ["ü as u", "Munchen", "Munich"],
    ["full-width letters", "Ｔｏｋｙｏ", "Tokyo"],
    ["half-width katakana", "ﾊﾟﾘ", "Paris"],
    ["hiragana for katakana", "ろんどん", "London"],
    ["ヴ for the B row", "ジュネーヴ", "Geneva"],
    ["the B row for ヴ", "ロバニエミ", "Rovaniemi"],
    ["a missing middle dot", "フォールドフランス", "Fort-de-France"],
    ["a hiragana reading", "とうきょう", "Tokyo"],
    ["a katakana reading", "オオサカ", "Osaka"],
    ["the suffix 市", "京都市", "Kyoto"],
    ["a missing apostrophe", "Xian", "Xi’an"],
    ["a straight apostrophe", "N'Djamena", "N’Djamena"],
    ["spaces for hyphens", "port au prince", "Port-au-Prince"],
    ["a missing space", "newyork", "New York"],
    ["extra spaces", "  new \u3000 york\n", "New York"],
    ["Saint for St.", "Saint Louis", "St. Louis"],
    ["St for Saint", "St Denis", "Saint-Denis"],
    ["a comma inside the name", "Washington, D.C.", "Washington, D.C."],
    ["a later word", "york", "New York"],
    ["several later words", "chi minh", "Ho Chi Minh City"],
    ["the Spanish name", "Nueva York", "New York"],
    ["the French name", "Le Caire", "Cairo"],
    ["the German name", "Mailand", "Milan"],
    ["the Japanese name", "北京", "Beijing"],
    ["the former name Bombay", "Bombay", "Mumbai"],
    ["the former name Saigon", "Saigon", "Ho Chi Minh City"],
    ["the former name Nur-Sultan", "Nur-Sultan", "Astana"],
  ])("accepts %s", (_, query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  test("St is still a prefix of other names", () => {
    expect(searchNames("St")).toContain("Stockholm");
  });

  test("the middle of a word does not match", () => {
    expect(searchNames("erlin")).toEqual([]);
  });

  test.each(["", "   ", ",", "-.'", ".*", "([\\", "🌅", "zzzz"])("%j has no results", (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  test("text after 100 characters is ignored", () => {
    expect(searchNames(`${"Oslo".padEnd(100)}zzzz`)).toEqual(["Oslo"]);
  });

  test.each(LANGUAGES)("every city is found by its %s name and country", (language) => {
    const missingCities = listCities().filter((city) => {
      const query = `${city.names[language]}, ${city.country.names[language]}`;
      return !searchCatalog(query, language).some((place) => place.id === city.id);
    });

    expect(missingCities.map((city) => city.names.en)).toEqual([]);
  });

  test("any text returns at most 20 distinct cities", () => {
    const queries = fc.oneof(fc.string({ maxLength: 3 }), fc.string({ unit: "binary" }));

    fc.assert(
      fc.property(queries, (query) => {
        const ids = searchCatalog(query, "en").map((place) => place.id);
        expect(ids).toEqual([...new Set(ids)].slice(0, 20));
      }),
      { seed: 1, numRuns: 1000 },
    );
  });
});

describe("ranking", () => {
  test("one character returns 20 cities", () => {
    expect(searchNames("s")).toHaveLength(20);
  });

  test("an exact match precedes a larger city with that prefix", () => {
    expect(searchNames("Porto").slice(0, 2)).toEqual(["Porto", "Porto Alegre"]);
  });

  test("prefix matches are ordered by population", () => {
    expect(searchNames("Par")).toEqual(["Paris", "Paramaribo"]);
  });

  test("a prefix of the displayed name precedes a larger city's name in another language", () => {
    expect(searchNames("Can").slice(0, 4)).toEqual(["Cancún", "Canberra", "Cannes", "Guangzhou"]);
  });

  test("a prefix precedes a larger city's later word", () => {
    expect(searchNames("Fran").slice(0, 2)).toEqual(["Frankfurt", "San Francisco"]);
  });
});

describe("countries and regions", () => {
  test.each([
    "London, Can",
    "London,Canada",
    "London Canada",
    "London，Kanada",
    "ロンドン、カナダ",
    "London, CA",
    "London, Ontario",
    "London, ON, Canada",
  ])("%s excludes London in the United Kingdom", (query) => {
    expect(searchCountries(query)).toEqual(["Canada"]);
  });

  test.each(["Paris, Fra", "Paris France", "Par, Fra", "Paris,"])("%s finds Paris", (query) => {
    expect(searchNames(query)).toEqual(["Paris"]);
  });

  test("names and countries of several words need no comma", () => {
    expect(searchCountries("San Jose Costa Rica")).toEqual(["Costa Rica"]);
  });

  test("a country's abbreviation filters", () => {
    expect(searchCountries("London UK")).toEqual(["United Kingdom"]);
  });

  test("a country without that city has no results", () => {
    expect(searchNames("Paris, Japan")).toEqual([]);
  });

  test("namesakes in one country carry their regions", () => {
    const regions = searchCatalog("Portland", "en").map((place) => place.region);

    expect(regions).toEqual(["Oregon", "Maine"]);
  });

  test.each(["Japan", "Japa", "Japón", "日本", "にほん"])("%s lists Japan's cities", (query) => {
    expect(searchNames(query).slice(0, 3)).toEqual(["Tokyo", "Yokohama", "Osaka"]);
  });

  test("a complete country name precedes a later word of a city name", () => {
    expect(searchNames("France")[0]).toBe("Paris");
  });

  test("a country's cities follow the city matches", () => {
    expect(searchNames("India").slice(0, 2)).toEqual(["Indianapolis", "Mumbai"]);
  });
});

describe("zone names that the platform rejects", () => {
  afterEach(() => {
    vi.restoreAllMocks();
  });

  async function importSearchRejectingZone(rejectedZone: string): Promise<typeof searchCatalog> {
    const RealDateTimeFormat = Intl.DateTimeFormat;
    function createFormatter(
      ...[locale, options]: Parameters<typeof Intl.DateTimeFormat>
    ): Intl.DateTimeFormat {
      if (options?.timeZone === rejectedZone) {
        throw new RangeError(`Invalid time zone specified: ${rejectedZone}`);
      }
      return new RealDateTimeFormat(locale, options);
    }
    vi.spyOn(Intl, "DateTimeFormat").mockImplementation(createFormatter);
    // A new module instance starts with an empty formatter cache.
    vi.resetModules();
    return (await import("./catalogSearch")).searchCatalog;
  }

  test("a city is listed when an alias of its zone is accepted", async () => {
    const search = await importSearchRejectingZone("Asia/Kolkata");

    expect(search("Kolkata", "en").map((place) => place.name)).toEqual(["Kolkata"]);
  });

  test("a city is hidden when its zone has no accepted name", async () => {
    const search = await importSearchRejectingZone("Europe/Paris");

    expect(search("Par", "en").map((place) => place.name)).toEqual(["Paramaribo"]);
  });

  test("hidden cities leave their rows to the next matches", async () => {
    const search = await importSearchRejectingZone("Asia/Shanghai");

    expect(search("s", "en")).toHaveLength(20);
  });
});
