import Globe from "lucide-react-native/icons/globe";
import History from "lucide-react-native/icons/history";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabeledCard } from "../common/Card";
import { CityDataCredit } from "./CityDataCredit";
import { DestinationActions, ManualCityActions } from "./PickerActions";
import { PlaceRow } from "./PlaceRow";
import { SearchResults, SearchStatusLine } from "./SearchResults";
import { type PickerPurpose, usePlacePicker } from "./usePlacePicker";

type PlacePickerContentProps = { purpose: PickerPurpose; query: string };

export const PlacePickerContent = memo(function PlacePickerContent({
  purpose,
  query,
}: PlacePickerContentProps): ReactElement {
  const { t } = useTranslation("places");
  const picker = usePlacePicker(purpose, query);
  const { results, status, recentPlaces, selectPlace } = picker;
  const isSearching = query !== "";
  const Actions = purpose === "destination" ? DestinationActions : ManualCityActions;

  return (
    <>
      {isSearching && <SearchStatusLine status={status} resultCount={results.length} />}
      <Actions onClear={() => selectPlace(null)} />
      {isSearching && (
        <SearchResults query={query} places={results} status={status} onSelect={selectPlace} />
      )}
      {!isSearching && recentPlaces.length > 0 && (
        <LabeledCard glyph={History} label={t("recent")}>
          {recentPlaces.map((place) => (
            <PlaceRow
              key={place.id}
              place={place}
              onSelect={selectPlace}
              onRemove={picker.removeRecentPlace}
            />
          ))}
        </LabeledCard>
      )}
      {!isSearching && (
        <LabeledCard glyph={Globe} label={t("suggested")}>
          {picker.suggestedPlaces.map((place) => (
            <PlaceRow key={place.id} place={place} onSelect={selectPlace} />
          ))}
        </LabeledCard>
      )}
      <CityDataCredit />
    </>
  );
});
