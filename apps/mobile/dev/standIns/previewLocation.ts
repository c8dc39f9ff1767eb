import {
  type Coordinates,
  findLargestCityInTimeZone,
  findNearestCity,
  getUtcOffsetMinutes,
  type Place,
} from "@noonmark/domain";
import type { Geocoder, LocationProvider } from "@noonmark/platform";

import { createOpenMeteoGeocoder } from "../../src/adapters/openMeteoGeocoder";
import type { PreviewParameters } from "../previewParameters";

const GEOCODER_LATENCY_MS = 400;
const DEFAULT_LATITUDE = 50;

/** Towns that the catalog lacks, so that online results can be told from built-in ones. */
const GEOCODER_ROWS: Place[] = (
  [
    ["3171457", "Parma", "Emilia-Romagna", "Italy", 44.8, 10.33, "Europe/Rome"],
    ["4717560", "Paris", "Texas", "United States", 33.66, -95.56, "America/Chicago"],
    ["4647963", "Paris", "Tennessee", "United States", 36.3, -88.33, "America/Chicago"],
    ["2657928", "Zermatt", "Valais", "Switzerland", 46.02, 7.75, "Europe/Zurich"],
  ] as const
).map(([id, name, region, country, lat, lon, tz]) => ({
  id,
  name,
  region,
  country,
  lat,
  lon,
  tz,
  source: "geocoder",
}));

function findCityForTimeZone(timeZone: string): Coordinates {
  // The sun moves one degree of longitude in four minutes.
  const lon = getUtcOffsetMinutes(Date.now(), timeZone) / 4;
  return (
    findLargestCityInTimeZone(timeZone, "en") ??
    findNearestCity({ lat: DEFAULT_LATITUDE, lon }, "en")
  );
}

export function createPreviewLocation(parameters: PreviewParameters): LocationProvider {
  const permission = parameters.location === "denied" ? "denied" : "granted";
  const position = parameters.position ?? findCityForTimeZone(parameters.timeZone);
  const neverAnswers = parameters.location === "timeout";
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getLastPosition: async () => (neverAnswers ? null : position),
    getCurrentPosition: () => (neverAnswers ? new Promise(() => {}) : Promise.resolve(position)),
  };
}

export function createPreviewGeocoder({ geocoder }: PreviewParameters): Geocoder {
  if (geocoder === "live") {
    return createOpenMeteoGeocoder();
  }
  return {
    async search(query) {
      if (geocoder === "offline") {
        throw new Error("The preview was started with geocoder=offline");
      }
      if (geocoder === "timeout") {
        return new Promise(() => {});
      }
      await new Promise((resolve) => setTimeout(resolve, GEOCODER_LATENCY_MS));
      return GEOCODER_ROWS.filter(({ name }) => name.toLowerCase().startsWith(query.toLowerCase()));
    },
  };
}
