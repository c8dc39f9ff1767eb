export type Coordinates = { lat: number; lon: number };

export type Place = Coordinates & {
  /** The GeoNames ID, shared by the catalog and the geocoder. */
  id: string;
  name: string;
  /** Display name; empty when the geocoder omits it. */
  country: string;
  /** First-level subdivision, used to tell apart cities with the same name and country. */
  region?: string;
  tz: string;
  source: "catalog" | "geocoder";
};

/** Rounds to two decimals: about 1 km, or 1.2 s of solar time. */
export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: Math.round(lat * 100) / 100, lon: Math.round(lon * 100) / 100 };
}
