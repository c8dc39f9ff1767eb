import {
  addRecentDestination,
  isTimeZoneSupported,
  listSuggestedCities,
  localizePlace,
  type Place,
  removeRecentDestination,
} from "@noonmark/domain";
import { useMemo, useState } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { useNavigation } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import { type SearchStatus, useCitySearch } from "./useCitySearch";

/** "manual" picks the city for sun times; "destination" also changes the time zone. */
export type PickerPurpose = "destination" | "manual";

type PlacePickerState = {
  inputText: string;
  setInputText: (text: string) => void;
  /** `inputText` without surrounding or repeated spaces. */
  query: string;
  results: Place[];
  status: SearchStatus;
  recentPlaces: Place[];
  suggestedPlaces: Place[];
  /** null clears the destination or the manual city. */
  selectPlace: (place: Place | null) => void;
  removeRecentPlace: (place: Place) => void;
};

export function usePlacePicker(purpose: PickerPurpose): PlacePickerState {
  const { language } = useLocale();
  const { settingsStore, adapters } = useServices();
  const navigation = useNavigation();
  const recentDestinations = useSetting("recentDestinations");
  const [inputText, setInputText] = useState("");
  const query = inputText.trim().replace(/\s+/g, " ");
  const { places: results, status } = useCitySearch(query);

  const recentPlaces = useMemo(
    () =>
      (purpose === "destination" ? recentDestinations : [])
        .filter(({ tz }) => isTimeZoneSupported(tz))
        .map((place) => localizePlace(place, language)),
    [purpose, recentDestinations, language],
  );
  const suggestedPlaces = useMemo(
    () =>
      listSuggestedCities(language).filter(
        ({ id }) => !recentPlaces.some((place) => place.id === id),
      ),
    [language, recentPlaces],
  );

  function selectPlace(place: Place | null): void {
    adapters.haptics.playSelection();
    if (purpose === "manual") {
      settingsStore.update({ manualSolarPlace: place });
      navigation.pop();
      return;
    }
    settingsStore.update(({ recentDestinations: recents }) => ({
      destination: place,
      recentDestinations: place ? addRecentDestination(recents, place) : recents,
    }));
    navigation.popToMain();
  }

  function removeRecentPlace({ id }: Place): void {
    settingsStore.update(({ recentDestinations: recents }) => ({
      recentDestinations: removeRecentDestination(recents, id),
    }));
  }

  return {
    inputText,
    setInputText,
    query,
    results,
    status,
    recentPlaces,
    suggestedPlaces,
    selectPlace,
    removeRecentPlace,
  };
}
