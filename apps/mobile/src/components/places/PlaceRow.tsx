import { findMatchRange, type Place } from "@noonmark/domain";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useIsLargeText } from "../../hooks/useScreenSpace";
import { TEST_IDS } from "../../testing/testIds";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { ROW_CLASSES } from "../common/Rows";
import { Touchable } from "../common/Touchable";
import { PlaceTime } from "./PlaceTime";

function HighlightedName({ name, query }: { name: string; query: string }): ReactElement {
  const range = findMatchRange(name, query);
  if (!range) {
    return <AppText weight="medium">{name}</AppText>;
  }
  return (
    <AppText weight="medium">
      {name.slice(0, range.start)}
      <AppText weight="medium" tone="accent">
        {name.slice(range.start, range.end)}
      </AppText>
      {name.slice(range.end)}
    </AppText>
  );
}

type PlaceRowProps = {
  place: Place;
  query?: string;
  showsRegion?: boolean;
  onSelect: (place: Place) => void;
  /** Makes this a recent city: removable, and with its difference from here as the offset. */
  onRemove?: (place: Place) => void;
};

export function PlaceRow({
  place,
  query = "",
  showsRegion = false,
  onSelect,
  onRemove,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation("places");
  const isLargeText = useIsLargeText();
  const area = [showsRegion && place.region, place.country].filter(Boolean).join(", ");

  return (
    <View className="flex-row items-center">
      <Touchable
        onPress={() => onSelect(place)}
        testID={TEST_IDS.places.row(place.id)}
        className={`flex-1 ${isLargeText ? "py-2.5" : ROW_CLASSES}`}
      >
        <View className={isLargeText ? "" : "flex-1"}>
          <HighlightedName name={place.name} query={query} />
          {area !== "" && (
            <AppText size="caption" tone="secondary">
              {area}
            </AppText>
          )}
        </View>
        <PlaceTime
          lat={place.lat}
          lon={place.lon}
          tz={place.tz}
          showsDifference={onRemove !== undefined}
        />
      </Touchable>
      {onRemove && (
        <View className="-mr-3">
          <IconButton
            variant="quiet"
            glyph={X}
            label={t("removeRecent", { city: place.name })}
            onPress={() => onRemove(place)}
          />
        </View>
      )}
    </View>
  );
}
