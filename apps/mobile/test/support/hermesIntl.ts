const APIS_MISSING_IN_HERMES = [
  "DisplayNames",
  "DurationFormat",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];

for (const apiName of APIS_MISSING_IN_HERMES) {
  Reflect.deleteProperty(Intl, apiName);
}
