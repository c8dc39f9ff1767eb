import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { LinkRow } from "../common/Rows";
import { ScreenLayout } from "../common/ScreenLayout";
import licenses from "./licenses.json";

function LicenseRow({ packages, license, text }: (typeof licenses)[number]): ReactElement {
  const [firstPackage = "", ...otherPackages] = packages;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <LinkRow
        title={firstPackage}
        description={[license, otherPackages.join(", ")].filter(Boolean).join(" · ") || undefined}
        glyph={isExpanded ? ChevronUp : ChevronDown}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <AppText size="caption" tone="secondary" className="pb-4">
          {text}
        </AppText>
      )}
    </View>
  );
}

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation("settings");
  return (
    <ScreenLayout title={t("about.licenses")}>
      <Card>
        {licenses.map((entry) => (
          <LicenseRow key={entry.packages.join()} {...entry} />
        ))}
      </Card>
    </ScreenLayout>
  );
}
