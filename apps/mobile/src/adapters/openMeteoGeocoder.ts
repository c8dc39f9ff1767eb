import { type Language, matchesQualifier, type Place, splitQuery } from "@noonmark/domain";
import type { Geocoder } from "@noonmark/platform";
import axios from "axios";
import { z } from "zod/v3";

const SEARCH_URL = "https://geocoding-api.open-meteo.com/v1/search";
const TIMEOUT_MS = 5000;
const RESULT_COUNT = 10;
const MAX_CACHE_SIZE = 50;

// The service omits `results` when nothing matches, and omits every empty string and zero.
const bodySchema = z.object({
  results: z.array(z.unknown()).default([]),
  error: z.literal(false).optional(),
});

const cityRowSchema = z.object({
  id: z.number().int(),
  name: z.string().min(1),
  latitude: z.number().min(-90).max(90).default(0),
  longitude: z.number().min(-180).max(180).default(0),
  timezone: z.string().min(1),
  // PPL* marks populated places. Other codes are countries, airports, mountains and parks.
  feature_code: z.string().startsWith("PPL").optional(),
  country: z.string().default(""),
  country_code: z.string().default(""),
  admin1: z.string().default(""),
});

type CityRow = z.infer<typeof cityRowSchema>;

function parseCityRows(body: unknown): CityRow[] {
  return bodySchema.parse(body).results.flatMap((row) => cityRowSchema.safeParse(row).data ?? []);
}

function matchesQualifiers(row: CityRow, qualifiers: string[]): boolean {
  const city = { countryCode: row.country_code, areaNames: [row.country, row.admin1] };
  return qualifiers.every((qualifier) => matchesQualifier(city, qualifier));
}

function toPlace(row: CityRow): Place {
  return {
    id: String(row.id),
    name: row.name,
    country: row.country,
    ...(row.admin1 && { region: row.admin1 }),
    lat: row.latitude,
    lon: row.longitude,
    tz: row.timezone,
    source: "geocoder",
  };
}

/** `baseUrl` is the full URL of the search endpoint. */
export function createOpenMeteoGeocoder(baseUrl: string = SEARCH_URL): Geocoder {
  const cache = new Map<string, CityRow[]>();

  async function fetchCityRows(
    name: string,
    language: Language,
    signal: AbortSignal,
  ): Promise<CityRow[]> {
    const cacheKey = `${language}:${name}`;
    const cachedRows = cache.get(cacheKey);
    // An aborted search goes on to axios, which rejects it without a request.
    if (cachedRows && !signal.aborted) {
      return cachedRows;
    }
    const response = await axios.get<unknown>(baseUrl, {
      params: { name, count: RESULT_COUNT, language, format: "json" },
      timeout: TIMEOUT_MS,
      signal,
      validateStatus: (status) => status === 200,
    });
    const rows = parseCityRows(response.data);
    const [oldestKey] = cache.keys();
    if (oldestKey !== undefined && cache.size >= MAX_CACHE_SIZE) {
      cache.delete(oldestKey);
    }
    cache.set(cacheKey, rows);
    return rows;
  }

  return {
    async search(query, language, signal) {
      const { name, qualifiers } = splitQuery(query);
      if (name === "") {
        return [];
      }
      const rows = await fetchCityRows([name, ...qualifiers].join(", "), language, signal);
      if (rows.length > 0 || qualifiers.length === 0) {
        return rows.map(toPlace);
      }
      // The service accepts only a complete country or region after the comma, not "Paris, Fra".
      const unfilteredRows = await fetchCityRows(name, language, signal);
      return unfilteredRows.filter((row) => matchesQualifiers(row, qualifiers)).map(toPlace);
    },
  };
}
