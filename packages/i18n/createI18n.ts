import type { Language } from "@noonmark/domain";
import { createInstance, type i18n } from "i18next";

import { MESSAGES } from "./resources";

/** Returns an instance that is ready at once, because all resources are bundled. */
export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    resources: MESSAGES,
    lng: language,
    fallbackLng: "en",
    defaultNS: "common",
    initAsync: false,
    // Text and notifications never interpret markup, so values need no escaping.
    interpolation: { escapeValue: false },
  });
  return instance;
}
