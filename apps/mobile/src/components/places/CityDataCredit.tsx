import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useServices } from "../../contexts/ServicesContext";
import { CITY_DATA_CREDITS } from "../about/dataCredits";
import { AppText } from "../common/AppText";
import { Touchable } from "../common/Touchable";

/** Both licenses require a link next to the data. */
export function CityDataCredit(): ReactElement {
  const { t } = useTranslation("places");
  const { shell } = useServices().adapters;
  return (
    <View className="-mt-2 flex-row flex-wrap items-center justify-center gap-x-2">
      <AppText size="caption" tone="secondary" className="max-w-full">
        {t("credit")}
      </AppText>
      {CITY_DATA_CREDITS.map(({ id, name, url }) => (
        <Touchable
          key={id}
          role="link"
          onPress={() => shell.openUrl(url)}
          className="justify-center"
        >
          <AppText size="caption" tone="secondary" className="underline">
            {name}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}
