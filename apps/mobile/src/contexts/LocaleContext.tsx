import { type Language, resolveLanguage } from "@noonmark/domain";
import { createFormatter, createI18n, type Formatter } from "@noonmark/i18n";
import { createContext, type ReactElement, type ReactNode, useMemo } from "react";
import { I18nextProvider } from "react-i18next";

import { useObservable } from "../hooks/useObservable";
import { useRequiredContext } from "../hooks/useRequiredContext";
import { useSetting } from "../hooks/useSetting";
import { useServices } from "./ServicesContext";

type AppLocale = { language: Language; formatter: Formatter };

const LocaleContext = createContext<AppLocale | null>(null);

export function LocaleProvider({ children }: { children: ReactNode }): ReactElement {
  const { languageTags, uses24HourClock } = useObservable(useServices().clockStore.locale);
  const language = resolveLanguage(useSetting("language"), languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const locale = useMemo(
    () => ({
      language,
      formatter: createFormatter(i18n, { language, languageTags, uses24HourClock }),
    }),
    [i18n, language, languageTags, uses24HourClock],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <LocaleContext value={locale}>{children}</LocaleContext>
    </I18nextProvider>
  );
}

export function useLocale(): AppLocale {
  return useRequiredContext(LocaleContext, "LocaleContext");
}
