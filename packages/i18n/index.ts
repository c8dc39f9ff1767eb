export type { TFunction } from "i18next";

export { createI18n } from "./createI18n";
export { createFormatter, type Formatter } from "./formatters/createFormatter";
export { LANGUAGE_NAMES, MESSAGES } from "./resources";
