export const CITY_DATA_CREDITS = [
  { id: "openMeteo", name: "Open-Meteo", license: "CC BY 4.0", url: "https://open-meteo.com/" },
  { id: "geoNames", name: "GeoNames", license: "CC BY 4.0", url: "https://www.geonames.org/" },
] as const;

export const DATA_CREDITS = [
  ...CITY_DATA_CREDITS,
  { id: "cldr", name: "Unicode CLDR", license: "Unicode-3.0", url: "https://cldr.unicode.org/" },
  {
    id: "sunCalc",
    name: "SunCalc",
    license: "BSD-2-Clause",
    url: "https://github.com/mourner/suncalc",
  },
] as const;
