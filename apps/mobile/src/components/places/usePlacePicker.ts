import {
  addRecentDestination,
  isTimeZoneSupported,
  listSuggestedCities,
  localizePlace,
  type Place,
  removeRecentDestination,
} from "@noonmark/domain";
import { useMemo } from "react";

import { useLocale } from "../../contexts/LocaleContext";
import { useNavigation } from "../../contexts/NavigationContext";
import { useServices } from "../../contexts/ServicesContext";
import { useSetting } from "../../hooks/useSetting";
import { type SearchStatus, useCitySearch } from "./useCitySearch";

/** "manual" picks the city for sun times; "destination" also changes the time zone. */
export type PickerPurpose = "destination" | "manual";

type PlacePickerState = {
  results: Place[];
  status: SearchStatus;
  recentPlaces: Place[];
  suggestedPlaces: Place[];
  /** null clears the destination or the manual city. */
  selectPlace: (place: Place | null) => void;
  removeRecentPlace: (place: Place) => void;
};

export function usePlacePicker(purpose: PickerPurpose, query: string): PlacePickerState {
  const { language } = useLocale();
  const { settingsStore, adapters } = useServices();
  const navigation = useNavigation();
  const recentDestinations = useSetting("recentDestinations");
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
    results,
    status,
    recentPlaces,
    suggestedPlaces,
    selectPlace,
    removeRecentPlace,
  };
}
