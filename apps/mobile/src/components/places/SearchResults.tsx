import { listAmbiguousPlaceIds, type Place } from "@noonmark/domain";
import SearchX from "lucide-react-native/icons/search-x";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { usePalette } from "../../contexts/PaletteContext";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Icon } from "../common/Icon";
import { EmptyState } from "../common/Notice";
import { PlaceRow } from "./PlaceRow";
import type { SearchStatus } from "./useCitySearch";

type SearchStatusLineProps = { status: SearchStatus; resultCount: number };

/** Always one line, so that the rows below do not move when the geocoder answers. */
export function SearchStatusLine({ status, resultCount }: SearchStatusLineProps): ReactElement {
  const { t } = useTranslation("places");
  const { colors } = usePalette();
  const text = status === "complete" ? t("resultCount", { total: resultCount }) : t(status);
  useAnnouncement(status === "searching" ? null : text);

  return (
    <View className="min-h-5 flex-row items-center gap-2 px-1">
      {status === "searching" && (
        <ActivityIndicator aria-hidden size="small" color={colors.secondary} />
      )}
      {status === "offline" && <Icon glyph={WifiOff} size={15} tone="secondary" />}
      <AppText size="caption" tone="secondary" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

type SearchResultsProps = {
  query: string;
  places: Place[];
  status: SearchStatus;
  onSelect: (place: Place) => void;
};

export function SearchResults({
  query,
  places,
  status,
  onSelect,
}: SearchResultsProps): ReactElement | null {
  const { t } = useTranslation("places");
  if (places.length === 0) {
    return status === "searching" ? null : (
      <EmptyState glyph={SearchX} title={t("noResults.title")} body={t("noResults.body")} />
    );
  }

  const ambiguousIds = listAmbiguousPlaceIds(places);
  return (
    <Card>
      {places.map((place) => (
        <PlaceRow
          key={place.id}
          place={place}
          query={query}
          showsRegion={ambiguousIds.has(place.id)}
          onSelect={onSelect}
        />
      ))}
    </Card>
  );
}
