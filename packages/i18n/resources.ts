import type { Language } from "@noonmark/domain";

import { de } from "./locales/de";
import { en } from "./locales/en";
import { es } from "./locales/es";
import { fr } from "./locales/fr";
import { ja } from "./locales/ja";

/** English defines the keys: a key that another language lacks is a type error. */
export type Messages = typeof en;

export const MESSAGES: Record<Language, Messages> = { en, es, fr, de, ja };

/** Each language in its own words, so that it can be found from any other language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  ja: "日本語",
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: Messages;
  }
}
