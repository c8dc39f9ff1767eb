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

function parseTable(table: string): string[][] {
  return table
    .trim()
    .split("\n")
    .map((line) => line.split("|"));
}

function parseNames([en = "", es, fr, de, ja = "", aliases]: string[]): Named {
  return {
    names: { en, es: es || en, fr: fr || en, de: de || en, ja },
    aliases: aliases ? aliases.split(";") : [],
  };
}

function parseArea([code = "", ...nameFields]: string[]): Area {
  return { code, ...parseNames(nameFields) };
}

export const getAreasByCode = once(() => {
  const areas = [COUNTRY_TABLE, REGION_TABLE].flatMap(parseTable).map(parseArea);
  return new Map(areas.map((area) => [area.code, area]));
});

function getArea(code: string): Area {
  const area = getAreasByCode().get(code);
  if (!area) {
    throw new RangeError(`Area code "${code}" is missing from the country and region tables`);
  }
  return area;
}

function parseCity(fields: string[]): City {
  const [id = "", countryCode = "", regionCode, lat, lon, tz = "", population] = fields;
  const { names, aliases } = parseNames(fields.slice(7));
  return {
    id,
    names,
    aliases,
    country: getArea(countryCode),
    region: regionCode ? getArea(`${countryCode}-${regionCode}`) : undefined,
    lat: Number(lat),
    lon: Number(lon),
    tz,
    population: Number(population),
  };
}

export const listCities = once(() =>
  [AFRICA_TABLE, AMERICAS_TABLE, ASIA_TABLE, EUROPE_TABLE, OCEANIA_TABLE]
    .flatMap(parseTable)
    .map(parseCity),
);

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
