import Globe from "lucide-react-native/icons/globe";
import History from "lucide-react-native/icons/history";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { LabeledCard } from "../common/Card";
import { ScreenLayout } from "../common/ScreenLayout";
import { CityDataCredit } from "./CityDataCredit";
import { DestinationActions, ManualCityActions } from "./PickerActions";
import { PlaceRow } from "./PlaceRow";
import { SearchField } from "./SearchField";
import { SearchResults, SearchStatusLine } from "./SearchResults";
import { type PickerPurpose, usePlacePicker } from "./usePlacePicker";

export function PlacePickerScreen({ purpose }: { purpose: PickerPurpose }): ReactElement {
  const { t } = useTranslation("places");
  const picker = usePlacePicker(purpose);
  const { query, results, status, recentPlaces, selectPlace } = picker;
  const isSearching = query !== "";
  const Actions = purpose === "destination" ? DestinationActions : ManualCityActions;

  return (
    <ScreenLayout
      title={t(`title.${purpose}`)}
      toolbar={<SearchField text={picker.inputText} onChangeText={picker.setInputText} />}
    >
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
    </ScreenLayout>
  );
}
