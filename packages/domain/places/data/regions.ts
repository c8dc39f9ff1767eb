// Codes are ISO 3166-2. docs/city-catalog.md describes the format.
// code|en|es|fr|de|ja|aliases
export const REGION_TABLE = `
US-OR|Oregon|Oregón|||オレゴン州
`;
