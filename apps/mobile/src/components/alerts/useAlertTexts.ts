import { type AlertRule, MINUTE_MS } from "@noonmark/domain";
import { useTranslation } from "react-i18next";

import { useLocale } from "../../contexts/LocaleContext";
import { useSetting } from "../../hooks/useSetting";

/** Returns a function that describes a rule's offset: "15 min before" or "At sunrise". */
export function useOffsetFormatter(): (rule: AlertRule) => string {
  const { t } = useTranslation("alerts");
  const { formatter } = useLocale();
  return ({ event, offsetMinutes }) => {
    if (offsetMinutes === 0) {
      return t(`offset.at.${event}`);
    }
    const duration = formatter.formatDuration(Math.abs(offsetMinutes) * MINUTE_MS);
    return t(offsetMinutes < 0 ? "offset.before" : "offset.after", { duration });
  };
}

/** Returns the value of the Alerts row in Settings. */
export function useAlertsSummary(): string {
  const { t } = useTranslation(["settings", "common"]);
  const formatOffset = useOffsetFormatter();
  const [rule, secondRule] = useSetting("alerts").filter(({ enabled }) => enabled);
  if (!rule) {
    return t("alerts.off");
  }
  if (secondRule) {
    return t("alerts.both");
  }
  const offset = formatOffset(rule);
  return rule.offsetMinutes === 0
    ? offset
    : t("alerts.one", { event: t(`common:${rule.event}`), offset });
}
