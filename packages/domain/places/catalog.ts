import type { Language } from "../settings/language";
import { AFRICA_TABLE } from "./data/africa";
import { AMERICAS_TABLE } from "./data/americas";
import { ASIA_TABLE } from "./data/asia";
import { COUNTRY_TABLE } from "./data/countries";
import { EUROPE_TABLE } from "./data/europe";
import { OCEANIA_TABLE } from "./data/oceania";
import { REGION_TABLE } from "./data/regions";
import { once } from "./once";
import type { Coordinates, Place } from "./place";

export type Named = {
  names: Record<Language, string>;
  /** Former names, local names and kana readings: searchable, never displayed. */
  aliases: string[];
};

/** A country or a region. `code` is its ISO 3166 code, such as US or US-OR. */
export type Area = Named & { code: string };

export type City = Named &
  Coordinates & {
    id: string;
    country: Area;
    region: Area | undefined;
    tz: string;
    population: number;
  };

function listLines(table: string): string[] {
  return table.trim().split("\n");
}

// Fields are read by index: without a JIT, array destructuring is slower.
function parseNames(fields: string[]): Named["names"] {
  const en = fields[0] ?? "";
  return { en, es: fields[1] || en, fr: fields[2] || en, de: fields[3] || en, ja: fields[4] ?? "" };
}

function parseArea(line: string): Area {
  const fields = line.split("|");
  return {
    code: fields[0] ?? "",
    names: parseNames(fields.slice(1)),
    aliases: fields[6]?.split(";") ?? [],
  };
}

export const getAreasByCode = once(() => {
  const areas = [COUNTRY_TABLE, REGION_TABLE].flatMap(listLines).map(parseArea);
  return new Map(areas.map((area) => [area.code, area]));
});

function getArea(code: string): Area {
  const area = getAreasByCode().get(code);
  if (!area) {
    throw new RangeError(`Area code "${code}" is missing from the country and region tables`);
  }
  return area;
}

function parseCity(line: string): City {
  const fields = line.split("|");
  const country = getArea(fields[1] ?? "");
  return {
    id: fields[0] ?? "",
    country,
    region: fields[2] ? getArea(`${country.code}-${fields[2]}`) : undefined,
    lat: Number(fields[3]),
    lon: Number(fields[4]),
    tz: fields[5] ?? "",
    population: Number(fields[6]),
    names: parseNames(fields.slice(7)),
    aliases: fields[12]?.split(";") ?? [],
  };
}

const listCityLines = once(() =>
  [AFRICA_TABLE, AMERICAS_TABLE, ASIA_TABLE, EUROPE_TABLE, OCEANIA_TABLE].flatMap(listLines),
);

export const listCities = once(() => listCityLines().map(parseCity));

/** Parses one line only, because a stored destination is localized at launch. */
export function findCity(id: string): City | undefined {
  const linePrefix = `${id}|`;
  const cityLine = listCityLines().find((line) => line.startsWith(linePrefix));
  return cityLine ? parseCity(cityLine) : undefined;
}

export function toPlace(city: City, language: Language): Place {
  return {
    id: city.id,
    name: city.names[language],
    country: city.country.names[language],
    ...(city.region && { region: city.region.names[language] }),
    lat: city.lat,
    lon: city.lon,
    tz: city.tz,
    source: "catalog",
  };
}
